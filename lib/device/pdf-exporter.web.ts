import type { PdfExporter } from '@/lib/services/device';

// expo-print ignores `html` on the web and prints the current page instead.
export const pdfExporter: PdfExporter = {
  async sharePdf({ html }) {
    const frame = document.createElement('iframe');
    frame.style.display = 'none';
    frame.srcdoc = html;
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    const frameWindow = frame.contentWindow;
    if (!frameWindow) throw new Error('The print iframe has no contentWindow');
    frameWindow.addEventListener('afterprint', () => frame.remove());
    frameWindow.print();
  },
};
