import { getMatchdayId } from '../../dev/api/types';
import { expect, test } from '../support/fixtures';
import { publishRealMatchdays, readRealMatchdays } from './realData';

const MATCHDAY_COUNT = 612;

const dropMensSuffix = (team: string) => team.replace(/ \(m\)$/, '');

/** Returns the ids of the History cards that are rendered, and scrolls to the last of them. */
function readCardsAndScroll(page): Promise<string[]> {
  return page.evaluate(() => {
    const cards = [...document.querySelectorAll<HTMLElement>('[role=button]')]
      .map((element) => ({
        element,
        heading: /^Matchday (\d+)\n.* · (\d{4}-\d\d)/.exec(element.innerText),
        top: element.getBoundingClientRect().top,
      }))
      .filter(({ heading }) => heading)
      .sort((first, second) => first.top - second.top);
    cards.at(-1)?.element.scrollIntoView();
    return cards.map(({ heading }) => `${heading[2]}-${heading[1]}`);
  });
}

// One test, because publishing takes 10,000 requests.
test('publishes all 612 matchdays', async ({ admin, app, page }) => {
  const realMatchdays = readRealMatchdays();
  await publishRealMatchdays(admin, realMatchdays);

  await test.step('the API returns equal teams, results, jackpots and prizes', async () => {
    const storedById = new Map((await admin.listMatchdays()).map((stored) => [stored.id, stored]));
    expect(storedById.size).toBe(MATCHDAY_COUNT);
    for (const real of realMatchdays) {
      expect(storedById.get(getMatchdayId(real))).toMatchObject({
        status: 'scrutinised',
        jackpotCents: real.jackpotCents,
        betPriceCents: real.betPriceCents,
        prizes: real.prizes,
        matches: real.matches.map((match) => ({
          ...match,
          homeTeam: dropMensSuffix(match.homeTeam),
          awayTeam: dropMensSuffix(match.awayTeam),
        })),
      });
    }
  });

  await test.step('History scrolls through every one', async () => {
    await app.startOnboarded();
    await app.openTab('history');
    const seenIds = new Set<string>();
    const scrollFurther = async () => {
      for (const id of await readCardsAndScroll(page)) seenIds.add(id);
      return seenIds.size;
    };

    await expect.poll(scrollFurther, { intervals: [20], timeout: 600_000 }).toBe(MATCHDAY_COUNT);

    expect([...seenIds].sort()).toEqual(realMatchdays.map(getMatchdayId).sort());
  });
});
