import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from './renderApp';

const SIGN_NAMES = { '1': 'home win', X: 'draw', '2': 'away win' };

export const getSignToggle = (position, sign) =>
  screen.getByLabelText(new RegExp(`^Match ${position}, .*, ${SIGN_NAMES[sign]}$`));

/** Toggles the signs of `picks`, starting at row 1. */
export function togglePicks(picks) {
  picks.forEach((pick, rowIndex) => {
    for (const sign of pick) fireEvent.press(getSignToggle(rowIndex + 1, sign));
  });
}

/** Picks 1-1. */
export function pickPleno() {
  screen.getAllByLabelText(/^Pleno, .*, 1 goal$/).forEach((toggle) => fireEvent.press(toggle));
}

export async function openEditor(mode = 'Single') {
  await pressControl('New coupon');
  await pressControl(mode, 'radio');
}

/** Fourteen rows: `firstPicks`, then home wins. */
export const padPicks = (firstPicks) => [...firstPicks, ...Array(14 - firstPicks.length).fill('1')];
