import { phoneCamera } from '@vos/mobile/src/adapters/phone-camera';
import { phoneImageEditor } from '@vos/mobile/src/adapters/phone-image-editor';
import type { Camera } from '@vos/mobile/src/ports/camera';
import type { ImageEditor } from '@vos/mobile/src/ports/image-editor';

// Expo's picker and manipulator run in a browser. Their results are `blob:` URLs, not files.

export const browserCamera: Camera = {
  /** `localStorage['camera-permission'] = 'denied'` stands for a refused permission. */
  async capturePhoto(source) {
    const isDenied = source !== 'gallery' && localStorage.getItem('camera-permission') === 'denied';
    return isDenied ? { status: 'denied' } : phoneCamera.capturePhoto(source);
  },

  /** A data URL in `localStorage['pending-photo']` stands for the result that Android kept. */
  async takePendingPhoto() {
    const uri = localStorage.getItem('pending-photo');
    localStorage.removeItem('pending-photo');
    return uri ? { uri, isPng: false } : undefined;
  },

  deleteTemporaryFiles: () => Promise.resolve(),
};

export const browserImageEditor: ImageEditor = {
  ...phoneImageEditor,
  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  deleteTemporaryFiles: () => Promise.resolve(),
};
