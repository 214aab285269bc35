import { ApiError } from './errors';
import { SyncScheduler } from './SyncScheduler';

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  // The longest delay that the jitter allows.
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function startFailingScheduler(error = ApiError.fromNetworkFailure()) {
  const attemptSeconds = [];
  const sync = jest.fn(async () => {
    attemptSeconds.push(Date.now() / 1000);
    throw error;
  });
  const scheduler = new SyncScheduler(sync);
  scheduler.resume();
  return { scheduler, sync, attemptSeconds };
}

test('doubles the retry delay up to five minutes', async () => {
  const { attemptSeconds } = startFailingScheduler();
  await jest.advanceTimersByTimeAsync(1_200_000);

  const delays = attemptSeconds.slice(1).map((seconds, index) => seconds - attemptSeconds[index]);
  expect(delays).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test('a requested sync starts the backoff again', async () => {
  const { scheduler, attemptSeconds } = startFailingScheduler();
  await jest.advanceTimersByTimeAsync(20_000);
  await scheduler.run();
  await jest.advanceTimersByTimeAsync(3000);

  expect(attemptSeconds).toEqual([0, 2, 6, 14, 20, 22]);
});

test("waits for the server's Retry-After", async () => {
  const { attemptSeconds } = startFailingScheduler(new ApiError(429, 'rate_limited', 90));
  await jest.advanceTimersByTimeAsync(100_000);

  expect(attemptSeconds).toEqual([0, 90]);
});

test('stops retrying after a success', async () => {
  const { scheduler, sync } = startFailingScheduler();
  sync.mockResolvedValue(undefined);
  await jest.advanceTimersByTimeAsync(600_000);

  expect(sync).toHaveBeenCalledTimes(2);
  expect(scheduler.store.getState().status).toBe('idle');
});

test('does not retry while paused', async () => {
  const { scheduler, attemptSeconds } = startFailingScheduler();
  await jest.advanceTimersByTimeAsync(1000);
  scheduler.pause();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(attemptSeconds).toEqual([0]);
});

test('requests during a sync lead to one more sync', async () => {
  const sync = jest.fn(async () => {});
  const scheduler = new SyncScheduler(sync);
  await Promise.all([scheduler.run(), scheduler.run(), scheduler.run()]);

  expect(sync).toHaveBeenCalledTimes(2);
});
