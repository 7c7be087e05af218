import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharing } from './fileSharing';

/** iOS identifies a file's type by its Uniform Type Identifier, and Android by its MIME type. */
const UTI_BY_MIME_TYPE = { 'application/json': 'public.json', 'text/csv': 'public.comma-separated-values-text' };

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export const expoFileSharing: FileSharing = {
  // The file stays in the cache, because the receiving app can read it after the sheet has closed.
  async share({ name, mimeType, text }) {
    const file = new File(getExportDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType] });
  },
  async deleteSharedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
