import type { FileSharing } from '@/services/fileSharing/fileSharing';

/** Downloads the file in place of the share sheet. */
export const browserFileSharing: FileSharing = {
  async share({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  deleteSharedFiles: async () => undefined,
};
