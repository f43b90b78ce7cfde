import { DOCUMENT_TYPES } from '@vos/domain/documents/requirements';
import { errors, type ErrorCode } from '@vos/domain/errors';
import { array, number, object, string, type InferType } from 'yup';
import { createStore } from 'zustand';
import { ignoreError } from '../../../lib/ignore-error';
import type { FileStore } from '../../../ports/file-store';
import { readJsonFile } from '../../../storage/json-file';

const DIRECTORY = 'uploads';
const INDEX_PATH = `${DIRECTORY}/queue.json`;

const edge = number().required();
const uploadSchema = object({
  /** Also the idempotency key of every attempt. */
  id: string().required(),
  bookingId: string().required(),
  type: string().oneOf(DOCUMENT_TYPES).required(),
  boxes: array(object({ left: edge, top: edge, right: edge, bottom: edge })).required(),
  /** Set once the photo can never be accepted. The entry then only carries this message. */
  refusalCode: string().oneOf(Object.keys(errors) as ErrorCode[]),
});

export type Upload = InferType<typeof uploadSchema>;

export interface UploadQueueState {
  uploads: Upload[];
  /** The upload that is being sent. */
  transfer: { id: string; fraction: number } | undefined;
}

export type UploadQueue = ReturnType<typeof openUploadQueue>;

export function isWaiting(upload: Upload): boolean {
  return upload.refusalCode === undefined;
}

export function isForDocument({ bookingId, type }: Pick<Upload, 'bookingId' | 'type'>) {
  return (upload: Upload) => upload.bookingId === bookingId && upload.type === type;
}

function getPhotoPath(id: string): string {
  return `${DIRECTORY}/${id}.photo`;
}

/** One customer's unsent photos. A change is in `files` before it is in `store`. */
export function openUploadQueue(files: FileStore) {
  const store = createStore<UploadQueueState>(() => ({ uploads: [], transfer: undefined }));

  async function loadUploads(): Promise<void> {
    const uploads = await readJsonFile(files, INDEX_PATH, array(uploadSchema));
    if (uploads?.length) store.setState({ uploads });
    // A crash between writing a photo and writing the index leaves a photo that nothing lists.
    else await files.deleteDirectory(DIRECTORY);
  }

  async function saveUploads(uploads: Upload[]): Promise<void> {
    const waitingIds = uploads.filter(isWaiting).map(({ id }) => id);
    const endedUploads = store.getState().uploads.filter(({ id }) => !waitingIds.includes(id));
    await files.writeFile(INDEX_PATH, JSON.stringify(uploads));
    await Promise.allSettled(endedUploads.map(({ id }) => files.deleteFile(getPhotoPath(id))));
    store.setState({ uploads });
  }

  let lastChange = loadUploads().catch(ignoreError);

  /** Changes run one at a time, so that none is computed from a stale list. */
  function changeUploads(getNext: (uploads: Upload[]) => Upload[] | Promise<Upload[]>) {
    const change = lastChange.then(() => getNext(store.getState().uploads)).then(saveUploads);
    lastChange = change.catch(ignoreError);
    return change;
  }

  return {
    store,

    readPhoto: (id: string) => files.readBytes(getPhotoPath(id)),

    /** Replaces any earlier upload of the same booking and type. */
    addUpload: (upload: Upload, photo: Uint8Array<ArrayBuffer>) =>
      changeUploads(async (uploads) => {
        await files.writeFile(getPhotoPath(upload.id), photo);
        const isReplaced = isForDocument(upload);
        return [...uploads.filter((other) => !isReplaced(other)), upload];
      }),

    removeUpload: (id: string) =>
      changeUploads((uploads) => uploads.filter((upload) => upload.id !== id)),

    markRefused: (id: string, refusalCode: ErrorCode) =>
      changeUploads((uploads) =>
        uploads.map((upload) => (upload.id === id ? { ...upload, refusalCode } : upload)),
      ),
  };
}
