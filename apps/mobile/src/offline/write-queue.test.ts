import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { ApiError, NetworkError, StorageError } from '@/api/errors';

import { createWriteQueue } from './write-queue';

const PHOTO = { id: 'photo-1', name: 'a.jpg', mime: 'image/jpeg', sizeBytes: 1, isKept: false };
const KEPT_PHOTO = { ...PHOTO, isKept: true };

function createApiError(status) {
  return new ApiError(status, { code: 'refused', message: 'Refused', fields: {} });
}

function buildRecord(id, fields = {}) {
  const summary = { title: id };
  return {
    kind: 'expense',
    id,
    classId: 'c',
    ids: {},
    body: { id },
    files: [],
    summary,
    ...fields,
  };
}

async function openQueue(userId = 'anna') {
  const sendRecord = jest.fn(async () => {});
  const fileStore = {
    keepFile: async (file) => ({ ...file, isKept: true }),
    deleteFile: jest.fn(),
  };
  const queue = createWriteQueue({
    sendRecord,
    fileStore,
    onSaved: async () => {},
    getErrorMessage: (error) => error.message,
    getRetryDelay: () => 1000,
  });
  await queue.open(userId);
  return {
    queue,
    sendRecord,
    fileStore,
    listRecords: () => queue.store.getState().records,
    listIds: () => queue.store.getState().records.map(({ id }) => id),
    listSentIds: () => sendRecord.mock.calls.map(([{ id }]) => id),
  };
}

async function submitOffline(queue, ...records) {
  onlineManager.setOnline(false);
  for (const record of records) await queue.submit(record);
}

async function reconnect(queue) {
  onlineManager.setOnline(true);
  await queue.sendPending();
}

const setItem = AsyncStorage.setItem.getMockImplementation();

beforeEach(async () => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  AsyncStorage.setItem.mockImplementation(setItem);
  await AsyncStorage.clear();
});
afterEach(() => jest.clearAllTimers());

describe('submitting', () => {
  test('a record that the server accepts is saved and leaves nothing stored', async () => {
    const { queue } = await openQueue();

    expect(await queue.submit(buildRecord('first'))).toBe('saved');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('a prompt refusal is thrown and leaves nothing stored', async () => {
    const { queue, sendRecord } = await openQueue();
    sendRecord.mockRejectedValue(createApiError(400));

    await expect(queue.submit(buildRecord('first'))).rejects.toThrow('Refused');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('a stalled request releases the form, and its late refusal fails the record', async () => {
    const { queue, sendRecord, listRecords } = await openQueue();
    let refuse;
    sendRecord.mockReturnValue(new Promise((_resolve, reject) => (refuse = reject)));

    const status = queue.submit(buildRecord('first'));
    await jest.advanceTimersByTimeAsync(4000);
    expect(await status).toBe('pending');
    refuse(createApiError(400));
    await jest.advanceTimersByTimeAsync(0);

    expect(listRecords()).toMatchObject([{ id: 'first', failureMessage: 'Refused' }]);
  });

  test('submitting a pending id again keeps the first body', async () => {
    const { queue, listRecords } = await openQueue();

    await submitOffline(queue, buildRecord('first'), buildRecord('first', { body: { amount: 1 } }));

    expect(listRecords().map(({ body }) => body)).toEqual([{ id: 'first' }]);
  });
});

describe('sending', () => {
  test.each([
    ['no response', new NetworkError()],
    ...[401, 408, 429, 500].map((status) => [`status ${status}`, createApiError(status)]),
  ])('%s keeps the record first in the queue', async (_name, error) => {
    const { queue, sendRecord, listSentIds } = await openQueue();
    await submitOffline(queue, buildRecord('first'), buildRecord('second'));
    sendRecord.mockRejectedValueOnce(error);

    await reconnect(queue);
    await jest.advanceTimersByTimeAsync(1000);

    expect(listSentIds()).toEqual(['first', 'first', 'second']);
  });

  test('a hundred failures drop nothing', async () => {
    const { queue, sendRecord, listIds } = await openQueue();
    sendRecord.mockRejectedValue(new NetworkError());

    await queue.submit(buildRecord('first'));
    await jest.advanceTimersByTimeAsync(100_000);

    expect(sendRecord).toHaveBeenCalledTimes(101);
    expect(listIds()).toEqual(['first']);
  });

  test('a comment waits for its refused announcement, and other records go on', async () => {
    const { queue, sendRecord, listSentIds } = await openQueue();
    const comment = buildRecord('comment', { ids: { announcementId: 'news' } });
    await submitOffline(queue, buildRecord('news'), comment, buildRecord('other'));
    sendRecord.mockRejectedValueOnce(createApiError(400));

    await reconnect(queue);

    expect(listSentIds()).toEqual(['news', 'other']);
  });

  test('an edited record keeps its position before the records that need it', async () => {
    const { queue, sendRecord, listSentIds } = await openQueue();
    const comment = buildRecord('comment', { ids: { announcementId: 'news' } });
    await submitOffline(queue, buildRecord('news'), comment);
    sendRecord.mockRejectedValueOnce(createApiError(400));
    await reconnect(queue);

    await queue.submit(buildRecord('news'));
    await jest.advanceTimersByTimeAsync(0);

    expect(listSentIds()).toEqual(['news', 'news', 'comment']);
  });
});

describe('storage', () => {
  test('records keep their order across a restart', async () => {
    await submitOffline((await openQueue()).queue, buildRecord('z'), buildRecord('a'));

    expect((await openQueue()).listIds()).toEqual(['z', 'a']);
  });

  test("another user's queue is empty", async () => {
    await submitOffline((await openQueue('anna')).queue, buildRecord('first'));

    expect((await openQueue('piotr')).listIds()).toEqual([]);
  });

  test('a row stored as version 1 is sent', async () => {
    await AsyncStorage.setItem(
      'skarbik.queue.anna.old',
      '{"version":1,"record":{"kind":"expense","id":"old","userId":"anna","classId":"c",' +
        '"sequence":1,"ids":{},"body":{"id":"old"},"files":[],"uploadedFileCount":0,' +
        '"summary":{"title":"Paint"}}}',
    );

    expect((await openQueue()).listSentIds()).toEqual(['old']);
  });

  test.each([
    ['damaged', '{"version":1,"rec'],
    ['newer', '{"version":2,"record":{"kind":"expense","sequence":1}}'],
  ])('a %s row stays stored and costs no other record', async (_name, row) => {
    await submitOffline((await openQueue()).queue, buildRecord('first'));
    await AsyncStorage.setItem('skarbik.queue.anna.unreadable', row);

    expect((await openQueue()).listIds()).toEqual(['first']);
    expect(await AsyncStorage.getItem('skarbik.queue.anna.unreadable')).toBe(row);
  });

  test('in a full storage the cache gives way to the record', async () => {
    const { queue } = await openQueue();
    await AsyncStorage.setItem('skarbik.cache.anna', '{}');
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

    await submitOffline(queue, buildRecord('first'));

    expect(await AsyncStorage.getAllKeys()).toEqual(['skarbik.queue.anna.first']);
  });

  test('a record that cannot be stored is reported and not sent', async () => {
    const { queue, listSentIds } = await openQueue();
    AsyncStorage.setItem.mockRejectedValue(new Error('database or disk is full'));

    await expect(queue.submit(buildRecord('first'))).rejects.toBeInstanceOf(StorageError);
    expect(listSentIds()).toEqual([]);
  });
});

describe('files', () => {
  test('the draft refers to the kept copies', async () => {
    const { queue, listRecords } = await openQueue();
    const draft = { values: { attachments: [PHOTO] } };

    await submitOffline(queue, buildRecord('first', { files: [PHOTO], draft }));

    expect(listRecords()[0].draft.values).toEqual({ attachments: [KEPT_PHOTO] });
  });

  test('a failed record keeps its files until it is discarded', async () => {
    const { queue, sendRecord, fileStore, listRecords } = await openQueue();
    await submitOffline(queue, buildRecord('first', { files: [PHOTO] }));
    sendRecord.mockRejectedValue(createApiError(400));
    await reconnect(queue);
    expect(fileStore.deleteFile).not.toHaveBeenCalled();

    await queue.discard(listRecords()[0]);

    expect(fileStore.deleteFile.mock.calls).toEqual([[KEPT_PHOTO]]);
  });
});
