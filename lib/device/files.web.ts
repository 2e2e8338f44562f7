import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from '@/lib/services/device';

export const files: FileService = {
  async shareJsonFile({ text, fileName }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0].file;
    return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
  },

  // Downloads belong to the browser, so the app caches no files on the web.
  async deleteCachedFiles() {},
};
