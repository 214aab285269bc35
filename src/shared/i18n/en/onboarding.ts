export const onboarding = {
  tagline: 'Your La Quiniela coupon, from the first sign to the last goal.',
  ageQuestion: 'Are you over 18?',
  ageExplanation: 'The pools are for adults only. Anyone can follow results and history.',
  yes: 'Yes, I am over 18',
  no: 'No',
  skip: 'Skip',
  next: 'Next',
  start: "Let's go",
  progress: '{{number}} of {{total}}',
  cards: {
    signs: {
      title: 'One sign a match',
      body: '1 is a home win, X is a draw and 2 is an away win. A matchday has 14 of them.',
    },
    multiples: {
      title: 'Not sure? Cover it',
      body: 'Mark two signs for a double or all three for a triple. Each one multiplies your bets and the cost.',
    },
    pleno: {
      title: 'The Pleno al 15',
      body: "Match 15 is about each team's goals: 0, 1, 2, or M for three or more. It counts only with 14 hits.",
    },
    live: {
      title: 'Follow it live',
      body: 'Scores update by themselves. When a match ends, its row turns green for a hit or red for a miss.',
    },
    buying: {
      title: "Buy on the operator's site",
      body: "Quince is free and takes no bets or money. Take your coupon to the operator's site: only their receipt is a bet.",
    },
  },
  buyingSteps: {
    save: 'Save your coupon',
    validate: 'Validate with operator',
    mark: 'Mark as bought',
  },
};
