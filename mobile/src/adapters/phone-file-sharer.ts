import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharer } from '../ports/file-sharer';

const DIRECTORY_NAME = 'shared';

export const phoneFileSharer: FileSharer = {
  async shareFile({ name, mediaType, content }) {
    const file = new File(Paths.cache, DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: mediaType });
  },

  async deleteSharedFiles() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
