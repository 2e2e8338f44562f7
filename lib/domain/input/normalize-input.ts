const DEVANAGARI_ZERO = 0x0966;

/** Lower-case text with ASCII digits and minus signs, single spaces and no direction marks. */
export function normalizeNumericText(text: string): string {
  return text
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** One trimmed line without control characters. Text with nothing visible becomes empty. */
export function normalizeLabelText(text: string): string {
  // macOS and iOS decompose accents in file names, and in text that is copied from them.
  const line = text
    .normalize('NFC')
    .replace(/[\s\u0000-\u001f\u007f]+/g, ' ')
    .trim();
  // Zero-width joiners stay in visible text, where Devanagari and emoji need them.
  return /^[ \u200b-\u200f\u2060]*$/.test(line) ? '' : line;
}

/** Null unless `text` consists of digits only. */
export function parseWholeNumber(text: string): number | null {
  const digits = normalizeNumericText(text);
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
