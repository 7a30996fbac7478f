import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ErrorCode } from '@api/types.gen';
import { RefusalError } from '@/api/errors';
import { PersistedQueue } from './persisted-queue';

type QueueOptions = ConstructorParameters<typeof PersistedQueue<string>>[0];

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

afterEach(() => jest.clearAllTimers());

/** Starts a queue, adds each of `payloads` with itself as its id, and lets the first attempts end. */
async function startQueue(
  options: Pick<QueueOptions, 'sendItem'> & Partial<QueueOptions>,
  payloads: string[] = [],
) {
  const queue = new PersistedQueue<string>({
    name: 'test',
    getOrderingKey: () => 'thread',
    ...options,
  });
  await queue.start();
  for (const payload of payloads) {
    await queue.addItem(payload, payload);
  }
  await jest.advanceTimersByTimeAsync(0);
  return queue;
}

function createRefusal(code: ErrorCode) {
  return new RefusalError({ code, message: 'Refused.' });
}

function createFailingSender() {
  return jest.fn().mockRejectedValue(new Error('Network error'));
}

function listSentPayloads(sendItem: jest.Mock) {
  return sendItem.mock.calls.map(([payload]) => payload);
}

it('sends stored items in order after a restart', async () => {
  (await startQueue({ sendItem: createFailingSender() }, ['first', 'second'])).stop();
  const sendItem = jest.fn();
  await startQueue({ sendItem });
  expect(listSentPayloads(sendItem)).toEqual(['first', 'second']);
});

it('does not send an item again after a restart', async () => {
  const sendItem = jest.fn();
  (await startQueue({ sendItem }, ['first'])).stop();
  await startQueue({ sendItem });
  expect(sendItem).toHaveBeenCalledTimes(1);
});

it('holds later items back while the first one fails', async () => {
  const sendItem = createFailingSender();
  await startQueue({ sendItem }, ['first', 'second']);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(listSentPayloads(sendItem)).not.toContain('second');
});

it('doubles the delay after each failure', async () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(0);
  const startTime = Date.now();
  const attemptTimes: number[] = [];
  const sendItem = async () => {
    attemptTimes.push(Date.now() - startTime);
    throw new Error('Network error');
  };
  await startQueue({ sendItem }, ['first']);
  await jest.advanceTimersByTimeAsync(3500);
  random.mockRestore();
  expect(attemptTimes).toEqual([0, 500, 1500, 3500]);
});

it('skips the backoff on sendNow', async () => {
  const sendItem = createFailingSender();
  (await startQueue({ sendItem }, ['first'])).sendNow();
  expect(sendItem).toHaveBeenCalledTimes(2);
});

it('sends nothing after stop', async () => {
  const sendItem = createFailingSender();
  (await startQueue({ sendItem }, ['first'])).stop();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(sendItem).toHaveBeenCalledTimes(1);
});

it('keeps only a refused item, with its refusal', async () => {
  const sendItem = jest.fn().mockRejectedValueOnce(createRefusal('user_blocked'));
  const queue = await startQueue({ sendItem }, ['first', 'second']);
  expect(queue.getItems()).toMatchObject([{ id: 'first', refusal: { code: 'user_blocked' } }]);
});

it('retries an item that was rate limited', async () => {
  const sendItem = jest.fn().mockRejectedValueOnce(createRefusal('rate_limited'));
  const queue = await startQueue({ sendItem }, ['first']);
  await jest.advanceTimersByTimeAsync(1000);
  expect(queue.getItems()).toEqual([]);
});

it('sends a corrected item before the item that its refusal blocked', async () => {
  const sendItem = jest.fn().mockRejectedValueOnce(createRefusal('wrong_handover_code'));
  const queue = await startQueue({ sendItem, isBlockedByRefusal: true }, ['pickup', 'delivery']);
  await queue.retryItem('pickup', 'corrected pickup');
  await jest.advanceTimersByTimeAsync(0);
  expect(listSentPayloads(sendItem)).toEqual(['pickup', 'corrected pickup', 'delivery']);
});

it('keeps the progress that a failed attempt saved', async () => {
  const sendItem: QueueOptions['sendItem'] = async (_, { savePayload }) => {
    await savePayload('uploaded');
    throw new Error('Network error');
  };
  const queue = await startQueue({ sendItem }, ['first']);
  expect(queue.getItems()).toEqual([{ id: 'first', payload: 'uploaded' }]);
});

it('releases an item once it is sent', async () => {
  const releaseItem = jest.fn();
  await startQueue({ sendItem: jest.fn(), releaseItem }, ['first']);
  expect(releaseItem).toHaveBeenCalledWith('first');
});

it('rejects an item that it cannot store', async () => {
  const queue = await startQueue({ sendItem: jest.fn() });
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
  await expect(queue.addItem('first', 'first')).rejects.toThrow('Disk full');
});

it('sends an item while one with another ordering key keeps failing', async () => {
  const sendItem = async (payload: string) => {
    if (payload === 'photo') {
      throw createRefusal('internal_error');
    }
  };
  const queue = await startQueue({ sendItem, getOrderingKey: (payload) => payload }, [
    'photo',
    'text',
  ]);
  expect(queue.getItems()).toMatchObject([{ id: 'photo' }]);
});

it('sends the next item as soon as a failing one is removed', async () => {
  const sendItem = createFailingSender();
  const queue = await startQueue({ sendItem }, ['first', 'second']);
  await queue.removeItem('first');
  expect(listSentPayloads(sendItem)).toContain('second');
});

it('aborts the attempt in flight when its item is removed', async () => {
  const sendItem = jest.fn().mockReturnValue(new Promise(jest.fn()));
  const queue = await startQueue({ sendItem }, ['first']);
  await queue.removeItem('first');
  expect(sendItem.mock.lastCall[1].signal.aborted).toBe(true);
});
