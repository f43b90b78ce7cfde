import {
  CameraType,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { Camera, CapturedPhoto, CaptureResult } from '../ports/camera';
import { deleteCacheDirectory } from './delete-cache-directory';

// Quality 1 spares the picker from compressing a photo that the app encodes again anyway.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

const IOS_DISMISSAL_DURATION_MS = 700;

function getPhoto({ assets }: ImagePickerResult): CapturedPhoto | undefined {
  const asset = assets?.[0];
  return asset && { uri: asset.uri, isPng: asset.mimeType === 'image/png' };
}

/**
 * On iOS the picker reports its result before its closing animation, and nothing reports the end.
 * UIKit ignores a dismissal of the `Modal` below it meanwhile, which would then block every touch.
 */
async function waitForDismissal(): Promise<void> {
  if (Platform.OS === 'ios')
    await new Promise<void>((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
}

async function readCaptureResult(picking: Promise<ImagePickerResult>): Promise<CaptureResult> {
  const photo = getPhoto(await picking);
  await waitForDismissal();
  return photo ? { status: 'captured', photo } : { status: 'cancelled' };
}

/** Before Android 10, the camera also asks for the storage permission, and rejects without it. */
function handleCameraError(error: Error & { code?: string }): CaptureResult {
  if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return { status: 'denied' };
  throw error;
}

export const phoneCamera: Camera = {
  async capturePhoto(source) {
    // The system's photo picker needs no permission.
    if (source === 'gallery') return readCaptureResult(launchImageLibraryAsync(PICKER_OPTIONS));

    if (!(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
    const cameraType = source === 'frontCamera' ? CameraType.front : CameraType.back;
    const picking = launchCameraAsync({ ...PICKER_OPTIONS, cameraType });
    return readCaptureResult(picking).catch(handleCameraError);
  },

  async takePendingPhoto() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? getPhoto(result) : undefined;
  },

  deleteTemporaryFiles: () => deleteCacheDirectory('ImagePicker'),
};
