import { File } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { PdfExporter } from '@/lib/platform/services/device';

import { createExportDirectory } from './export-directory';
import { addPageRule, PDF_PAGE } from './pdf-page';

/** expo-print takes margins from its `margins` option on iOS, and from CSS on Android. */
function buildPrintOptions(html: string): FilePrintOptions {
  const { width, height, margin } = PDF_PAGE;
  if (Platform.OS === 'ios') {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    return { html, width, height, margins };
  }
  // Without `textZoom`, the WebView scales the text by the phone's font size setting.
  return { html: addPageRule(html), width, height, textZoom: 100 };
}

export const pdfExporter: PdfExporter = {
  async sharePdf({ html, fileName }) {
    // Expo Go on Android denies access to the printed file's URI, so its content is passed instead.
    const { base64 } = await printToFileAsync({ ...buildPrintOptions(html), base64: true });
    if (!base64) throw new Error(`printToFileAsync returned no base64 for ${fileName}`);
    const namedFile = new File(createExportDirectory(), fileName);
    namedFile.write(base64, { encoding: 'base64' });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
