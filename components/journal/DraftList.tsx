import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useJournalDrafts } from '@/lib/features/journal/draft-store';
import type { EntryDraft } from '@/lib/features/journal/entry-draft';
import { getEntryHeading } from '@/lib/features/journal/journal-entry';

/** Keeps a draft reachable when its question is no longer on screen, as with yesterday's reading. */
export function DraftList({
  onOpen,
}: {
  onOpen: (draft: EntryDraft) => void;
}): ReactElement | null {
  const { t } = useTranslation('journal');
  const drafts = Object.entries(useJournalDrafts((state) => state.drafts));
  if (drafts.length === 0) return null;
  return (
    <RowGroup title={t('drafts.title')}>
      {drafts.map(([key, draft]) => (
        <ListRow
          key={key}
          icon="create-outline"
          label={getEntryHeading(draft).trim() || t('drafts.untitled')}
          description={t(`drafts.${draft.original ? 'changes' : draft.kind}`)}
          onPress={() => onOpen(draft)}
        />
      ))}
    </RowGroup>
  );
}
