import { DAY_MS, MINUTE_MS } from '@/shared/time/clock';

import { createMemoryApi } from '../api/memoryApi';
import { enterScores, kickOffSampleOnSale, publishSamples } from './sampleMatchdays';

const START_TIME = Date.parse('2027-01-13T18:05:00Z');

async function loadSamples() {
  const clock = { time: START_TIME };
  const { admin } = createMemoryApi({ getTime: () => clock.time });
  await publishSamples(admin, clock.time);
  return { admin, clock };
}

test('publishes one matchday on sale, one in play and ten with prizes', async () => {
  const { admin } = await loadSamples();

  const statuses = admin.listMatchdays().map(({ status }) => status);

  expect(statuses).toEqual(['open', 'closed', ...Array(10).fill('scrutinised')]);
});

test('changes nothing when it runs again at once', async () => {
  const { admin, clock } = await loadSamples();
  const expected = admin.listMatchdays();

  await publishSamples(admin, clock.time);

  expect(admin.listMatchdays()).toEqual(expected);
});

test.each([1, 9, 400])('has one on sale and one in play again %i days later', async (dayCount) => {
  const { admin, clock } = await loadSamples();
  clock.time += dayCount * DAY_MS;

  await publishSamples(admin, clock.time);

  const unsettled = admin.listMatchdays().filter(({ status }) => status !== 'scrutinised');
  expect(unsettled.map(({ status }) => status)).toEqual(['open', 'closed']);
});

test('advances the scores of the matchday in play with time', async () => {
  const { admin } = await loadSamples();
  const countGoalsAt = async (time: number) => {
    await enterScores(admin, admin.getMatchday('2026-27-23'), time);
    const { matches } = admin.getMatchday('2026-27-23');
    return matches.reduce((sum, match) => sum + (match.homeGoals ?? 0) + (match.awayGoals ?? 0), 0);
  };

  const initialGoalCount = await countGoalsAt(START_TIME);

  expect(await countGoalsAt(START_TIME + 5 * MINUTE_MS)).toBeGreaterThan(initialGoalCount);
});

test('covers a void match, a category with no winners and one that pays nothing', async () => {
  const matchdays = (await loadSamples()).admin.listMatchdays();

  const prizes = matchdays.flatMap((matchday) => matchday.prizes);

  expect(matchdays.flatMap(({ matches }) => matches).map(({ state }) => state)).toContain('void');
  expect(prizes.some(({ winners }) => winners === 0)).toBe(true);
  expect(prizes.some((prize) => prize.winners > 0 && prize.prizePerWinnerCents === 0)).toBe(true);
});

test('kicks off the matchday on sale and puts the next one on sale', async () => {
  const { admin, clock } = await loadSamples();

  await kickOffSampleOnSale(admin, clock.time);

  const statuses = [23, 24, 25].map((number) => admin.getMatchday(`2026-27-${number}`).status);
  expect(statuses).toEqual(['scrutinised', 'closed', 'open']);
});
