export const recipients = {};
