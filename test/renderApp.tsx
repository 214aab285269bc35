import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { createCouponStore } from '@/state/coupons';
import { DEFAULT_SETTINGS, SETTINGS_KEY } from '@/state/settings';

import { createMemoryApi } from '../dev/api/memoryApi';
import { buildPublication } from '../dev/sample-data/publication';
import { createFakeDevice } from './fakeDevice';

/** Saturday 16 January 2027, 14:00 in Madrid. */
export const CLOSING_TIME = Date.parse('2027-01-16T13:00:00Z');
export const START_TIME = Date.parse('2027-01-15T09:00:00Z');
export const MATCHDAY_ID = '2026-27-23';

afterEach(() => jest.useRealTimers());

/** Starts fake timers, and returns an API with matchday 23 on sale and a phone that uses it. */
export function setUpApp({ services = {}, apiOptions = {}, hasMatchday = true } = {}) {
  jest.useFakeTimers({ now: START_TIME });
  const api = createMemoryApi(apiOptions);
  if (hasMatchday) api.admin.publishMatchday(buildPublication({ closingTime: CLOSING_TIME }));
  return { api, device: createFakeDevice(api, services) };
}

/** Runs the timers and promises of the next `durationMs`. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Moves the clock to `time` without running the timers in between, then lets the app notice. */
export async function jumpToTime(time) {
  jest.setSystemTime(time);
  await advanceTime(1000);
}

/** Launches the app past onboarding. `settings: null` leaves storage as it is. */
export async function launchApp(device, { settings = {} } = {}) {
  if (settings) {
    const state = { ...DEFAULT_SETTINGS, ageAnswer: 'yes', tutorialSeen: true, ...settings };
    await device.services.storage.setItem(SETTINGS_KEY, JSON.stringify({ state, version: 0 }));
  }
  render(<App services={device.services} />);
  await advanceTime();
  await advanceTime();
}

export async function restartApp(device) {
  // The query cache is written at most once a second.
  await advanceTime(1100);
  screen.unmount();
  await launchApp(device, { settings: null });
}

/** Presses the last control with that role and name, which is the one on top. */
export async function pressControl(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await advanceTime();
}

export const openTab = (name) => pressControl(name, 'tab');

/** Stores a guest's coupon, before the app is launched. Returns its id. */
export async function seedCoupon(device, overrides = {}) {
  const { storage, createId } = device.services;
  const savedAt = new Date().toISOString();
  const store = createCouponStore({ storage, createId, getNow: Date.now });
  store.setAccountEmail(null);
  const content = {
    matchdayId: MATCHDAY_ID,
    name: 'Office pool',
    mode: overrides.picks?.some((pick) => pick.length > 1) ? 'multiple' : 'single',
    picks: Array(14).fill('1'),
    pleno: { home: '2', away: '1' },
    columns: null,
    boughtAt: null,
    createdAt: savedAt,
    updatedAt: savedAt,
    ...overrides,
  };
  return store.actions.saveCoupon(createId(), content, null);
}
