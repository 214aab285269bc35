import { act, screen } from '@testing-library/react-native';

import { DAY_MS } from '@/shared/time/clock';

import { buildPublication } from '../../../dev/sample-data/publication';
import { buildFinalResult, buildPrizes } from '../../../dev/sample-data/results';
import {
  advanceTime,
  launchApp,
  openTab,
  pressControl,
  restartApp,
  seedCoupon,
  setUpApp,
  START_TIME,
} from '../../../test/renderApp';

const PAST_ID = '2026-27-22';

function publishPastMatchday(api, { prizes = buildPrizes(), daysAgo = 6, ...overrides } = {}) {
  const { id } = api.admin.publishMatchday(
    buildPublication({ number: 22, closingTime: START_TIME - daysAgo * DAY_MS, ...overrides }),
  );
  for (let position = 1; position <= 15; position += 1) {
    api.admin.setResult(id, position, buildFinalResult(position === 1 ? 'X' : '1'));
  }
  api.admin.setPrizes(id, prizes);
}

async function openHistory(device, settings = {}) {
  await launchApp(device, { settings });
  await openTab('History');
}

it('lists a past matchday with its results, winners and prizes', async () => {
  const { api, device } = setUpApp();
  publishPastMatchday(api);

  await openHistory(device);

  expect(screen.getByLabelText(/^Results: X, 1, 1,.*Pleno al 15: 2-1$/)).toBeOnTheScreen();
  expect(screen.getByText('109,340')).toBeOnTheScreen();
  expect(screen.getByText('€612,408.50')).toBeOnTheScreen();
});

it('leaves out the matchday on sale', async () => {
  const { device } = setUpApp();

  await openHistory(device);

  expect(screen.getByText('No matchdays played yet')).toBeOnTheScreen();
});

it.each([
  ['No winners', { winners: 0, prizePerWinnerCents: 0 }],
  ['No prize paid', { winners: 5, prizePerWinnerCents: 0 }],
  ['Not published yet', { winners: 5, prizePerWinnerCents: null }],
])('says "%s" for a category of %j', async (expectedText, prize) => {
  const { api, device } = setUpApp();
  publishPastMatchday(api, {
    prizes: [...buildPrizes().slice(0, 5), { category: 'c10', ...prize }],
  });

  await openHistory(device);

  const texts = screen.getAllByText(/^(No winners|No prize paid|Not published yet)$/);
  expect(texts.map((text) => text.props.children)).toEqual([expectedText]);
});

it('shows prizes that are published while it is open', async () => {
  const { api, device } = setUpApp();
  publishPastMatchday(api, { prizes: [] });
  await openHistory(device);

  act(() => void api.admin.setPrizes(PAST_ID, buildPrizes()));
  await advanceTime();

  expect(screen.getByText('€612,408.50')).toBeOnTheScreen();
});

it('adds a matchday that is published and played while it is open', async () => {
  const { api, device } = setUpApp();
  await openHistory(device);

  act(() => publishPastMatchday(api));

  expect(await screen.findByText('Matchday 22')).toBeOnTheScreen();
});

it('filters by season', async () => {
  const { api, device } = setUpApp();
  publishPastMatchday(api);
  publishPastMatchday(api, { season: '2025-26', number: 7, daysAgo: 400 });
  await openHistory(device);

  await pressControl('2025-26', 'radio');

  expect(screen.getByText('Matchday 7')).toBeOnTheScreen();
  expect(screen.queryByText('Matchday 22')).toBeNull();
});

it('shows its first page after an offline restart', async () => {
  const { api, device } = setUpApp();
  publishPastMatchday(api);
  await openHistory(device);

  act(() => device.setAirplaneMode(true));
  await restartApp(device);
  await openTab('History');

  expect(screen.getByText('€612,408.50')).toBeOnTheScreen();
});

describe("a matchday's detail", () => {
  async function openDetail(settings) {
    const { api, device } = setUpApp();
    publishPastMatchday(api);
    await seedCoupon(device, { matchdayId: PAST_ID, boughtAt: '2027-01-08T08:00:00Z' });
    await openHistory(device, settings);
    await pressControl(/^Matchday 22/);
  }

  it("adds the 15 scores and the user's coupons with their outcome", async () => {
    await openDetail();

    expect(screen.getAllByRole('button', { name: /^Match \d+,.*Finished/ })).toHaveLength(15);
    expect(screen.getByText('Won €619.30')).toBeOnTheScreen();
  });

  it('shows the prizes and no coupon with the age answer "No"', async () => {
    await openDetail({ ageAnswer: 'no' });

    expect(screen.getByText('€612,408.50')).toBeOnTheScreen();
    expect(screen.queryByText('Office pool')).toBeNull();
  });
});
