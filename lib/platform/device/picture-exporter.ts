import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { PictureExporter } from '@/lib/platform/services/device';

import { createExportDirectory } from './export-directory';

export const pictureExporter: PictureExporter = {
  async sharePicture({ view, fileName }) {
    // The `tmpfile` result is written to directories that `deleteCachedFiles` does not clear.
    const base64 = await captureRef(view, { format: 'png', result: 'base64' });
    // On Android a receiving app can read its URI later, so a new picture must not overwrite it.
    const directory = new Directory(createExportDirectory(), randomUUID());
    directory.create();
    const file = new File(directory, fileName);
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
