import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from '@/lib/platform/services/device';

/** Safari reads the object URL only after the user has confirmed the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export const files: FileService = {
  async shareJsonFile({ bytes, fileName }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return {
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      // A browser reads the user's own file and makes no copy.
      deleteCopy() {},
    };
  },

  // Downloads belong to the browser, so the app caches no files on the web.
  async deleteCachedFiles() {},
};
