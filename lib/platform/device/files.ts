import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileService, PickedCopy } from '@/lib/platform/services/device';

import { createExportDirectory, EXPORT_DIRECTORY_NAME } from './export-directory';

// The last two are the cache directories of expo-document-picker and expo-print.
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'DocumentPicker', 'Print'];

async function pickCopies({ multiple }: { multiple: boolean }): Promise<PickedCopy[]> {
  // There is no type filter, because mail and messaging apps often mislabel files.
  const { assets } = await getDocumentAsync({
    multiple,
    // iOS has already copied the file into the app's tmp directory. A second copy in the cache
    // would hide the URI of the first, which could then not be deleted.
    copyToCacheDirectory: Platform.OS !== 'ios',
  });
  return (assets ?? []).map(({ name, uri }) => {
    const copy = new File(uri);
    return {
      name,
      sizeBytes: copy.size,
      readBytes: () => copy.bytes(),
      deleteCopy: () => copy.delete(),
    };
  });
}

export const files: FileService = {
  // The file stays in the cache: on Android the receiving app may read it after the sheet closes.
  async shareFile({ bytes, fileName, mimeType }) {
    const file = new File(createExportDirectory(), fileName);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },

  pickFile: async () => (await pickCopies({ multiple: false }))[0] ?? null,
  pickFiles: () => pickCopies({ multiple: true }),

  async deleteCachedFiles() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
