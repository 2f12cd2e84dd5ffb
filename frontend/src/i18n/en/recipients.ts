export const recipients = {
  guardianLabel: '{{students}}’s {{guardian}}',
  unnamedGuardian: 'guardian',
};
