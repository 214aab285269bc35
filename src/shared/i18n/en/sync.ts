export const sync = {
  state: { pending: 'Pending', synced: 'Synced', rejected: 'Rejected' },
  waiting: {
    title: 'Saved on this phone',
    offline: "It will upload when you're back online.",
    failed: "It couldn't upload to your account yet. We'll keep trying.",
  },
  copy: {
    title: 'Kept as a copy',
    message:
      'The original was changed or deleted on another phone, so this version was saved as a separate coupon.',
  },
  rejection: {
    title: 'Not saved to your account',
    reasons: {
      matchday_closed:
        'This version was made after the matchday closed. It stays on this phone, and you can duplicate it for the next matchday.',
      matchday_not_found:
        "Its matchday isn't published right now. It stays on this phone; try again later.",
      coupon_bought:
        "The coupon is marked as bought, so its signs can't change. This version stays on this phone.",
      bet_limit_exceeded: 'It has more than 5,000 bets. Remove some signs and save it again.',
      other: "This version wasn't accepted. It stays on this phone; edit it or try again.",
    },
    options: 'Options',
    explanation:
      'This version is only on this phone. If you discard it, the coupon goes back to the version in your account, or is removed if there is none.',
    retry: 'Try uploading again',
    discard: 'Discard this version',
    keep: 'Keep on this phone',
  },
  writeFailure: "Couldn't save the change on this phone. Try again.",
};
