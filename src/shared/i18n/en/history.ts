export const history = {
  allSeasons: 'All seasons',
  loadFailure: "Couldn't load history — retry",
  empty: {
    title: 'No matchdays played yet',
    message: 'Results, winners and prizes will appear here after the first one.',
  },
  loadMore: 'Load earlier matchdays',
  prizes: 'Prizes',
  category: 'Category',
  winners: 'Winners',
  each: 'Each',
  noWinners: 'No winners',
  noPrizePaid: 'No prize paid',
  notPublished: 'Not published yet',
  scrutinyPending: 'Winners and prizes are not published yet',
  yourCoupons: 'Your coupons',
  allCoupons: 'See all {{count, number}} coupons',
};
