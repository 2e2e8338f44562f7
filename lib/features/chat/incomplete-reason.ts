import type { Message, SavedItem } from '@/lib/contract/records';

export function getIncompleteReason({ status, truncated }: Message): SavedItem['incompleteReason'] {
  if (status === 'stopped') return 'stopped';
  return truncated ? 'truncated' : null;
}
