import { ApiFailure } from '../../../mobile/src/api/failure';
import { startUploader } from '../../../mobile/src/features/documents/queue/start-uploader';
import { openUploadQueue } from '../../../mobile/src/features/documents/queue/upload-queue';
import { createMemoryServices } from '../../fakes/memory-services';

jest.useFakeTimers();

let files, storedFiles, queue, attempts, failureCodes;
beforeEach(() => {
  jest.clearAllTimers();
  ({ files, storedFiles } = createMemoryServices());
  files.readBytes = async (path) => storedFiles.get(path);
  queue = openUploadQueue(files);
  attempts = [];
  failureCodes = [];
});

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const listAttemptedIds = () => attempts.map(({ upload }) => upload.id);
const listPhotoFiles = () => [...storedFiles.keys()].filter((path) => path.endsWith('.photo'));

async function addPhoto(id, fields = {}) {
  const upload = { id, bookingId: 'booking', type: 'PAN', boxes: [], ...fields };
  await queue.addUpload(upload, Uint8Array.of(1));
  await advanceTime();
}

async function goOnline() {
  const stop = startUploader(queue, {
    sendPhoto: (upload, { signal }) =>
      new Promise((resolve, reject) => {
        attempts.push({ upload, signal, resolve, reject });
        signal.addEventListener('abort', () => reject(new ApiFailure('NO_RESPONSE')));
      }),
    onFailure: (code) => failureCodes.push(code),
  });
  await advanceTime();
  return stop;
}

function failAttempt(code) {
  attempts.at(-1).reject(new ApiFailure(code));
  return advanceTime(30_000);
}

test('after a restart, only the newest photo of a document is sent, with its boxes', async () => {
  const boxes = [{ left: 1, top: 2, right: 30, bottom: 40 }];
  await addPhoto('A');
  await addPhoto('B', { boxes });

  queue = openUploadQueue(files);
  await goOnline();
  attempts[0].resolve();
  await advanceTime();

  expect(attempts).toMatchObject([{ upload: { id: 'B', boxes } }]);
});

test('photos of other types and bookings, added at once, are all kept', async () => {
  await Promise.all([
    addPhoto('A'),
    addPhoto('B', { type: 'PHOTO' }),
    addPhoto('C', { bookingId: 'other' }),
  ]);

  expect(queue.store.getState().uploads.map(({ id }) => id)).toEqual(['A', 'B', 'C']);
});

test('replaced and sent photos are deleted from the phone', async () => {
  await addPhoto('A');
  await addPhoto('B');
  await goOnline();

  attempts[0].resolve();
  await advanceTime();

  expect(listPhotoFiles()).toEqual([]);
});

test('a photo that cannot be saved leaves the earlier one queued', async () => {
  await addPhoto('A');
  jest.spyOn(files, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(addPhoto('B')).rejects.toThrow('ENOSPC');

  await goOnline();
  expect(listAttemptedIds()).toEqual(['A']);
});

test('a newer photo aborts the one that is being sent', async () => {
  await addPhoto('A');
  await goOnline();

  await addPhoto('B');

  expect(attempts.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test.each([
  'NO_RESPONSE',
  'SERVICE_UNAVAILABLE',
  'INTERNAL_ERROR',
  'RATE_LIMITED',
  'UNAUTHENTICATED',
])('after %s the photo is sent again under the same key', async (code) => {
  await addPhoto('A');
  await goOnline();

  await failAttempt(code);

  expect(listAttemptedIds()).toEqual(['A', 'A']);
});

test('repeated failures of one photo are reported once', async () => {
  await addPhoto('A');
  await goOnline();

  await failAttempt('NO_RESPONSE');
  await failAttempt('NO_RESPONSE');

  expect(failureCodes).toEqual(['NO_RESPONSE']);
});

test('a failing photo does not hold up another', async () => {
  await addPhoto('A');
  await addPhoto('B', { type: 'PHOTO' });
  await goOnline();

  await failAttempt('INTERNAL_ERROR');

  expect(listAttemptedIds()).toEqual(['A', 'B']);
});

test('a refused photo is replaced by its refusal, which survives a restart', async () => {
  await addPhoto('A');
  await goOnline();

  await failAttempt('DOCUMENTS_READ_ONLY');
  queue = openUploadQueue(files);
  await goOnline();

  expect(queue.store.getState().uploads).toMatchObject([{ refusalCode: 'DOCUMENTS_READ_ONLY' }]);
  expect(listPhotoFiles()).toEqual([]);
});

test('stopping aborts the transfer and sends nothing more', async () => {
  await addPhoto('A');
  await addPhoto('B', { type: 'PHOTO' });
  const stop = await goOnline();

  stop();
  await advanceTime(60_000);

  expect(attempts.map(({ signal }) => signal.aborted)).toEqual([true]);
});
