import { getDocumentAsync } from 'expo-document-picker';

import type { FileService, PickedCopy } from '@/lib/platform/services/device';

import { downloadBlob } from './download-blob';

async function pickCopies({ multiple }: { multiple: boolean }): Promise<PickedCopy[]> {
  const { assets } = await getDocumentAsync({ base64: false, multiple });
  return (assets ?? [])
    .flatMap((asset) => asset.file ?? [])
    .map((file) => ({
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      // A browser reads the user's own file and makes no copy.
      deleteCopy() {},
    }));
}

export const files: FileService = {
  async shareFile({ bytes, fileName, mimeType }) {
    downloadBlob(new Blob([bytes], { type: mimeType }), fileName);
  },

  pickFile: async () => (await pickCopies({ multiple: false }))[0] ?? null,
  pickFiles: () => pickCopies({ multiple: true }),

  // Downloads belong to the browser, so the app caches no files on the web.
  async deleteCachedFiles() {},
};
