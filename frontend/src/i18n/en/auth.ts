export const auth = {
  title: 'Sign in to Kkachi',
  subtitle: 'Attendance and parent messages for your academy.',
  academyCode: 'Academy code',
  username: 'Username',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  submit: 'Sign in',
  footnote: 'Accounts are issued by your academy administrator.',
  required: {
    academyCode: 'Enter your academy code.',
    username: 'Enter your username.',
    password: 'Enter your password.',
  },
};
