import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { blockSecondTap } from '@/components/ui/double-tap';
import { parseDraft } from '@/lib/features/journal/draft-schema';
import { discardDraft, useHasStoredDraft } from '@/lib/features/journal/draft-store';
import type { EntryDraft } from '@/lib/features/journal/entry-draft';
import { useDraft } from '@/lib/features/journal/use-draft';
import { useSaveEntry } from '@/lib/features/journal/use-save-entry';
import { useBirthProfile } from '@/lib/features/profiles/use-birth-profiles';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { describeStorageError } from '@/lib/platform/storage/database-damage';
import { showToast } from '@/lib/platform/toast/toast-store';

import { EntryInputs } from './EntryInputs';
import { useRemovalConfirmation, type Removal } from './use-removal-confirmation';

export interface EntryEditorProps {
  /** A stored draft with the same key takes its place. */
  initialDraft: EntryDraft;
  onClose: () => void;
}

/** Closing needs no confirmation, because the draft stays stored until it is saved or discarded. */
export function EntryEditor({ initialDraft, onClose }: EntryEditorProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const [draft, updateDraft] = useDraft(initialDraft);
  const hasStoredDraft = useHasStoredDraft(draft);
  const profileId = draft.kind === 'lifeEvent' ? draft.profileId : null;
  const profile = useBirthProfile(profileId ?? undefined).data ?? null;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [removal, setRemoval] = useState<Removal | null>(null);
  const getConfirmation = useRemovalConfirmation(draft, onClose);
  const saving = useSaveEntry(draft.original);

  function finishSaving(): void {
    discardDraft(draft);
    onClose();
    showToast({ message: t('journal:editor.saved') });
  }

  function submitDraft(): void {
    setIsSubmitted(true);
    const { fields } = parseDraft(draft, profile, locale);
    // `mutate` would drop its callback if a change of route closed the sheet first.
    if (fields) saving.mutateAsync(fields).then(finishSaving, () => undefined);
  }

  function showRemoval(newRemoval: Removal | null): void {
    blockSecondTap();
    setRemoval(newRemoval);
  }

  // Both branches render ConfirmSheet, so that the modal stays mounted between them.
  if (removal) {
    return <ConfirmSheet {...getConfirmation(removal)} onCancel={() => showRemoval(null)} />;
  }
  return (
    <ConfirmSheet
      title={
        profile
          ? t('journal:editor.eventTitle', { name: profile.name })
          : t(`journal:kinds.${draft.kind}`)
      }
      confirmLabel={t('actions.save')}
      cancelLabel={t(hasStoredDraft ? 'journal:editor.finishLater' : 'actions.cancel')}
      isBusy={saving.isPending}
      error={
        saving.isError
          ? describeStorageError(saving.error, t('errors.saveFailed'), locale)
          : undefined
      }
      onConfirm={submitDraft}
      onCancel={onClose}
    >
      <EntryInputs
        draft={draft}
        errors={isSubmitted ? parseDraft(draft, profile, locale).errors : {}}
        onChange={updateDraft}
      />
      {/* The minimum height keeps the sheet still when the first keystroke adds a button. */}
      <View className="-m-2 min-h-target flex-row flex-wrap justify-between">
        {draft.original && (
          <Button
            variant="plain"
            icon="trash-outline"
            label={t('journal:delete.action')}
            onPress={() => showRemoval('delete')}
          />
        )}
        {hasStoredDraft && (
          <Button
            variant="plain"
            label={t('journal:discard.action')}
            onPress={() => showRemoval('discard')}
          />
        )}
      </View>
    </ConfirmSheet>
  );
}
