import { useTranslation } from 'react-i18next';

import { useLocalMutation } from '@/lib/query/use-local-mutation';
import { useServices } from '@/lib/services/services-context';
import { showToast } from '@/lib/toast/toast-store';

import { addSavedItem, deleteSavedItem, type SavedItemRow } from './saved-repository';

/** Returns a function that deletes the item with a given `refId` and offers Undo. */
export function useDeleteSavedItem(): (refId: string) => void {
  const { t } = useTranslation(['saved', 'common']);
  const { createId } = useServices();
  const deletion = useLocalMutation(deleteSavedItem);
  const restoration = useLocalMutation(async (database, rows: SavedItemRow[]) => {
    // The old id has a tombstone that may already be synced, so the restored item gets a new one.
    for (const row of rows) await addSavedItem(database, { ...row, id: createId() }, row.ownerId);
  });

  function offerUndo(rows: SavedItemRow[]): void {
    showToast({
      message: t('deleted'),
      action: { label: t('common:actions.undo'), onPress: () => restoration.mutate(rows) },
    });
  }

  return (refId) => deletion.mutate(refId, { onSuccess: offerUndo });
}
