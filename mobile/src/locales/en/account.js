export default {
  profile: 'Profile',
  more: 'More',
  changeName: 'Change your name',
  roles: {
    director: 'Director',
    transporter: 'Transporter',
    staffWithPrices: 'Staff with price access',
    staffWithoutPrices: 'Staff without price access',
  },
  yourWork: 'Your business',
  settings: 'Settings',
  language: 'Language',
  languageOnlyHere:
    'Changed on this phone, but not saved to your account. Tap it again when you have a signal.',
  theme: 'Theme',
  themes: {
    system: 'Auto',
    light: 'Light',
    dark: 'Dark',
  },
  privacy: 'Privacy and safety',
  signOut: 'Sign out',
  signOutQuestion: 'Sign out of this phone?',
  signOutHint: 'You will need a new code to sign in again.',
  signOutAnyway: 'Sign out anyway',
  others: {
    title: 'Sign out my other phones',
    question: 'Sign out your other phones?',
    hint: 'Use this if a phone is lost. You stay signed in here.',
    confirm: 'Sign them out',
    done: 'Your other phones are signed out.',
  },
  join: {
    title: 'Join another shipper',
    hint: 'Enter the code that the shipper sent you. Their loads then appear in Jobs. No shipper sees who else you work for.',
    submit: 'Join',
    alreadyTitle: 'You are already in {{companyName}}',
    alreadyHint:
      'One number belongs to one company. If this invitation is for another number, sign out first.',
    done: 'You have joined. This shipper can now invite you to quote.',
  },
  linked: {
    title: 'Data linked to your account',
    contact: 'Contact details',
    role: 'Role',
    contactHint: 'Your team, and the companies that you work with, can see your name and number.',
    usage: 'Usage data',
    actions: 'Each change that you make is recorded with your name and the time.',
    invitationsSeen: 'A shipper sees whether you have opened its invitation.',
    pricesSeen: "Directors see who has looked at a request's prices, and when first.",
    position:
      'Your location is sent only while "I am with the truck" is on, to that load\'s shipper.',
    signIns: 'Your language and your sign-ins are stored.',
    where: 'Where it is kept',
    whereHint:
      "On this app's own server, where whoever runs it can read it. Nothing goes to advertisers. This phone keeps a copy of your recent lists until you sign out.",
  },
};
