import type { recipients as english } from '../en/recipients';

export const recipients: typeof english = {};
