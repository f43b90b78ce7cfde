import {
  captureDocument,
  recoverCapture,
} from '../../../mobile/src/features/documents/capture/capture-document';
import { createMemoryServices } from '../../fakes/memory-services';

const target = { bookingId: 'booking', type: 'PAN' };
const photo = { uri: 'file:///photo.jpg', isPng: false };

/** Opens a camera that never returns, as when Android kills the app. */
async function interruptCapture(files) {
  const camera = { takePendingPhoto: async () => photo, deleteTemporaryFiles: jest.fn() };
  const services = { camera, imageEditor: { deleteTemporaryFiles: jest.fn() } };
  await new Promise((onOpen) => {
    camera.capturePhoto = () => new Promise(() => onOpen());
    captureDocument(services, files, target, 'backCamera');
  });
  return services;
}

test('an interrupted capture is recovered once', async () => {
  const files = createMemoryServices().files;
  const services = await interruptCapture(files);

  expect(await recoverCapture(services, files)).toEqual({ target, photo });
  expect(await recoverCapture(services, files)).toBeUndefined();
});

test("another customer's interrupted capture is deleted instead", async () => {
  const services = await interruptCapture(createMemoryServices().files);

  expect(await recoverCapture(services, createMemoryServices().files)).toBeUndefined();
  expect(services.camera.deleteTemporaryFiles).toHaveBeenCalled();
});
