import { screen } from '@testing-library/react-native';

import { pickPleno, togglePicks } from '../../../test/editorActions';
import {
  CLOSING_TIME,
  jumpToTime,
  launchApp,
  pressControl,
  setUpApp,
} from '../../../test/renderApp';
import { enterBets, typeText } from '../../../test/toolActions';

const TWO_PLENOS = '21X1122111X21211\n1XX1122111X21211\n21X1122111X212M0';
const PICKS = '1X,1,1,1,1,1,1,1,1,1,1,1,1,1';

async function importText(text) {
  const { device } = setUpApp();
  await launchApp(device);
  await enterBets(text);
  return device;
}

const getSaveButton = () => screen.getByRole('button', { name: 'Save coupon' });

it('previews the text on the clipboard', async () => {
  const device = await importText('');
  await device.services.clipboard.setText(TWO_PLENOS);

  await pressControl('Paste');

  expect(screen.getByText('2 bets · €1.50')).toBeOnTheScreen();
  expect(screen.getByText('Pleno al 15: M-0')).toBeOnTheScreen();
});

it('saves lines with different Plenos as separate coupons', async () => {
  await importText(TWO_PLENOS);
  await pressControl('Save 2 coupons');
  expect(screen.getByRole('button', { name: 'Coupon 1' })).toHaveTextContent(/2 bets/);
  expect(screen.getByRole('button', { name: 'Coupon 2' })).toHaveTextContent(/1 bet /);
});

it("keeps the editor's draft after an import, without a question", async () => {
  await launchApp(setUpApp().device);
  await pressControl('New coupon');
  togglePicks(['X']);
  await pressControl('Import bets');
  await typeText('Bets or a shared coupon', TWO_PLENOS);

  await pressControl('Save 2 coupons');

  expect(screen.getByRole('button', { name: /1 of 15 filled/ })).toBeOnTheScreen();
});

it('asks for the Pleno of lines that have none', async () => {
  await importText('21X1122111X212');
  expect(getSaveButton()).toBeDisabled();

  pickPleno();

  expect(getSaveButton()).toBeEnabled();
});

it('reports an invalid line by its number and imports nothing', async () => {
  await importText(`${TWO_PLENOS}\n21X11`);
  expect(screen.getByText(/^Line 4 \(“21X11”\) isn't a valid bet/)).toBeOnTheScreen();
  expect(getSaveButton()).toBeDisabled();
});

it.each([
  ['2026-27-9', /^Matchday 9 has closed/],
  ['2026-27-24', /^Matchday 24 isn't on sale/],
])('refuses a shared coupon of matchday %s with the reason', async (matchdayId, expectedReason) => {
  await importText(`#Quince ${matchdayId} ${PICKS} 1-0`);
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  expect(getSaveButton()).toBeDisabled();
});

it('refuses the bets when the matchday closes during the preview', async () => {
  await importText('21X1122111X21211');
  await jumpToTime(CLOSING_TIME + 1000);
  expect(screen.getByText(/^Matchday 23 has closed/)).toBeOnTheScreen();
  expect(getSaveButton()).toBeDisabled();
});

it('saves no coupon twice when a write fails part of the way', async () => {
  const { storage } = (await importText(TWO_PLENOS)).services;
  const writeEntries = storage.multiSet;
  jest
    .spyOn(storage, 'multiSet')
    .mockImplementationOnce(writeEntries)
    .mockRejectedValueOnce(new Error('disk full'));

  await pressControl('Save 2 coupons');
  expect(screen.getByText(/^Couldn't save on this phone/)).toBeOnTheScreen();
  await pressControl('Save coupon');

  expect(screen.getAllByRole('button', { name: /^Coupon \d/ })).toHaveLength(2);
});

it('asks before leaving unsaved bets', async () => {
  await importText(TWO_PLENOS);
  await pressControl('Back');
  expect(screen.getByText('Leave without importing?')).toBeOnTheScreen();
});

it('leaves when the bets are discarded', async () => {
  await importText(TWO_PLENOS);
  await pressControl('Back');
  await pressControl('Discard');
  expect(screen.queryByLabelText('Bets or a shared coupon')).toBeNull();
});
