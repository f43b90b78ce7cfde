import { randomUUID } from 'node:crypto';

/** The services that `loadRuntime` needs. Loading a second runtime on them stands for a restart. */
export function createMemoryServices() {
  const storedFiles = new Map();
  const secrets = new Map();
  return {
    storedFiles,
    apiUrl: 'http://127.0.0.1',
    device: { appVersion: '1.2.3', getLanguage: () => 'en', generateUuid: randomUUID },
    files: {
      readText: async (path) => storedFiles.get(path),
      writeFile: async (path, content) => void storedFiles.set(path, content),
      deleteFile: async (path) => void storedFiles.delete(path),
      async deleteDirectory(directory) {
        for (const path of storedFiles.keys())
          if (path.startsWith(`${directory}/`)) storedFiles.delete(path);
      },
    },
    secureStore: {
      readSecret: async (key) => secrets.get(key),
      writeSecret: async (key, value) => void secrets.set(key, value),
      deleteSecret: async (key) => void secrets.delete(key),
    },
    network: {
      subscribeToState(listener) {
        listener(true);
        return () => undefined;
      },
    },
    fileSharer: { deleteSharedFiles: jest.fn() },
    push: { dismissNotifications: jest.fn() },
  };
}
