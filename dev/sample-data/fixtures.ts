export interface Fixture {
  homeTeam: string;
  awayTeam: string;
}

/** The operator's spellings, strongest team first. */
// prettier-ignore
export const FIRST_DIVISION_TEAMS = [
  'Barcelona', 'Real Madrid', 'At. Madrid', 'Villarreal', 'Athletic Club',
  'Betis', 'Real Sociedad', 'Celta', 'Sevilla', 'Valencia',
  'Osasuna', 'Rayo Vallecano', 'Getafe', 'Espanyol', 'Mallorca',
  'Girona', 'Alavés', 'Levante', 'Elche', 'Real Oviedo',
];

// prettier-ignore
export const SECOND_DIVISION_TEAMS = [
  'Deportivo', 'Las Palmas', 'Almería', 'Málaga', 'Sporting', 'Cádiz', 'Granada', 'Eibar',
];

/** A women's and a foreign match: they have long names and no league data. */
const OTHER_FIXTURES: Fixture[] = [
  { homeTeam: 'Racing Santander (f)', awayTeam: 'Eibar (f)' },
  { homeTeam: 'Borussia Mönchengladbach', awayTeam: 'Eintracht Frankfurt' },
];

/** Pairs `teams` by the circle method, so that no pair repeats within `teams.length - 1` rounds. */
export function buildRound(teams: string[], round: number): Fixture[] {
  const shift = 1 + (round % (teams.length - 1));
  const circle = [...teams.slice(0, 1), ...teams.slice(shift), ...teams.slice(1, shift)];
  return circle.slice(0, teams.length / 2).map((team, index) => {
    const opponent = circle.at(-1 - index) ?? team;
    // A team alternates grounds as it moves round the circle; the first team never moves.
    const parity = index === 0 ? round : index + Math.floor(round / (teams.length - 1));
    return parity % 2 === 0
      ? { homeTeam: team, awayTeam: opponent }
      : { homeTeam: opponent, awayTeam: team };
  });
}

/** Matches 1 to 9 and 15 are first division, 10 to 12 second division, 13 and 14 neither. */
export function buildFixtures(matchdayNumber: number): Fixture[] {
  const firstDivision = buildRound(FIRST_DIVISION_TEAMS, matchdayNumber);
  const secondDivision = buildRound(SECOND_DIVISION_TEAMS, matchdayNumber);
  return [
    ...firstDivision.slice(1),
    ...secondDivision.slice(0, 3),
    ...OTHER_FIXTURES,
    ...firstDivision.slice(0, 1),
  ];
}
