import { DOCUMENT_TYPES } from '@vos/domain/documents/requirements';
import { object, string, type InferType } from 'yup';
import type { CapturedPhoto, CaptureResult, PhotoSource } from '../../../ports/camera';
import type { FileStore } from '../../../ports/file-store';
import type { AppServices } from '../../../ports/services';
import { readJsonFile } from '../../../storage/json-file';

const TARGET_PATH = 'capture.json';

const targetSchema = object({
  bookingId: string().required(),
  type: string().oneOf(DOCUMENT_TYPES).required(),
});

/** The document that a photo is for. */
export type CaptureTarget = InferType<typeof targetSchema>;

export type Capture = { target: CaptureTarget; photo: CapturedPhoto };

type PhotoServices = Pick<AppServices, 'camera' | 'imageEditor'>;

/** Saves `target` while the camera is open, because Android may kill the app to free its memory. */
export async function captureDocument(
  { camera }: PhotoServices,
  customerFiles: FileStore,
  target: CaptureTarget,
  source: PhotoSource,
): Promise<CaptureResult> {
  await customerFiles.writeFile(TARGET_PATH, JSON.stringify(target));
  try {
    return await camera.capturePhoto(source);
  } finally {
    await customerFiles.deleteFile(TARGET_PATH);
  }
}

export async function deleteTemporaryPhotos({ camera, imageEditor }: PhotoServices): Promise<void> {
  await Promise.allSettled([camera.deleteTemporaryFiles(), imageEditor.deleteTemporaryFiles()]);
}

/** Returns this customer's interrupted capture. Without one, deletes what a killed app left behind. */
export async function recoverCapture(
  services: PhotoServices,
  customerFiles: FileStore,
): Promise<Capture | undefined> {
  const target = await readJsonFile(customerFiles, TARGET_PATH, targetSchema);
  const photo = await services.camera.takePendingPhoto();
  await customerFiles.deleteFile(TARGET_PATH);
  if (target && photo) return { target, photo };

  await deleteTemporaryPhotos(services);
  return undefined;
}
