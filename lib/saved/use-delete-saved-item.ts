import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useUserId } from '@/lib/account/session-store';
import { useLocalMutation } from '@/lib/query/use-local-mutation';
import { useServices } from '@/lib/services/services-context';
import { showToast } from '@/lib/toast/toast-store';

import { addSavedItem, deleteSavedItem, type SavedItemRow } from './saved-repository';
import { removeCachedSavedItem } from './use-saved-items';

/** Returns a stable function that deletes the item with a given `refId` and offers Undo. */
export function useDeleteSavedItem(): (refId: string) => void {
  const { t } = useTranslation(['saved', 'common']);
  const client = useQueryClient();
  const userId = useUserId();
  const { createId } = useServices();
  const { mutate: deleteItem } = useLocalMutation(deleteSavedItem);
  const { mutate: restoreRows } = useLocalMutation(async (database, rows: SavedItemRow[]) => {
    // The old id has a tombstone that may already be synced, so the restored item gets a new one.
    for (const row of rows) await addSavedItem(database, { ...row, id: createId() }, row.ownerId);
  });

  return useCallback(
    (refId) => {
      function handleDeletion(rows: SavedItemRow[]): void {
        removeCachedSavedItem(client, refId, userId);
        showToast({
          message: t('deleted'),
          action: { label: t('common:actions.undo'), onPress: () => restoreRows(rows) },
        });
      }
      deleteItem(refId, { onSuccess: handleDeletion });
    },
    [client, deleteItem, restoreRows, t, userId],
  );
}
