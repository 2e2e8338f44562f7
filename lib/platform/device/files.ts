import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileService, PickedCopy } from '@/lib/platform/services/device';

import { createExportDirectory, EXPORT_DIRECTORY_NAME } from './export-directory';

// `Print` is the cache directory of expo-print.
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print'];

async function pickCopies({ multiple }: { multiple: boolean }): Promise<PickedCopy[]> {
  // There is no type filter, because mail and messaging apps often mislabel files.
  const { assets } = await getDocumentAsync({
    multiple,
    // On iOS a cached copy would hide the URI of the copy in tmp, which could then not be deleted.
    // On Android it would lie outside the cache that Expo Go lets a project read.
    copyToCacheDirectory: false,
  });
  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    return {
      name,
      sizeBytes: file.size,
      readBytes: () => file.bytes(),
      deleteCopy() {
        // On Android `uri` is the content URI of the user's original.
        if (Platform.OS === 'ios') file.delete();
      },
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
