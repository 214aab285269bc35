import { fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS } from '@/shared/time/clock';

import { buildPublication } from '../../../dev/sample-data/publication';
import {
  getSignToggle,
  openEditor,
  padPicks,
  pickPleno,
  togglePicks,
} from '../../../test/editorActions';
import {
  advanceTime,
  CLOSING_TIME,
  jumpToTime,
  launchApp,
  openTab,
  pressControl,
  restartApp,
  seedCoupon,
  setUpApp,
} from '../../../test/renderApp';

async function launchEditor(mode) {
  const { api, device } = setUpApp();
  await launchApp(device);
  await openEditor(mode);
  return { api, device };
}

describe('bet count', () => {
  it('acceptance check 1: two doubles and a triple show 12 bets and their cost', async () => {
    await launchEditor('Multiple');

    togglePicks(padPicks(['1X', 'X2', '1X2']));

    expect(screen.getByText('12 bets · €9.00')).toBeOnTheScreen();
  });

  it('acceptance check 3: refuses a toggle that exceeds the bet limit', async () => {
    await launchEditor('Multiple');

    togglePicks(Array(8).fill('1X2'));

    expect(getSignToggle(8, '2')).not.toBeChecked();
    expect(screen.getByText('A coupon holds up to 5,000 bets')).toBeOnTheScreen();
  });

  it('accepts a double beside seven triples', async () => {
    await launchEditor('Multiple');

    togglePicks([...Array(7).fill('1X2'), '1X']);

    expect(screen.getByText('4,374 bets · €3,280.50')).toBeOnTheScreen();
  });
});

describe('mode', () => {
  it('keeps one sign a row in single mode', async () => {
    await launchEditor('Single');

    togglePicks(['1X']);

    expect(getSignToggle(1, '1')).not.toBeChecked();
    expect(getSignToggle(1, 'X')).toBeChecked();
  });

  it('keeps the signs when the switch to single is cancelled', async () => {
    await launchEditor('Multiple');
    togglePicks(['1X']);

    await pressControl('Single', 'radio');
    await pressControl('Cancel');

    expect(screen.getByText('2 bets · €1.50')).toBeOnTheScreen();
  });

  it('empties only the rows with several signs when the switch to single is confirmed', async () => {
    await launchEditor('Multiple');
    togglePicks(['1X', '2']);

    await pressControl('Single', 'radio');
    await pressControl('Switch to single');

    expect(screen.getByText('1 of 15 filled')).toBeOnTheScreen();
    expect(getSignToggle(2, '2')).toBeChecked();
  });
});

describe('filling', () => {
  it('fills the empty rows at random and keeps the picks', async () => {
    await launchEditor('Multiple');
    togglePicks(['X2']);

    await pressControl('Random fill');

    expect(screen.getByText('1 double · 15 of 15 filled')).toBeOnTheScreen();
  });

  it('restores a cleared coupon with Undo', async () => {
    await launchEditor('Single');
    togglePicks(['X']);

    await pressControl('Clear coupon');
    expect(getSignToggle(1, 'X')).not.toBeChecked();
    await pressControl('Undo');

    expect(getSignToggle(1, 'X')).toBeChecked();
  });
});

describe('saving', () => {
  it('acceptance check 2: blocks a save and highlights the empty row 7', async () => {
    await launchEditor('Single');
    togglePicks(padPicks(['1', '1', '1', '1', '1', '1', '']));
    pickPleno();

    await pressControl('Save');

    expect(screen.getAllByText(/^Pick a sign/)).toHaveLength(1);
    expect(screen.getByText('Pick a sign for match 7')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  it('blocks a save without the Pleno', async () => {
    await launchEditor('Single');
    togglePicks(padPicks([]));

    await pressControl('Save');

    expect(screen.getByText('Pick the goals of both teams')).toBeOnTheScreen();
  });

  it('opens the saved coupon under its name, as text', async () => {
    await launchEditor('Single');
    await pressControl('Random fill');
    fireEvent.changeText(screen.getByLabelText('Name (optional)'), ' <b>"Peña"</b>\n{{count}} ');

    await pressControl('Save');

    expect(screen.getByRole('heading', { name: '<b>"Peña"</b> {{count}}' })).toBeOnTheScreen();
  });

  it('reports a failed write and keeps the picks', async () => {
    const { device } = await launchEditor('Single');
    await pressControl('Random fill');
    const rejectWrite = () => Promise.reject(new Error('database or disk is full'));
    Object.assign(device.services.storage, { setItem: rejectWrite, multiSet: rejectWrite });

    await pressControl('Save');

    expect(screen.getByText(/^Couldn't save the coupon/)).toBeOnTheScreen();
    expect(screen.getByText('15 of 15 filled')).toBeOnTheScreen();
  });

  it('saves an edit over the coupon that it started from', async () => {
    const { device } = setUpApp();
    await seedCoupon(device);
    await launchApp(device);
    await openTab('My coupons');
    await pressControl(/^Office pool/);
    await pressControl('Edit');

    await pressControl('Multiple', 'radio');
    togglePicks(['X']);
    await pressControl('Save');
    await pressControl('Back');

    expect(screen.getByRole('button', { name: /^Office pool/ })).toHaveTextContent(/2 bets/);
  });
});

describe('drafts', () => {
  it('continues the draft after a restart', async () => {
    const { device } = await launchEditor('Multiple');
    togglePicks(['1X']);

    await restartApp(device);
    await pressControl('New coupon');

    expect(screen.getByText('1 double · 1 of 15 filled')).toBeOnTheScreen();
  });

  it('lists a draft that was kept on leaving in My coupons', async () => {
    await launchEditor('Single');
    togglePicks(['1', 'X']);

    await pressControl('Back');
    await pressControl('Keep draft');
    await openTab('My coupons');

    expect(screen.getByRole('button', { name: /2 of 15 filled/ })).toBeOnTheScreen();
  });

  it('starts empty after a draft was discarded on leaving', async () => {
    await launchEditor('Single');
    togglePicks(['1']);

    await pressControl('Back');
    await pressControl('Discard');
    await pressControl('New coupon');

    expect(screen.getByText('0 of 15 filled')).toBeOnTheScreen();
  });

  it('turns read-only and keeps the draft when the matchday closes', async () => {
    await launchEditor('Single');
    togglePicks(['X']);

    await jumpToTime(CLOSING_TIME);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(getSignToggle(1, 'X')).toBeDisabled();
    expect(getSignToggle(1, 'X')).toBeChecked();
  });

  it('moves the draft of a closed matchday to the one on sale', async () => {
    const { api } = await launchEditor('Single');
    togglePicks(['X']);
    api.admin.publishMatchday(
      buildPublication({ number: 24, closingTime: CLOSING_TIME + 7 * DAY_MS }),
    );
    await advanceTime();
    await jumpToTime(CLOSING_TIME);

    await pressControl('Use on matchday 24');

    expect(screen.getByText(/^Matchday 24 · closes/)).toBeOnTheScreen();
    expect(getSignToggle(1, 'X')).toBeChecked();
  });
});
