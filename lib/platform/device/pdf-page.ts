import { PALETTES } from '@/lib/platform/theme/tokens';

/** A4, in points. */
export const PDF_PAGE = { width: 595, height: 842, margin: 40 };

const PAGE_RULE = `@page {
  size: A4;
  margin: ${PDF_PAGE.margin}pt;
  @bottom-right {
    content: counter(page) ' / ' counter(pages);
    font: 10px sans-serif;
    color: ${PALETTES.light.muted};
  }
}`;

/** Adds the CSS rule that gives browsers and Android's WebView the page size, margins and numbers. */
export function addPageRule(html: string): string {
  return html.replace('</head>', `<style>${PAGE_RULE}</style></head>`);
}
