import { maker } from '@vos/domain/maker';
import { LANGUAGES } from '@vos/domain/values/language';
import { number, object, string, type InferType } from 'yup';
import { createStore, useStore, type StoreApi } from 'zustand';
import { createRequiredContext } from '../lib/create-required-context';
import { ignoreError } from '../lib/ignore-error';
import type { AppServices } from '../ports/services';
import { readJsonFile } from './json-file';

const FILE_PATH = 'device.json';

const deviceStateSchema = object({
  language: string().oneOf(LANGUAGES).required(),
  /** The server's clock minus the phone's. */
  clockOffsetMs: number().default(0),
  helpline: string().default(maker.helpline),
  minimumAppVersion: string().default('0.0.0'),
});

/** What the phone remembers whoever is signed in. */
export type DeviceState = InferType<typeof deviceStateSchema>;
export type DeviceStore = StoreApi<DeviceState>;

export async function loadDeviceStore({
  files,
  device,
}: Pick<AppServices, 'files' | 'device'>): Promise<DeviceStore> {
  const saved = await readJsonFile(files, FILE_PATH, deviceStateSchema);
  const store = createStore(
    () => saved ?? deviceStateSchema.cast({ language: device.getLanguage() }),
  );
  store.subscribe(
    (state) => void files.writeFile(FILE_PATH, JSON.stringify(state)).catch(ignoreError),
  );
  return store;
}

export const [DeviceStoreContext, useDeviceStore] =
  createRequiredContext<DeviceStore>('DeviceStoreContext');

export function useDeviceState<Key extends keyof DeviceState>(key: Key): DeviceState[Key] {
  return useStore(useDeviceStore(), (state) => state[key]);
}
