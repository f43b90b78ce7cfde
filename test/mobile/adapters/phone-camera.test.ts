import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { phoneCamera } from '../../../mobile/src/adapters/phone-camera';

jest.mock('expo-image-picker/src/ExponentImagePicker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
const picker = jest.requireMock('expo-image-picker/src/ExponentImagePicker');

const uri = 'file:///cache/ImagePicker/photo';
const buildResult = (mimeType) => ({ canceled: false, assets: [{ uri, mimeType }] });

afterEach(() => jest.useRealTimers());

test('a refused permission is reported as denied', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await phoneCamera.capturePhoto('backCamera')).toEqual({ status: 'denied' });
});

test('the gallery works without the camera permission', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  picker.launchImageLibraryAsync.mockResolvedValue(buildResult('image/png'));

  expect((await phoneCamera.capturePhoto('gallery')).photo).toEqual({ uri, isPng: true });
});

test('closing the camera is reported as cancelled', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await phoneCamera.capturePhoto('frontCamera')).toEqual({ status: 'cancelled' });
});

test.each([
  [buildResult('image/jpeg'), { uri, isPng: false }],
  [{ code: 'ERR_FAILED', message: 'Failed' }, undefined],
  [null, undefined],
])('the pending result %j gives the photo %j', async (result, expected) => {
  picker.getPendingResultAsync.mockResolvedValue(result);

  expect(await phoneCamera.takePendingPhoto()).toEqual(expected);
});

test("deleting temporary files removes the picker's cache directory", async () => {
  const directory = new Directory(Paths.cache, 'ImagePicker');
  directory.create();
  expect(directory.exists).toBe(true);

  await phoneCamera.deleteTemporaryFiles();

  expect(directory.exists).toBe(false);
});

test("a photo is withheld during the picker's closing animation only on iOS", async () => {
  jest.useFakeTimers();
  const onResult = jest.fn();
  picker.launchImageLibraryAsync.mockResolvedValue(buildResult('image/jpeg'));

  phoneCamera.capturePhoto('gallery').then(onResult);
  await jest.advanceTimersByTimeAsync(500);

  expect(onResult).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});

test('a storage permission refused before Android 10 is reported as denied', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await phoneCamera.capturePhoto('backCamera')).toEqual({ status: 'denied' });
});
