import type { recipients as english } from '../en/recipients';

export const recipients: typeof english = {
  guardianLabel: '{{students}} {{guardian}}',
  unnamedGuardian: '보호자',
};
