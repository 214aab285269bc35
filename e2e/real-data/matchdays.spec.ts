import { getMatchdayId } from '../../dev/api/types';
import { expect, test } from '../support/fixtures';
import { publishRealMatchdays, readRealMatchdays } from './realData';

const MATCHDAY_COUNT = 612;

const dropMensSuffix = (team: string) => team.replace(/ \(m\)$/, '');

/**
 * Returns the ids of the History cards that are rendered, and scrolls the card of `anchorId` to the
 * top. Scrolling to the lowest card could skip some, because a recycled card moves late.
 */
function readCardsAndScroll(page, anchorId: string | undefined): Promise<string[]> {
  return page.evaluate((targetId) => {
    const cards = [...document.querySelectorAll<HTMLElement>('[role=button]')].flatMap(
      (element) => {
        const heading = /^Matchday (\d+)\n.* · (\d{4}-\d\d)/.exec(element.innerText);
        return heading ? [{ element, id: `${heading[2]}-${heading[1]}` }] : [];
      },
    );
    const anchor = cards.find(({ id }) => id === targetId);
    if (anchor) {
      anchor.element.scrollIntoView();
    } else {
      // The list has passed the anchor.
      let list = cards[0]?.element;
      while (list && getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      if (list) list.scrollTop -= innerHeight / 2;
    }
    return cards.map(({ id }) => id);
  }, anchorId);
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
    const orderedIds = (await admin.listMatchdays()).map(({ id }) => id);
    const seenIds = new Set<string>();
    const scrollFurther = async () => {
      const anchorId = orderedIds[orderedIds.findIndex((id) => !seenIds.has(id)) - 1];
      for (const id of await readCardsAndScroll(page, anchorId)) seenIds.add(id);
      return seenIds.size;
    };

    await expect.poll(scrollFurther, { intervals: [20], timeout: 600_000 }).toBe(MATCHDAY_COUNT);

    expect([...seenIds].sort()).toEqual(realMatchdays.map(getMatchdayId).sort());
  });
});
