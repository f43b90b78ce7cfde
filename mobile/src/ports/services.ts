import type { ComponentType } from 'react';
import { createRequiredContext } from '../lib/create-required-context';
import type { Calendar } from './calendar';
import type { Camera } from './camera';
import type { Device } from './device';
import type { FileSharer } from './file-sharer';
import type { FileStore } from './file-store';
import type { ImageEditor } from './image-editor';
import type { Launcher } from './launcher';
import type { Locator } from './locator';
import type { MapViewProps } from './map';
import type { Network } from './network';
import type { PaymentProvider } from './payment-provider';
import type { Push } from './push';
import type { SecureStore } from './secure-store';
import type { UncaughtErrors } from './uncaught-errors';

/** What an entry point hands to `startApp`. */
export interface AppServices {
  apiUrl: string;
  device: Device;
  secureStore: SecureStore;
  files: FileStore;
  network: Network;
  launcher: Launcher;
  push: Push;
  locator: Locator;
  camera: Camera;
  imageEditor: ImageEditor;
  calendar: Calendar;
  fileSharer: FileSharer;
  uncaughtErrors?: UncaughtErrors;
  MapView?: ComponentType<MapViewProps>;
  paymentProvider?: PaymentProvider;
}

export const [ServicesContext, useServices] = createRequiredContext<AppServices>('ServicesContext');
