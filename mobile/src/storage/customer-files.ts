import { createRequiredContext } from '../lib/create-required-context';
import type { FileStore } from '../ports/file-store';

export function getCustomerDirectory(userId: string): string {
  return `customers/${userId}`;
}

/**
 * A view of `files` inside one customer's directory. It refuses writes once `isSignedIn` is false,
 * so that work still in flight cannot bring wiped data back.
 */
export function openCustomerFiles(
  files: FileStore,
  userId: string,
  isSignedIn: () => boolean,
): FileStore {
  const resolvePath = (path: string) => `${getCustomerDirectory(userId)}/${path}`;
  return {
    readText: (path) => files.readText(resolvePath(path)),
    readBytes: (path) => files.readBytes(resolvePath(path)),
    deleteFile: (path) => files.deleteFile(resolvePath(path)),
    deleteDirectory: (path) => files.deleteDirectory(resolvePath(path)),
    async writeFile(path, content) {
      if (!isSignedIn()) throw new Error(`Cannot write ${path}: the session has ended`);
      await files.writeFile(resolvePath(path), content);
    },
  };
}

export const [CustomerFilesContext, useCustomerFiles] =
  createRequiredContext<FileStore>('CustomerFilesContext');
