import { i18n } from './i18n';

/** For example "a, b and c". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[], conjunction: 'and' | 'or' = 'and'): string {
  if (items.length < 2) return items.join('');
  return i18n.t(`list.${conjunction}`, {
    start: items.slice(0, -1).join(i18n.t('list.separator')),
    last: items[items.length - 1],
  });
}
