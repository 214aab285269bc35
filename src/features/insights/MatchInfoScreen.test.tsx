import { act, screen, within } from '@testing-library/react-native';

import { buildPublication } from '../../../dev/sample-data/publication';
import { getSignToggle, openEditor, togglePicks } from '../../../test/editorActions';
import {
  advanceTime,
  CLOSING_TIME,
  launchApp,
  MATCHDAY_ID,
  pressControl,
  restartApp,
  setUpApp,
  START_TIME,
} from '../../../test/renderApp';

const PAST_MATCH = {
  date: '2026-03-15',
  homeTeam: 'Elche',
  awayTeam: 'Cádiz',
  homeGoals: 4,
  awayGoals: 3,
};

const NO_PERCENTAGES = { pctHome: null, pctDraw: null, pctAway: null, source: null };

function buildInsight(overrides = {}) {
  return {
    matchId: `${MATCHDAY_ID}-1`,
    position: 1,
    pctHome: 46,
    pctDraw: 29,
    pctAway: 25,
    source: 'odds',
    updatedAt: new Date(START_TIME).toISOString(),
    homeForm: 'WDL',
    awayForm: 'LL',
    homeResults: [],
    awayResults: [],
    homePosition: 2,
    awayPosition: 11,
    homePoints: 32,
    awayPoints: 1,
    homeDivision: 'SP1',
    awayDivision: 'SP2',
    headToHead: [],
    pleno: null,
    ...overrides,
  };
}

function setUpInsights(insights = [buildInsight()]) {
  const app = setUpApp();
  app.api.insights.setInsights(MATCHDAY_ID, insights);
  return app;
}

const openMatch = (position = 1) => pressControl(new RegExp(`^Match ${position}, `));

async function showInsight(overrides = {}) {
  const insight = buildInsight(overrides);
  await launchApp(setUpInsights([insight]).device);
  await openMatch(insight.position);
}

function interceptInsights({ api, device }, respond) {
  device.handleRequest = (request) =>
    request.url.endsWith('/insights') ? respond() : api.fetch(request);
}

test('shows the percentage of each sign', async () => {
  await showInsight();

  for (const text of ['46%', '29%', '25%']) expect(screen.getByText(text)).toBeOnTheScreen();
});

test.each([
  ['odds', 'betting odds'],
  ['model', 'past results'],
  ['staff', "Quince's editors"],
])('names the source %s and its time', async (source, name) => {
  await showInsight({ source });

  const caption = new RegExp(`^Percentages from ${name} · updated \\d+:\\d\\d$`);
  expect(screen.getByText(caption)).toBeOnTheScreen();
});

test('Home names every source of the matchday', async () => {
  const sources = ['staff', 'odds', 'model'];
  const insights = sources.map((source, index) => buildInsight({ source, position: index + 1 }));

  await launchApp(setUpInsights(insights).device);

  const caption = /^Percentages from betting odds, past results and Quince's editors/;
  expect(await screen.findByText(caption)).toBeOnTheScreen();
});

test("shows each team's position and points", async () => {
  await showInsight();

  expect(screen.getByText('2nd · 32 pts')).toBeOnTheScreen();
  expect(screen.getByText('11th · 1 pt')).toBeOnTheScreen();
});

test('shows the form with a letter for each outcome', async () => {
  await showInsight();

  const row = screen.getByRole('button', { name: /oldest result first: won, drew, lost$/ });
  expect(within(row).getAllByText(/^[WDL]$/)).toHaveLength(3);
});

test("pressing a team's form lists its matches", async () => {
  await showInsight({ homeResults: [PAST_MATCH] });
  expect(screen.queryByText('4–3')).toBeNull();

  await pressControl(/won, drew, lost$/);

  expect(screen.getByText('4–3')).toBeOnTheScreen();
});

test('lists earlier meetings with their month', async () => {
  await showInsight({ headToHead: [PAST_MATCH] });

  expect(screen.getByText('Mar 2026')).toBeOnTheScreen();
  expect(screen.getByText('4–3')).toBeOnTheScreen();
});

test("shows the likelihood of each team's goals for match 15", async () => {
  const home = { '0': 21, '1': 33, '2': 26, M: 20 };
  const away = { '0': 36, '1': 37, '2': 19, M: 8 };

  await showInsight({ position: 15, pleno: { home, away } });

  expect(screen.getByLabelText(/, three or more goals: 20%$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/, no goals: 36%$/)).toBeOnTheScreen();
});

test('shows the score and the state of a match in play', async () => {
  const { api, device } = setUpInsights();
  jest.setSystemTime(CLOSING_TIME);
  api.admin.setResult(MATCHDAY_ID, 1, { state: 'halftime', homeGoals: 2, awayGoals: 1 });
  await launchApp(device);

  await openMatch();

  expect(screen.getByText('2–1')).toBeOnTheScreen();
  expect(screen.getByText('Half-time')).toBeOnTheScreen();
});

test('says which parts are missing', async () => {
  await showInsight({ ...NO_PERCENTAGES, awayForm: '' });

  expect(screen.getByText('No percentages for this match yet.')).toBeOnTheScreen();
  expect(screen.getByText(/^No recent league results on record for /)).toBeOnTheScreen();
  expect(screen.getByText('No earlier league meetings on record.')).toBeOnTheScreen();
});

test('explains a match without any data', async () => {
  await launchApp(setUpInsights().device);

  await openMatch(13);

  expect(screen.getByText('No figures for this match')).toBeOnTheScreen();
});

test('shows a skeleton while the insights load', async () => {
  const app = setUpInsights();
  interceptInsights(app, () => new Promise(() => {}));
  await launchApp(app.device);

  await openMatch();

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('retries after a failed load', async () => {
  const app = setUpInsights();
  interceptInsights(app, async () => new Response(null, { status: 503 }));
  await launchApp(app.device);
  await openMatch();
  await advanceTime(3000);
  expect(screen.getByText("Couldn't load match info")).toBeOnTheScreen();

  app.device.handleRequest = app.api.fetch;
  await pressControl('Retry');

  expect(await screen.findByText('46%')).toBeOnTheScreen();
});

test('shows the stored insights after an offline launch', async () => {
  const { device } = setUpInsights();
  await launchApp(device);
  act(() => device.setAirplaneMode(true));
  await restartApp(device);

  await openMatch();

  expect(screen.getByText('46%')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline · last updated/)).toBeOnTheScreen();
});

test('drops the figures of a fixture that the operator replaces', async () => {
  const { api, device } = setUpInsights();
  await launchApp(device);
  await openMatch();
  const publication = buildPublication({ closingTime: CLOSING_TIME });
  publication.matches[0].homeTeam = 'Malta';

  api.insights.setInsights(MATCHDAY_ID, []);
  api.admin.publishMatchday(publication);
  await advanceTime();

  expect(await screen.findByText('No figures for this match')).toBeOnTheScreen();
});

test('returning to the editor keeps the draft', async () => {
  await launchApp(setUpInsights().device);
  await openEditor();
  togglePicks(['X']);
  await openMatch();
  expect(screen.getByText('Head-to-head')).toBeOnTheScreen();

  await pressControl('Back');

  expect(getSignToggle(1, 'X')).toBeChecked();
});
