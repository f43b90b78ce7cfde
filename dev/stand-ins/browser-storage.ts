import type { FileStore } from '@vos/mobile/src/ports/file-store';
import type { SecureStore } from '@vos/mobile/src/ports/secure-store';
import { del, delMany, get, keys, set } from 'idb-keyval';

export const browserSecureStore: SecureStore = {
  readSecret: async (key) => localStorage.getItem(key) ?? undefined,
  writeSecret: async (key, value) => localStorage.setItem(key, value),
  deleteSecret: async (key) => localStorage.removeItem(key),
};

export const browserFileStore: FileStore = {
  readText: (path) => get(path),
  readBytes: (path) => get(path),
  writeFile: (path, content) => set(path, content),
  deleteFile: (path) => del(path),
  async deleteDirectory(path) {
    await delMany((await keys<string>()).filter((key) => key.startsWith(`${path}/`)));
  },
};
