import { act, screen } from '@testing-library/react-native';

import { DAY_MS } from '@/shared/time/clock';

import { buildPublication } from '../../../dev/sample-data/publication';
import { buildFinalResult, buildPrizes } from '../../../dev/sample-data/results';
import { padPicks } from '../../../test/editorActions';
import {
  advanceTime,
  CLOSING_TIME,
  jumpToTime,
  launchApp,
  MATCHDAY_ID,
  openTab,
  pressControl,
  seedCoupon,
  setUpApp,
} from '../../../test/renderApp';

async function openCoupon(overrides = {}, { isClosed = true } = {}) {
  const { api, device } = setUpApp();
  await seedCoupon(device, overrides);
  await launchApp(device);
  await openTab('My coupons');
  await pressControl(/^Office pool/);
  if (isClosed) await jumpToTime(CLOSING_TIME);

  async function runAsAdmin(write) {
    act(() => void write(api.admin));
    await advanceTime();
  }
  return {
    runAsAdmin,
    setResult: (position, result) =>
      runAsAdmin((admin) => admin.setResult(MATCHDAY_ID, position, result)),
    finishMatches: (signs) =>
      runAsAdmin((admin) =>
        [...signs].forEach((sign, index) =>
          admin.setResult(MATCHDAY_ID, index + 1, buildFinalResult(sign)),
        ),
      ),
    publishPrizes: () => runAsAdmin((admin) => admin.setPrizes(MATCHDAY_ID, buildPrizes())),
  };
}

const getRow = (position) =>
  screen.getByRole('button', { name: new RegExp(`^Match ${position},`) });

describe('live counts', () => {
  it('acceptance check 4: shows 2 hits, 1 miss and 11 pending after three results', async () => {
    const { finishMatches } = await openCoupon();

    await finishMatches('112');

    expect(screen.getByLabelText('2 hits, 1 miss, 11 pending')).toBeOnTheScreen();
    expect(screen.getByText('13 hits')).toBeOnTheScreen();
  });

  it('counts a match in play as pending, and apart as it stands', async () => {
    const { setResult } = await openCoupon();

    await setResult(1, { state: 'live', homeGoals: 1, awayGoals: 0 });

    expect(screen.getByLabelText('0 hits, 0 misses, 14 pending')).toBeOnTheScreen();
    expect(screen.getByText('If it ended now: 1 hit')).toBeOnTheScreen();
  });

  it('turns the Pleno from M to 2 when 3-0 is corrected to 2-0', async () => {
    const { setResult } = await openCoupon({ pleno: { home: '2', away: '0' } });

    await setResult(15, { state: 'finished', homeGoals: 3, awayGoals: 0 });
    expect(getRow(15)).toHaveAccessibleName(/M-0, your pick 2-0, miss$/);
    await setResult(15, { state: 'finished', homeGoals: 2, awayGoals: 0 });

    expect(getRow(15)).toHaveAccessibleName(/2-0, your pick 2-0, hit$/);
  });

  it('keeps a void match pending until its sign is drawn', async () => {
    const { setResult } = await openCoupon();

    await setResult(1, { state: 'void' });
    expect(screen.getByLabelText('0 hits, 0 misses, 14 pending')).toBeOnTheScreen();
    await setResult(1, { state: 'void', resultSign: '1' });

    expect(screen.getByLabelText('1 hit, 0 misses, 13 pending')).toBeOnTheScreen();
  });
});

describe('prizes', () => {
  it('says that prizes are not published once every match is decided', async () => {
    const { finishMatches } = await openCoupon();

    await finishMatches('111111111111121');

    expect(screen.getByText('Prizes not published yet')).toBeOnTheScreen();
  });

  it('says that a coupon that was not bought would have won', async () => {
    const { finishMatches, publishPrizes } = await openCoupon();

    await finishMatches('111111111111121');
    await publishPrizes();

    expect(screen.getByText('Would have won')).toBeOnTheScreen();
    expect(screen.getByText('€619.30')).toBeOnTheScreen();
  });

  it('says that a coupon won once it is marked as bought after closing', async () => {
    const { finishMatches, publishPrizes } = await openCoupon();
    await finishMatches('111111111111121');
    await publishPrizes();

    await pressControl('Mark as bought', 'switch');

    expect(await screen.findByText('You won')).toBeOnTheScreen();
  });

  it('lists the bets and the amount of each category of a multiple', async () => {
    const { finishMatches, publishPrizes } = await openCoupon({ picks: padPicks(['1X2']) });

    await finishMatches('111111111111121');
    await publishPrizes();

    expect(screen.getByText('2 bets')).toBeOnTheScreen();
    expect(screen.getByText('€97.44')).toBeOnTheScreen();
    expect(screen.getByText('€716.74')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('acceptance check 5: disables Edit and offers Duplicate after closing', async () => {
    await openCoupon();

    expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Duplicate' })).toBeEnabled();
  });

  it('offers neither the hand-off nor Delete after closing', async () => {
    await openCoupon();

    expect(screen.queryByRole('button', { name: 'Validate with operator' })).toBeNull();
    await pressControl('More actions');
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  it('disables Edit for a bought coupon', async () => {
    await openCoupon({ boughtAt: '2027-01-15T08:00:00Z' }, { isClosed: false });

    expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
  });

  it("duplicates into the matchday on sale, at that matchday's price", async () => {
    const { runAsAdmin } = await openCoupon({ picks: padPicks(['1X']) });
    await runAsAdmin((admin) =>
      admin.publishMatchday(
        buildPublication({
          number: 24,
          closingTime: CLOSING_TIME + 7 * DAY_MS,
          betPriceCents: 100,
        }),
      ),
    );

    await pressControl('Duplicate');

    expect(screen.getByText('2 bets · €2.00')).toBeOnTheScreen();
  });

  it('says that no matchday is on sale instead of duplicating', async () => {
    await openCoupon();

    await pressControl('Duplicate');

    expect(screen.getByText('No matchday is on sale right now')).toBeOnTheScreen();
  });
});

it('shows a notice when a fixture was replaced after the coupon was saved', async () => {
  const { runAsAdmin } = await openCoupon({}, { isClosed: false });
  const publication = buildPublication({ closingTime: CLOSING_TIME });
  publication.matches[4].homeTeam = 'Ponferradina';

  await runAsAdmin((admin) => admin.publishMatchday(publication));

  expect(screen.getByText('Match 5 was replaced')).toBeOnTheScreen();
});
