import type { PdfExporter } from '@/lib/platform/services/device';

import { addPageRule } from './pdf-page';

function loadHiddenFrame(html: string): Promise<HTMLIFrameElement> {
  const frame = document.createElement('iframe');
  // A frame with `display: none` has no layout, and some browsers print it blank.
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.addEventListener('load', () => resolve(frame));
    document.body.append(frame);
  });
}

// expo-print ignores `html` on the web and prints the current page instead.
export const pdfExporter: PdfExporter = {
  async sharePdf({ html, fileName }) {
    const frame = await loadHiddenFrame(addPageRule(html));
    const frameWindow = frame.contentWindow;
    if (!frameWindow) throw new Error('The print iframe has no contentWindow');

    // The print dialog derives its suggested file name from the top document's title.
    const appTitle = document.title;
    document.title = fileName.replace(/\.pdf$/, '');
    frameWindow.addEventListener('afterprint', () => {
      document.title = appTitle;
      frame.remove();
    });
    frameWindow.print();
  },
};
