import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, openTab, pressControl } from '../renderApp';
import { EMAIL } from './TestPhone';

export { EMAIL };

export async function requestCodeFor(email) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  await pressControl('Send code');
}

export async function enterCode(code) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
  await advanceTime();
}

/** Signs in through the screens, starting from any tab. */
export async function signIn(api) {
  await openTab('Account');
  await pressControl('Sign in');
  await requestCodeFor(EMAIL);
  await enterCode(api.accounts.getLastCode(EMAIL));
}
