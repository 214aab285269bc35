import { connectLive } from './liveConnection';

function connectToRefusingServer() {
  const attemptTimes = [];
  const disconnect = connectLive(
    {
      apiUrl: 'http://api.test',
      openSocket(_url, handlers) {
        attemptTimes.push(Date.now());
        setTimeout(handlers.onClose, 0);
        return { close() {} };
      },
    },
    { onMatchday() {}, onConnect() {} },
  );
  return { attemptTimes, disconnect };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('spreads the first reconnects of many phones over five seconds', () => {
  const random = jest.spyOn(Math, 'random');
  [0.1, 0.5, 0.9].forEach((value) => random.mockReturnValueOnce(value));
  const phones = [connectToRefusingServer(), connectToRefusingServer(), connectToRefusingServer()];

  jest.advanceTimersByTime(5000);

  expect(phones.map(({ attemptTimes }) => attemptTimes[1])).toEqual([500, 2500, 4500]);
});

it('doubles the reconnect window up to a minute', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const { attemptTimes } = connectToRefusingServer();

  jest.advanceTimersByTime(100_000);

  const delays = attemptTimes
    .slice(1)
    .map((time, index) => Math.round((time - attemptTimes[index]) / 100) / 10);
  expect(delays).toEqual([2.5, 5, 10, 20, 30, 30]);
});

it('does not reconnect once disconnected', () => {
  const { attemptTimes, disconnect } = connectToRefusingServer();

  disconnect();
  jest.advanceTimersByTime(100_000);

  expect(attemptTimes).toHaveLength(1);
});
