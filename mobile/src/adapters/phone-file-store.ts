import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../ports/file-store';

/** Resolved on each use, because iOS may move the document directory when the app is updated. */
function getFile(path: string): File {
  return new File(Paths.document, path);
}

// Writes and deletes are synchronous inside, so two calls never interleave.
export const phoneFileStore: FileStore = {
  async readText(path) {
    const file = getFile(path);
    return file.exists ? file.text() : undefined;
  },

  async readBytes(path) {
    const file = getFile(path);
    return file.exists ? file.bytes() : undefined;
  },

  async writeFile(path, content) {
    const temporaryFile = getFile(`${path}.tmp`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(content);
    temporaryFile.moveSync(getFile(path), { overwrite: true });
  },

  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
};
