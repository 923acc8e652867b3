import {RetryScheduler} from './RetryScheduler';

let scheduler: RetryScheduler;
const attempt = jest.fn<Promise<'done' | 'retry'>, []>();

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  scheduler = new RetryScheduler();
  attempt.mockReset().mockResolvedValue('retry');
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

async function getSecondsUntilRetry(): Promise<number> {
  const startTime = Date.now();
  await jest.advanceTimersToNextTimerAsync();
  return (Date.now() - startTime) / 1000;
}

test('the retry delay doubles up to five minutes', async () => {
  await scheduler.run(attempt);

  const delays: number[] = [];
  while (delays.length < 10) {
    delays.push(await getSecondsUntilRetry());
  }

  expect(delays).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test('a success resets the retry delay', async () => {
  await scheduler.run(attempt);
  await scheduler.run(async () => 'done');

  await scheduler.run(attempt);

  expect(await getSecondsUntilRetry()).toBe(2);
});

test('calls during an attempt share one more attempt', async () => {
  let laterRuns: Promise<void>[] = [];
  await scheduler.run(async () => {
    laterRuns = [scheduler.run(attempt), scheduler.run(attempt)];
    return 'done';
  });

  await Promise.all(laterRuns);

  expect(attempt).toHaveBeenCalledTimes(1);
});

test('nothing runs after stop', async () => {
  await scheduler.run(attempt);

  scheduler.stop();
  await scheduler.run(attempt);
  await jest.runAllTimersAsync();

  expect(attempt).toHaveBeenCalledTimes(1);
});
