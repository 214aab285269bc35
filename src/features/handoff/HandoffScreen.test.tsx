import { screen } from '@testing-library/react-native';

import { applyReduction, reducePicks } from '@/domain/reductions';

import { buildPicks, buildShapePicks } from '../../../test/domain/builders';
import {
  CLOSING_TIME,
  jumpToTime,
  launchApp,
  pressControl,
  seedCoupon,
  setUpApp,
} from '../../../test/renderApp';
import { selectCoupons } from '../../../test/toolActions';

const MULTIPLE = { picks: buildShapePicks(1, 2) };
const FOUR_TRIPLES = buildShapePicks(4, 0);
const LONE_BET_WARNING = 'The operator sells at least 2 bets a ticket';

async function openHandoff(coupons, { services = {}, settings = {}, otherCoupons = [] } = {}) {
  const { device } = setUpApp({ services });
  for (const [index, coupon] of coupons.entries()) {
    const createdAt = new Date(index).toISOString();
    await seedCoupon(device, { name: `Selected ${index}`, createdAt, ...coupon });
  }
  for (const coupon of otherCoupons) await seedCoupon(device, coupon);
  await launchApp(device, { settings });
  await selectCoupons(coupons.map((_, index) => new RegExp(`Selected ${index}`)));
  await pressControl('Validate');
  return device;
}

describe('the summary', () => {
  it('totals the selected coupons', async () => {
    await openHandoff([MULTIPLE, { picks: buildPicks('X2') }], { otherCoupons: [MULTIPLE] });
    expect(screen.getByText('€10.50')).toBeOnTheScreen();
    expect(screen.getByText(/^14 bets · Closes/)).toBeOnTheScreen();
  });

  it('leaves a bought coupon out of the total', async () => {
    await openHandoff([MULTIPLE, { ...MULTIPLE, boughtAt: '2027-01-14T09:00:00Z' }]);
    expect(screen.getByText('Bought, not included')).toBeOnTheScreen();
    expect(screen.getByText(/^12 bets · Closes/)).toBeOnTheScreen();
  });

  it("says that the purchase is on the operator's site, for adults", async () => {
    await openHandoff([MULTIPLE]);
    expect(screen.getByText("You buy on the operator's own site")).toBeOnTheScreen();
    expect(screen.getByText('+18')).toBeOnTheScreen();
  });

  it('warns about a lone bet', async () => {
    await openHandoff([{}]);
    expect(screen.getByText(LONE_BET_WARNING)).toBeOnTheScreen();
  });
});

describe('the tickets', () => {
  it('put singles that share a Pleno together', async () => {
    await openHandoff([{}, { picks: buildPicks('2') }]);
    expect(screen.getByLabelText(/^Match 1, .*: 1, 2$/)).toBeOnTheScreen();
    expect(screen.queryByText(LONE_BET_WARNING)).toBeNull();
  });

  it('name an official reduction', async () => {
    const columns = applyReduction(FOUR_TRIPLES, { kind: 'official', number: 1 });
    await openHandoff([{ picks: FOUR_TRIPLES, columns }]);
    expect(screen.getByText('Official reduction 1 · 9 bets')).toBeOnTheScreen();
  });

  it('are copied as the columns of any other reduction, never its picks', async () => {
    const columns = reducePicks(FOUR_TRIPLES, 12);
    const device = await openHandoff([{ picks: FOUR_TRIPLES, columns }]);

    await pressControl('Copy');

    expect((await device.services.clipboard.getText()).split('\n')).toEqual([
      'La Quiniela · Matchday 23',
      '',
      'Ticket 1 · Simple · 3 bets',
      ...columns,
      'Pleno al 15: 2-1',
    ]);
  });
});

describe("the operator's page", () => {
  const services = { operatorUrlTemplate: 'https://example.com/?pleno={pleno}' };

  it('opens without marking anything as bought', async () => {
    const device = await openHandoff([MULTIPLE]);

    await pressControl("Open operator's site");

    expect(device.services.openBrowser).toHaveBeenCalledWith(
      'https://juegos.loteriasyapuestas.es/jugar/la-quiniela/apuesta/',
    );
    expect(screen.getByRole('button', { name: 'Mark as bought' })).toBeOnTheScreen();
  });

  it('is pre-filled from the URL template', async () => {
    const device = await openHandoff([MULTIPLE], { services });
    await pressControl("Open operator's site");
    expect(device.services.openBrowser).toHaveBeenCalledWith('https://example.com/?pleno=2-1');
  });

  it('is pre-filled for each of several tickets', async () => {
    const device = await openHandoff([MULTIPLE, { pleno: { home: 'M', away: '0' } }], { services });
    await pressControl('Open with these signs');
    expect(device.services.openBrowser).toHaveBeenCalledWith('https://example.com/?pleno=M-0');
  });

  it('is not offered once the matchday closes', async () => {
    await openHandoff([MULTIPLE]);

    await jumpToTime(CLOSING_TIME + 1000);

    expect(screen.getByText('Sales have closed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: "Open operator's site" })).toBeNull();
  });
});

describe('Mark as bought', () => {
  it('marks every selected coupon', async () => {
    await openHandoff([MULTIPLE, MULTIPLE]);
    await pressControl('Mark as bought');
    await pressControl('Done');
    expect(screen.getAllByText('Bought')).toHaveLength(2);
  });

  it('can be undone, without unmarking a coupon that was bought earlier', async () => {
    await openHandoff([MULTIPLE, { ...MULTIPLE, boughtAt: '2027-01-14T09:00:00Z' }]);

    await pressControl('Mark as bought');
    await pressControl('Undo');

    expect(screen.getAllByText('Bought, not included')).toHaveLength(1);
  });

  it('reports a failed write', async () => {
    const device = await openHandoff([MULTIPLE]);
    jest.spyOn(device.services.storage, 'multiSet').mockRejectedValue(new Error('disk full'));

    await pressControl('Mark as bought');

    expect(screen.getByText(/Couldn't save the change/)).toBeOnTheScreen();
  });
});

describe('the monthly limit', () => {
  const settings = { monthlyLimitCents: 1500 };

  it("warns when this month's purchases and these coupons exceed it", async () => {
    const otherCoupons = [{ ...MULTIPLE, boughtAt: '2027-01-14T09:00:00Z' }];
    await openHandoff([MULTIPLE], { settings, otherCoupons });
    expect(screen.getByText('€3.00 over your monthly limit')).toBeOnTheScreen();
  });

  it("ignores last month's purchases", async () => {
    const otherCoupons = [{ ...MULTIPLE, boughtAt: '2026-12-31T09:00:00Z' }];
    await openHandoff([MULTIPLE], { settings, otherCoupons });
    expect(screen.queryByText(/over your monthly limit/)).toBeNull();
  });
});
