import { normalizeLabelText, normalizeNumericText } from '@/lib/domain/input/normalize-input';

import { BIRTH_FIELDS, type BirthField, type Cells } from '../types';

const MISSING_VALUE_PATTERN =
  /^(?:[*?-]+|#?n[./]?[ak]\.?|nan|null|none|tbd|unknown|not (?:known|available)|अज्ञात|पता नहीं)$/;

function normalizeNote(text: string): string {
  const lines = text.trim().split(/\r\n?|\n/);
  return lines.map((line) => line.trimEnd()).join('\n');
}

function normalizeCell(field: BirthField, text: string): string {
  if (field === 'note') return normalizeNote(text);
  if (field === 'name' || field === 'place' || field === 'group') return normalizeLabelText(text);
  const value = normalizeNumericText(text);
  return MISSING_VALUE_PATTERN.test(value) ? '' : value;
}

/** Trims free text, lower-cases the other cells, and omits those without a value. */
export function normalizeCells(rawCells: Cells): Cells {
  const cells: Cells = {};
  for (const field of BIRTH_FIELDS) {
    const text = rawCells[field] && normalizeCell(field, rawCells[field]);
    if (text) cells[field] = text;
  }
  return cells;
}
