/** Cells that a spreadsheet can turn into a formula, a number, a truth value or a date. */
export const CONVERTIBLE_CELL_PATTERN =
  /^(?:\P{L}|(?:true|false)$|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\W*\d)/iu;

/** Removes the leading apostrophe, or the `="…"` wrapper, that made a cell text. */
export function unescapeCell(cell: string): string {
  const text = cell.trim();
  if (text.startsWith("'") && CONVERTIBLE_CELL_PATTERN.test(text.slice(1))) return text.slice(1);
  return text.replace(/^="(.*)"$/, '$1');
}
