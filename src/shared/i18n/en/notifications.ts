export const notifications = {
  title: 'Notifications',
  subtitle: 'For this phone, with or without an account',
  sections: { beforeClosing: 'Before closing', results: 'Results and prizes', filter: 'Filter' },
  preferences: {
    jackpot: { title: 'Jackpot published', description: 'When a matchday has a jackpot' },
    closingReminder: { title: 'Closing in one hour', description: 'A reminder before sales close' },
    finals: { title: 'Each final result', description: 'The score and sign at full time' },
    scrutiny: { title: 'Scrutiny published', description: 'The winners in each category' },
    prizes: { title: 'Prizes published', description: 'What each category pays' },
    onlyMine: {
      title: 'Only matches on my coupons',
      description: 'Limits all of the above to matchdays on which you have a coupon',
    },
  },
  correctionsNote: "If a result or a prize changes afterwards, you'll get one correction.",
  denied: {
    title: 'Notifications are turned off',
    message: "Allow them for Quince in your phone's settings.",
    action: 'Open settings',
    openFailure: "Couldn't open your phone's settings",
  },
  offline: {
    title: 'Offline',
    message: 'Your changes are saved and will apply when you reconnect.',
  },
  failure: {
    title: 'Changes not applied yet',
    message: "They're saved. We'll keep trying.",
    action: 'Retry',
  },
  unavailable: {
    title: 'Notifications are unavailable',
    message:
      "This version of Quince can't receive them. Scores and prizes still update while the app is open.",
  },
  banner: { openHint: 'Opens the matchday', dismiss: 'Dismiss notification' },
};
