import type { PictureExporter } from '@/lib/platform/services/device';

import { downloadBlob } from './download-blob';

/** Pixels for each point, as on most phones. */
const PIXEL_RATIO = 3;

// On the web react-native-view-shot uses html2canvas, which embeds no web fonts in SVG text.
export const pictureExporter: PictureExporter = {
  async sharePicture({ view, fileName }) {
    const { domToBlob } = await import('modern-screenshot');
    // In react-native-web, the ref of a View is its DOM element.
    const element = view as unknown as HTMLElement;
    downloadBlob(await domToBlob(element, { scale: PIXEL_RATIO }), fileName);
  },
};
