export const settings = {
  title: 'Settings',
  roles: { admin: 'Admin', staff: 'Staff' },
  academy: {
    title: 'Academy',
    sendingWindow: 'Sending window',
    weekendSending: 'Weekend sending',
    on: 'On',
    off: 'Off',
    mms: 'MMS',
    subscribed: 'Subscribed',
    notSubscribed: 'Not subscribed',
    senderNumber: 'Sender number',
    timeZone: 'Time zone',
    seoul: 'Seoul',
    footnotes: {
      admin: 'You can change the academy’s settings in the admin console.',
      staff: 'Your administrator changes these in the admin console.',
    },
  },
  app: { title: 'App', language: 'Language', version: 'Version' },
  languages: { system: 'Same as phone', en: 'English', ko: '한국어' },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Saved lists and any unsent draft are removed from this phone. Scheduled messages still go out.',
  },
};
