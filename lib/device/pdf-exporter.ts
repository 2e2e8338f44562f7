import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PdfExporter } from '@/lib/services/device';

import { createExportDirectory } from './export-directory';

const A4_POINTS = { width: 595, height: 842 };

export const pdfExporter: PdfExporter = {
  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS });
    const namedFile = new File(createExportDirectory(), fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
