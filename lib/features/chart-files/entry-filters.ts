import type { PreviewEntry } from './preview-import';

export const ENTRY_FILTERS = ['all', 'new', 'flagged', 'duplicate', 'problem'] as const;
export type EntryFilter = (typeof ENTRY_FILTERS)[number];

function isFlagged({ status, result }: PreviewEntry): boolean {
  return status === 'new' && (result.contradictsZone || result.warnings.length > 0);
}

export function filterEntries(entries: PreviewEntry[], filter: EntryFilter): PreviewEntry[] {
  if (filter === 'all') return entries;
  return entries.filter(filter === 'flagged' ? isFlagged : ({ status }) => status === filter);
}
