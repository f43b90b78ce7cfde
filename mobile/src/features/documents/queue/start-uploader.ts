import { errors, type ErrorCode } from '@vos/domain/errors';
import { SECOND_MS } from '@vos/domain/values/duration';
import { ApiFailure, getFailureCode, type FailureCode } from '../../../api/failure';
import type { ByteTransfer } from '../../../api/send-bytes';
import { isWaiting, type Upload, type UploadQueue } from './upload-queue';

const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

interface UploaderOptions {
  sendPhoto: (upload: Upload, transfer: ByteTransfer) => Promise<void>;
  /** Called for a refusal, and for the first failure of a photo that will be retried. */
  onFailure: (code: FailureCode) => void;
}

/** True when the server would refuse the same photo again. */
function isRefusal(code: FailureCode): code is ErrorCode {
  if (code === 'NO_RESPONSE' || code === 'UNAUTHENTICATED' || code === 'RATE_LIMITED') return false;
  return errors[code].status < 500;
}

/** Sends the waiting photos one at a time, since they share one slow link. Returns a function that stops. */
export function startUploader(queue: UploadQueue, { sendPhoto, onFailure }: UploaderOptions) {
  const { store } = queue;
  const failureCounts = new Map<string, number>();
  const getFailureCount = ({ id }: Upload) => failureCounts.get(id) ?? 0;
  let attempt: { id: string; controller: AbortController } | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function sendUpload(upload: Upload, signal: AbortSignal): Promise<void> {
    const { id } = upload;
    const onProgress = (fraction: number) => store.setState({ transfer: { id, fraction } });
    try {
      onProgress(0);
      const bytes = await queue.readPhoto(id);
      if (!bytes) throw new ApiFailure('IMAGE_EMPTY');
      await sendPhoto(upload, { bytes, signal, onProgress });
      await queue.removeUpload(id);
    } catch (error) {
      const code = getFailureCode(error);
      if (!isRefusal(code)) throw error;
      await queue.markRefused(id, code);
      onFailure(code);
    }
  }

  function scheduleRetry(upload: Upload, error: unknown): void {
    const failureCount = getFailureCount(upload) + 1;
    failureCounts.set(upload.id, failureCount);
    if (failureCount === 1) onFailure(getFailureCode(error));

    const delayMs = Math.min(SECOND_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    retryTimer = setTimeout(() => {
      retryTimer = undefined;
      updateAttempt();
    }, delayMs);
  }

  async function runAttempt(upload: Upload): Promise<void> {
    const controller = new AbortController();
    attempt = { id: upload.id, controller };
    try {
      await sendUpload(upload, controller.signal);
    } catch (error) {
      if (!controller.signal.aborted) scheduleRetry(upload, error);
    }
    attempt = undefined;
    if (!isStopped) store.setState({ transfer: undefined });
  }

  /** Runs after each change of the store: aborts a replaced photo, or starts on the next one. */
  function updateAttempt(): void {
    const waiting = store.getState().uploads.filter(isWaiting);
    if (!waiting.some(({ id }) => id === attempt?.id)) attempt?.controller.abort();

    // A photo that keeps failing does not hold up the others.
    const [next] = waiting.sort((a, b) => getFailureCount(a) - getFailureCount(b));
    if (next && !attempt && !retryTimer) void runAttempt(next);
  }

  const unsubscribe = store.subscribe(updateAttempt);
  updateAttempt();

  return () => {
    isStopped = true;
    unsubscribe();
    clearTimeout(retryTimer);
    attempt?.controller.abort();
    store.setState({ transfer: undefined });
  };
}
