import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Text } from '@/components/ui/Text';
import { createEditDraft } from '@/lib/features/journal/entry-draft';
import { getEntryHeading, type JournalEntry } from '@/lib/features/journal/journal-entry';

import { useRemovalConfirmation } from './use-removal-confirmation';

interface Props {
  entry: JournalEntry;
  onClose: () => void;
}

export function DeleteEntrySheet({ entry, onClose }: Props): ReactElement {
  const getConfirmation = useRemovalConfirmation(createEditDraft(entry), onClose);
  return (
    <ConfirmSheet {...getConfirmation('delete')} onCancel={onClose}>
      <Text variant="label">{getEntryHeading(entry)}</Text>
    </ConfirmSheet>
  );
}
