import type { ComponentProps } from 'react';

import type { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { discardDraft } from '@/lib/features/journal/draft-store';
import type { EntryDraft } from '@/lib/features/journal/entry-draft';
import { useLocalMutation } from '@/lib/platform/query/use-local-mutation';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { describeStorageError } from '@/lib/platform/storage/database-damage';
import { deleteWithDependents } from '@/lib/platform/storage/dependent-records';

/** `discard` removes a draft. `delete` also removes the entry that the draft edits. */
export type Removal = 'discard' | 'delete';

type ConfirmationProps = Omit<ComponentProps<typeof ConfirmSheet>, 'onCancel'>;

/** Returns a function that gives the props of the ConfirmSheet for a removal. */
export function useRemovalConfirmation(
  draft: EntryDraft,
  onRemoved: () => void,
): (removal: Removal) => ConfirmationProps {
  const locale = useLocale();
  const { t } = locale;
  const deletion = useLocalMutation(deleteWithDependents);

  function removeDraft(): void {
    discardDraft(draft);
    onRemoved();
  }

  function removeEntry(): void {
    const { kind, original } = draft;
    if (original) deletion.mutate({ kind, id: original.id }, { onSuccess: removeDraft });
  }

  return (removal) => ({
    isDestructive: true,
    title: t(`journal:${removal}.title`),
    message: t(`journal:${removal}.message`),
    confirmLabel: t(`journal:${removal}.action`),
    isBusy: deletion.isPending,
    error: deletion.isError
      ? describeStorageError(deletion.error, t('errors.saveFailed'), locale)
      : undefined,
    onConfirm: removal === 'delete' ? removeEntry : removeDraft,
  });
}
