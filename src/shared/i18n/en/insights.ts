export const insights = {
  title: 'Match {{position}}',
  versus: 'vs',
  percentage: '{{value}}%',
  points_one: '{{count}} pt',
  points_other: '{{count}} pts',
  ordinals: {
    first: '{{position}}st',
    second: '{{position}}nd',
    third: '{{position}}rd',
    other: '{{position}}th',
  },
  divisions: { SP1: 'First division', SP2: 'Second division' },
  sources: {
    odds: 'betting odds',
    model: 'past results',
    staff: "Quince's editors",
    list: '{{others}} and {{last}}',
    caption: 'Percentages from {{sources}} · updated {{time}}',
  },
  likelihood: {
    title: 'Likelihood',
    draw: 'Draw',
    label: 'Home win {{home}}%, draw {{draw}}%, away win {{away}}%',
    missing: 'No percentages for this match yet.',
  },
  pleno: {
    title: 'Likely goals',
    label: '{{team}}, {{goals}}: {{value}}%',
    goals: { '0': 'no goals', '1': 'one goal', '2': 'two goals', M: 'three or more goals' },
    note: 'M is three or more goals. Estimated from the percentages below.',
  },
  form: {
    title: 'Recent form',
    order: 'Latest on the right',
    label: '{{team}}, oldest result first: {{outcomes}}',
    letters: { W: 'W', D: 'D', L: 'L' },
    outcomes: { W: 'won', D: 'drew', L: 'lost' },
    missing: 'No recent league results on record for {{team}}.',
    missingForBoth: 'No recent league results on record.',
  },
  headToHead: {
    title: 'Head-to-head',
    missing: 'No earlier league meetings on record.',
  },
  disclaimer: 'Percentages are estimates: any result can happen.',
  empty: {
    title: 'No figures for this match',
    message:
      "Quince has form and percentages for matches between teams of the men's first and second divisions.",
  },
  loadFailure: "Couldn't load match info",
};
