import { screen } from '@testing-library/react-native';

import { parseImportText } from '@/domain/betImport';
import { applyReduction, reducePicks } from '@/domain/reductions';

import { buildPublication } from '../../../dev/sample-data/publication';
import { buildPicks, buildShapePicks } from '../../../test/domain/builders';
import {
  CLOSING_TIME,
  launchApp,
  pressControl,
  seedCoupon,
  setUpApp,
} from '../../../test/renderApp';
import { getSharedText, openCoupon, selectCoupons } from '../../../test/toolActions';

const BET_LINE = '2222222222222200';
const FOUR_TRIPLES = buildShapePicks(4, 0);

async function shareCoupon(overrides = {}, { device } = setUpApp()) {
  await seedCoupon(device, overrides);
  await launchApp(device);
  await openCoupon();
  await pressControl('Share');
  return getSharedText(device);
}

it('acceptance check 10: Share opens the share sheet with the 14 signs and the Pleno', async () => {
  const app = setUpApp();
  const picks = ['1X', ...'X21X21X21X21X'];

  const lines = (await shareCoupon({ picks }, app)).split('\n');

  const marks = [...picks, '2-1 (Pleno al 15)'];
  const expectedRows = app.api.admin
    .getMatchday('2026-27-23')
    .matches.map(
      (match, index) => `${index + 1}. ${match.homeTeam} – ${match.awayTeam}: ${marks[index]}`,
    );
  expect(lines.slice(0, 18)).toEqual([
    'La Quiniela · Matchday 23 · Office pool',
    '2 bets',
    '',
    ...expectedRows,
  ]);
});

it('says which official reduction to mark', async () => {
  const columns = applyReduction(FOUR_TRIPLES, { kind: 'official', number: 1 });
  const text = await shareCoupon({ picks: FOUR_TRIPLES, columns });
  expect(text).toContain('9 bets\nMark these signs as official reduction 1.');
});

it('lists the columns of any other reduction', async () => {
  const columns = reducePicks(FOUR_TRIPLES, 12);
  const text = await shareCoupon({ picks: FOUR_TRIPLES, columns });
  expect(text.split('\n').slice(-3)).toEqual(columns.map((column) => `${column}21`));
});

it('shares the selected coupons in one message', async () => {
  const { device } = setUpApp();
  await seedCoupon(device, { name: 'Family' });
  await seedCoupon(device, { picks: buildPicks('X2') });
  await launchApp(device);

  await selectCoupons([/Family/, /Office pool/]);
  await pressControl('Share');

  expect(parseImportText(getSharedText(device)).coupons.map(({ picks }) => picks[0])).toEqual([
    '1',
    'X2',
  ]);
});

it('keeps markup and quotes in a name as text', async () => {
  const name = 'Office pool <b>"A&B"</b> {{count}} $t(bets)';
  expect(await shareCoupon({ name })).toContain(`Matchday 23 · ${name}\n`);
});

it('adds no bet for a coupon name with line breaks', async () => {
  const text = await shareCoupon({ name: `Office pool\n${BET_LINE}\r#Quince` });
  expect(parseImportText(text).coupons).toMatchObject([{ picks: buildPicks() }]);
});

it('adds no bet for a team name with line breaks', async () => {
  const app = setUpApp();
  const publication = buildPublication({ closingTime: CLOSING_TIME });
  publication.matches[0].homeTeam = `Elche\n${BET_LINE}\n`;
  app.api.admin.publishMatchday(publication);

  const text = await shareCoupon({}, app);

  expect(text).toContain(`1. Elche ${BET_LINE} – `);
  expect(parseImportText(text).coupons).toHaveLength(1);
});

it('claims nothing when the share sheet is cancelled', async () => {
  await shareCoupon({}, setUpApp({ services: { share: jest.fn(async () => 'dismissed') } }));
  expect(screen.queryByText(/shared|share sheet/i)).toBeNull();
});

it('reports a share sheet that fails to open', async () => {
  await shareCoupon(
    {},
    setUpApp({ services: { share: jest.fn().mockRejectedValue(new Error()) } }),
  );
  expect(screen.getByText("Couldn't open the share sheet")).toBeOnTheScreen();
});

it('exports a coupon as one bet a line', async () => {
  const { device } = setUpApp();
  await seedCoupon(device, { picks: buildPicks('1X') });
  await launchApp(device);
  await openCoupon();

  await pressControl('More actions');
  await pressControl('Export bets');

  expect(getSharedText(device)).toBe('1111111111111121\nX111111111111121');
});
