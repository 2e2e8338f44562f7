import { i18n } from './i18n';

/** "start – end", or a single value when the two read the same. */
export function formatTextRange(start: string, end: string): string {
  return start === end ? start : i18n.t('chart:range', { start, end });
}
