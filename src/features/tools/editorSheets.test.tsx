import { screen } from '@testing-library/react-native';

import { buildPicks, buildShapePicks } from '../../../test/domain/builders';
import SCORING_CASES from '../../../test/domain/scoringCases.json';
import { getSignToggle, openEditor, pickPleno, togglePicks } from '../../../test/editorActions';
import {
  advanceTime,
  CLOSING_TIME,
  jumpToTime,
  launchApp,
  MATCHDAY_ID,
  pressControl,
  setUpApp,
} from '../../../test/renderApp';
import { settleMatchday } from '../../../test/settleMatchday';
import { typeText } from '../../../test/toolActions';

async function enterPicks(picks, mode = 'Multiple') {
  const { api, device } = setUpApp();
  await launchApp(device);
  await openEditor(mode);
  togglePicks(picks);
  await advanceTime();
  return api;
}

describe('Smart fill', () => {
  it('fills the empty rows within the budget and keeps the picks', async () => {
    await enterPicks(['2'], 'Single');

    await pressControl('Smart fill');
    await typeText('Budget in euros', '1,50');
    await pressControl('Fill coupon');

    expect(screen.getByText('2 bets · €1.50')).toBeOnTheScreen();
    expect(screen.getByText('1 double · 14 of 15 filled')).toBeOnTheScreen();
    expect(getSignToggle(1, '2')).toBeChecked();
  });

  it('refuses a budget below the cost of the picks', async () => {
    await enterPicks(['1X2', '1X2']);

    await pressControl('Smart fill');

    expect(screen.getByText('The minimum with your picks is €6.75.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Fill coupon' })).toBeDisabled();
  });

  it('says when every row already has a pick', async () => {
    await enterPicks(buildPicks());
    await pressControl('Smart fill');
    expect(screen.getByText(/All 14 matches have a pick/)).toBeOnTheScreen();
  });
});

describe('Reduce', () => {
  it('shows the bets, cost and saving of each guarantee beside the full price', async () => {
    await enterPicks(buildShapePicks(3, 3));

    await pressControl('Reduce');

    for (const name of [
      /^All columns, 216 bets · €162.00/,
      /^Official reduction 3, 24 bets · €18.00, Save €144.00, Guarantees 13 hits/,
      /^Guarantees 13 hits, 24 bets · €18.00, Save €144.00/,
      /^Guarantees 12 hits, 8 bets · €6.00, Save €156.00/,
      /^Guarantees 11 hits, 3 bets · €2.25, Save €159.75/,
    ]) {
      expect(screen.getByLabelText(name)).toBeOnTheScreen();
    }
  });

  it('gives official reduction 6 its true guarantee', async () => {
    await enterPicks(buildShapePicks(0, 11));
    await pressControl('Reduce');
    expect(screen.getByText(/^Guarantees only 9 hits/)).toBeOnTheScreen();
  });

  it('lets eight triples in from the limit message', async () => {
    await enterPicks(Array(8).fill('1X2'));

    await pressControl('Reduce');
    expect(screen.getByLabelText(/^All columns/)).toBeDisabled();
    await pressControl(/^Guarantees 12 hits/, 'radio');

    expect(screen.getByText('81 bets · €60.75')).toBeOnTheScreen();
  });

  it('prices the real ticket with official reduction 4 at €48.00, and it wins €24.26', async () => {
    const ticket = SCORING_CASES.find(({ name }) => name.includes('official reduction 4'));
    const api = await enterPicks(ticket.picks);
    pickPleno();

    await pressControl('Reduce');
    await pressControl(/^Official reduction 4/, 'radio');
    expect(screen.getByText('64 bets · €48.00')).toBeOnTheScreen();
    await pressControl('Save');
    await jumpToTime(CLOSING_TIME + 1000);
    settleMatchday(api, MATCHDAY_ID, ticket.resultSigns, ticket.prizePerWinnerCents);
    await advanceTime();

    expect(await screen.findByText('€24.26')).toBeOnTheScreen();
  });
});

describe('Chance of a prize', () => {
  it('is not shown while a row is empty', async () => {
    await enterPicks(['1']);
    expect(screen.queryByText('Chance of a prize')).toBeNull();
  });

  it('says how many rows have no percentages', async () => {
    await enterPicks(buildPicks());
    await pressControl(/^Chance of a prize/);
    expect(screen.getByText(/^2 matches have no percentages/)).toBeOnTheScreen();
  });
});
