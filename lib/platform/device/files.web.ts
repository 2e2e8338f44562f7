import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from '@/lib/platform/services/device';

import { downloadBlob } from './download-blob';

export const files: FileService = {
  async shareJsonFile({ bytes, fileName }) {
    downloadBlob(new Blob([bytes], { type: 'application/json' }), fileName);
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
