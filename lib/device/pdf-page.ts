/** A4, in points. */
export const PDF_PAGE = { width: 595, height: 842, margin: 40 };

/** Adds the CSS rule from which browsers and Android's WebView take the page size and margins. */
export function addPageRule(html: string): string {
  const pageRule = `@page { size: A4; margin: ${PDF_PAGE.margin}pt; }`;
  return html.replace('</head>', `<style>${pageRule}</style></head>`);
}
