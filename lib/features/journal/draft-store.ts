import * as v from 'valibot';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { replaceIdsInValue } from '@/lib/contract/id-map';
import { registerPersonalState } from '@/lib/platform/session/personal-state';
import { createPersistOptions } from '@/lib/platform/storage/persist-options';
import {
  defineField,
  getInitialValues,
  type FieldValues,
} from '@/lib/platform/storage/persisted-fields';

import { entryDraft, getDraftKey, indexDrafts, type EntryDraft } from './entry-draft';

const DRAFT_FIELDS = {
  /** By `getDraftKey`. */
  drafts: defineField(v.record(v.string(), entryDraft), {}),
};

export const useJournalDrafts = create<FieldValues<typeof DRAFT_FIELDS>>()(
  persist(
    () => getInitialValues(DRAFT_FIELDS),
    createPersistOptions('taravali.journal-drafts', DRAFT_FIELDS),
  ),
);

registerPersonalState('journal-drafts', {
  store: useJournalDrafts,
  fields: DRAFT_FIELDS,
  adoptGuestValues: (guest) =>
    useJournalDrafts.setState(({ drafts }) => ({
      drafts: indexDrafts([...Object.values(drafts), ...Object.values(guest.drafts)]),
    })),
  replaceIds: ({ drafts }, newIds) => ({
    drafts: indexDrafts(replaceIdsInValue(Object.values(drafts), newIds)),
  }),
});

/** The stored draft that has the same key as `draft`. */
export function findStoredDraft(draft: EntryDraft): EntryDraft | undefined {
  return useJournalDrafts.getState().drafts[getDraftKey(draft)];
}

export function useHasStoredDraft(draft: EntryDraft): boolean {
  return useJournalDrafts(({ drafts }) => getDraftKey(draft) in drafts);
}

export function storeDraft(draft: EntryDraft): void {
  useJournalDrafts.setState(({ drafts }) => ({
    drafts: { ...drafts, [getDraftKey(draft)]: draft },
  }));
}

function discardDrafts(shouldDiscard: (draft: EntryDraft) => boolean): void {
  useJournalDrafts.setState(({ drafts }) => ({
    drafts: Object.fromEntries(Object.entries(drafts).filter(([, draft]) => !shouldDiscard(draft))),
  }));
}

export function discardDraft(draft: EntryDraft): void {
  discardDrafts((storedDraft) => getDraftKey(storedDraft) === getDraftKey(draft));
}

/** Call it after deleting a profile: its drafts of life events go with the saved ones. */
export function discardEventDrafts(profileId: string): void {
  discardDrafts((draft) => draft.kind === 'lifeEvent' && draft.profileId === profileId);
}
