import {FakeStorage} from '../../../dev/testing/fakeServices/fakeStorage';
import {WriteQueue} from './WriteQueue';

let storage: FakeStorage;
let queue: WriteQueue;

beforeEach(async () => {
  jest.useFakeTimers();
  storage = new FakeStorage();
  queue = new WriteQueue(storage, () => {});
  storage.shouldFailWrite = key => key === 'failing';
  queue.enqueue(new Map([['failing', 'text']]));
  await queue.flush();
});
afterEach(() => jest.useRealTimers());

test('a failed write is retried by itself', async () => {
  storage.shouldFailWrite = () => false;

  await jest.runOnlyPendingTimersAsync();

  expect(storage.values.get('failing')).toBe('text');
});

test('a later write does not overtake a failed one', async () => {
  queue.enqueue(new Map([['later', 'text']]));

  await queue.flush();

  expect(storage.values.size).toBe(0);
});

test('consecutive writes of one key are queued once', async () => {
  queue.enqueue(new Map([['match', 'first shot']]));
  queue.enqueue(new Map([['match', 'second shot']]));
  await queue.flush();
  storage.shouldFailWrite = () => false;

  await queue.flush();

  expect(storage.writtenKeys).toEqual(['failing', 'match']);
  expect(storage.values.get('match')).toBe('second shot');
});
