export { phoneCamera as browserCamera } from '@vos/mobile/src/adapters/phone-camera';
export { phoneImageEditor as browserImageEditor } from '@vos/mobile/src/adapters/phone-image-editor';
