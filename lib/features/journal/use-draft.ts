import isEqual from 'fast-deep-equal';
import { useState } from 'react';

import { discardDraft, findStoredDraft, storeDraft } from './draft-store';
import { isDraftBlank, type EntryDraft } from './entry-draft';

/** An editor's state. It resumes the stored draft, if there is one, and stores every change. */
export function useDraft(initialDraft: EntryDraft): [EntryDraft, (draft: EntryDraft) => void] {
  const [resumedDraft] = useState(() => findStoredDraft(initialDraft));
  const [draft, setDraft] = useState(resumedDraft ?? initialDraft);

  function updateDraft(newDraft: EntryDraft): void {
    setDraft(newDraft);
    // Not for a resumed draft, because `initialDraft` can then be that unsaved draft itself.
    const isUnchanged = !resumedDraft && isEqual(newDraft, initialDraft);
    if (isUnchanged || isDraftBlank(newDraft)) discardDraft(newDraft);
    else storeDraft(newDraft);
  }

  return [draft, updateDraft];
}
