import { formatFileName } from '@/lib/platform/i18n/format-file-name';
import type { Locale } from '@/lib/platform/i18n/locale';

import { html, type SafeHtml, trustMarkup } from './html';
import { buildStylesheet } from './stylesheet';

export interface ReportDocument {
  html: string;
  fileName: string;
}

/** A self-contained HTML document, with no scripts or remote resources, and its file name. */
export function buildDocument(title: string, body: SafeHtml, locale: Locale): ReportDocument {
  const document = html`<!doctype html>
    <html lang="${locale.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${trustMarkup(`<style>${buildStylesheet(locale.script)}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return { html: document.markup, fileName: formatFileName(title, 'pdf') };
}
