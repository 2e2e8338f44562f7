import type { ReactElement } from 'react';

import type { LifeEvent } from '@/lib/contract/records';
import { createEditDraft, createEventDraft } from '@/lib/features/journal/entry-draft';

import { EntrySheet } from './EntrySheet';

interface Props {
  profileId: string;
  /** The event to edit or delete. Without it, the sheet adds one. */
  event?: LifeEvent;
  /** The `YYYY-MM-DD` date with which a new event starts. */
  initialDate?: string;
  onClose: () => void;
}

export function LifeEventSheet({ profileId, event, initialDate, onClose }: Props): ReactElement {
  const initialDraft = event
    ? createEditDraft({ ...event, kind: 'lifeEvent' })
    : createEventDraft(profileId, initialDate);
  return <EntrySheet initialDraft={initialDraft} onClose={onClose} />;
}
