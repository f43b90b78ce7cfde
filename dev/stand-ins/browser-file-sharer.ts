import type { FileSharer } from '@vos/mobile/src/ports/file-sharer';

export const browserFileSharer: FileSharer = {
  async shareFile({ name, mediaType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mediaType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  deleteSharedFiles: () => Promise.resolve(),
};
