import { phoneDevice } from '@vos/mobile/src/adapters/phone-device';
import { phoneLocator } from '@vos/mobile/src/adapters/phone-locator';
import { phoneNetwork } from '@vos/mobile/src/adapters/phone-network';
import { startApp } from '@vos/mobile/src/shell/start-app';
import { createFakePaymentProvider } from '../payments/fake-payment-provider';
import { browserCalendar } from '../stand-ins/browser-calendar';
import { browserCamera, browserImageEditor } from '../stand-ins/browser-camera';
import { browserFileSharer } from '../stand-ins/browser-file-sharer';
import { browserLauncher } from '../stand-ins/browser-launcher';
import { BrowserMap } from '../stand-ins/browser-map';
import { browserPush } from '../stand-ins/browser-push';
import { browserFileStore, browserSecureStore } from '../stand-ins/browser-storage';

startApp({
  apiUrl: `${location.origin}/api`,
  device: phoneDevice,
  network: phoneNetwork,
  locator: phoneLocator,
  secureStore: browserSecureStore,
  files: browserFileStore,
  launcher: browserLauncher,
  push: browserPush,
  camera: browserCamera,
  imageEditor: browserImageEditor,
  calendar: browserCalendar,
  fileSharer: browserFileSharer,
  MapView: BrowserMap,
  paymentProvider: createFakePaymentProvider(`${location.origin}/payments`),
});
