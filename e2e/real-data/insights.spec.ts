import { readdirSync, readFileSync } from 'node:fs';

import { DAY_MS } from '@/shared/time/clock';

import { buildPublication } from '../../dev/sample-data/publication';
import { unwrapData } from '../../dev/stack/adminClient';
import { expect, test } from '../support/fixtures';
import { publishRealMatchdays, readRealMatchdays, resolveDataPath } from './realData';

const RECENT_FILES = /_(2526|2627)/;

// prettier-ignore
const FIRST_DIVISION_2024_25 = [
  'Barcelona', 'Real Madrid', 'At. Madrid', 'Athletic Club', 'Villarreal',
  'Betis', 'Celta', 'Rayo Vallecano', 'Osasuna', 'Mallorca',
  'Real Sociedad', 'Valencia', 'Getafe', 'Espanyol', 'Alavés',
  'Girona', 'Sevilla', 'Leganés', 'Las Palmas', 'Valladolid',
];

/** Independent of the server's aliases: the words of the operator's name that a CSV name stands for. */
const OPERATOR_WORDS = {
  'Ath Bilbao': 'athletic',
  'Ath Madrid': 'at. madrid',
  'Celta B': 'celta fortuna',
  Espanol: 'espanyol',
  'La Coruna': 'deportivo',
  'Real Madrid': 'madrid',
  Santander: 'racing',
  'Sp Gijon': 'sporting',
};

function readLeagueFiles(namePattern = /\.csv$/) {
  const names = readdirSync(resolveDataPath('football_data')).filter((name) =>
    namePattern.test(name),
  );
  return names.map((name) => ({
    name,
    text: readFileSync(resolveDataPath('football_data', name), 'utf8'),
  }));
}

async function importLeagueFiles(admin, namePattern?: RegExp) {
  const reports = {};
  for (const { name, text } of readLeagueFiles(namePattern)) {
    reports[name] = await admin.importFile('football-data', text);
  }
  return reports;
}

async function listInsights(admin, id) {
  const request = admin.http.GET('/v1/matchdays/{id}/insights', { params: { path: { id } } });
  return (await unwrapData(request)).insights;
}

function readRecentRows() {
  return readLeagueFiles(RECENT_FILES)
    .flatMap(({ text }) => text.trim().split('\r\n').slice(1))
    .map((line) => {
      const [, date, , homeTeam, awayTeam] = line.split(',');
      return { time: Date.parse(date.split('/').reverse().join('-')), homeTeam, awayTeam };
    });
}

function isSameTeam(operatorName, csvName) {
  const name = operatorName.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  return !name.includes('(f)') && name.includes(OPERATOR_WORDS[csvName] ?? csvName.toLowerCase());
}

test('imports all 21 league files, and knows every team of the Spanish divisions', async ({
  admin,
}) => {
  const reports = await importLeagueFiles(admin);

  expect(Object.keys(reports)).toHaveLength(21);
  for (const { name, text } of readLeagueFiles()) {
    expect(reports[name].createdCount, name).toBe(text.trim().split('\n').length - 1);
    if (name.startsWith('SP')) expect(reports[name].unmatchedTeams, name).toEqual([]);
  }
});

test('importing league files again changes nothing', async ({ admin }) => {
  await importLeagueFiles(admin, RECENT_FILES);

  for (const report of Object.values(await importLeagueFiles(admin, RECENT_FILES))) {
    expect(report).toMatchObject({ createdCount: 0, updatedCount: 0 });
  }
});

test('every fixture since 2025-26 with a league row within four days has odds', async ({
  admin,
}) => {
  const matchdays = readRealMatchdays().filter(({ season }) => season >= '2025-26');
  await publishRealMatchdays(admin, matchdays);
  await importLeagueFiles(admin, RECENT_FILES);
  const rows = readRecentRows();

  let listedCount = 0;
  for (const { season, number, date, matches } of matchdays) {
    const insights = await listInsights(admin, `${season}-${number}`);
    const nearRows = rows.filter(({ time }) => Math.abs(time - Date.parse(date)) <= 4 * DAY_MS);
    for (const { position, homeTeam, awayTeam } of matches) {
      const isListed = nearRows.some(
        (row) => isSameTeam(homeTeam, row.homeTeam) && isSameTeam(awayTeam, row.awayTeam),
      );
      const source = insights.find((insight) => insight.position === position)?.source;
      expect(source === 'odds', `${date} ${homeTeam} v ${awayTeam}`).toBe(isListed);
      listedCount += Number(isListed);
    }
  }
  console.log(`${listedCount} fixtures have a league row and insights from its odds`);
  expect(listedCount).toBeGreaterThan(780);
});

test("the national team's Andorra v Serbia has no insights", async ({ admin }) => {
  const matchday = readRealMatchdays().find(({ date }) => date === '2025-10-14');
  const match = matchday.matches.find(({ homeTeam }) => homeTeam === 'Andorra');
  await publishRealMatchdays(admin, [matchday]);
  await importLeagueFiles(admin, RECENT_FILES);

  const insights = await listInsights(admin, `${matchday.season}-${matchday.number}`);

  expect(match.awayTeam).toBe('Serbia');
  expect(insights.map(({ position }) => position)).not.toContain(match.position);
});

test('the final first-division table of 2024-25 has the real order', async ({ admin }) => {
  await importLeagueFiles(admin, /_2425/);
  const publication = buildPublication({
    season: '2024-25',
    closingTime: Date.parse('2025-06-08'),
  });
  publication.matches.slice(0, 10).forEach((match, index) => {
    [match.homeTeam, match.awayTeam] = FIRST_DIVISION_2024_25.slice(2 * index);
  });
  const { id } = await admin.publishMatchday(publication);

  const insights = (await listInsights(admin, id)).slice(0, 10);

  const positions = insights.flatMap((insight) => [insight.homePosition, insight.awayPosition]);
  expect(positions).toEqual(FIRST_DIVISION_2024_25.map((_, index) => index + 1));
});
