import {
  CameraType,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { Camera, CapturedPhoto, CaptureResult } from '../ports/camera';
import { deleteCacheDirectory } from './delete-cache-directory';

// Quality 1 spares the picker from compressing a photo that the app encodes again anyway.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function getPhoto({ assets }: ImagePickerResult): CapturedPhoto | undefined {
  const asset = assets?.[0];
  return asset && { uri: asset.uri, isPng: asset.mimeType === 'image/png' };
}

function toCaptureResult(result: ImagePickerResult): CaptureResult {
  const photo = getPhoto(result);
  return photo ? { status: 'captured', photo } : { status: 'cancelled' };
}

export const phoneCamera: Camera = {
  async capturePhoto(source) {
    // The system's photo picker needs no permission.
    if (source === 'gallery') return toCaptureResult(await launchImageLibraryAsync(PICKER_OPTIONS));

    if (!(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
    const cameraType = source === 'frontCamera' ? CameraType.front : CameraType.back;
    return toCaptureResult(await launchCameraAsync({ ...PICKER_OPTIONS, cameraType }));
  },

  async takePendingPhoto() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? getPhoto(result) : undefined;
  },

  deleteTemporaryFiles: () => deleteCacheDirectory('ImagePicker'),
};
