import { useQueryClient } from '@tanstack/react-query';

import { useLocalMutation } from '@/lib/platform/query/use-local-mutation';
import { useServices } from '@/lib/platform/services/services-context';
import { useUserId } from '@/lib/platform/session/session-store';
import { getLocale } from '@/lib/platform/settings/use-locale';
import { showToast, useToast, type Toast } from '@/lib/platform/toast/toast-store';

import { insertIntoPages, removeFromPages } from './saved-pages';
import { deleteSavedItem, restoreSavedItems, type SavedItemRow } from './saved-repository';
import { editDisplayedItems } from './use-saved-items';

const deletedRowsByToast = new WeakMap<Toast, SavedItemRow[]>();

/** A new toast replaces the visible one, so its Undo also covers the rows of that toast. */
function showUndoToast(newRows: SavedItemRow[], onUndo: (rows: SavedItemRow[]) => void): void {
  const visibleToast = useToast.getState().toast;
  const earlierRows = (visibleToast && deletedRowsByToast.get(visibleToast)) ?? [];
  const rows = [...earlierRows, ...newRows];
  const toast = {
    message: getLocale().t('saved:deleted', {
      count: new Set(rows.map(({ refId }) => refId)).size,
    }),
    action: { label: getLocale().t('actions.undo'), onPress: () => onUndo(rows) },
  };
  deletedRowsByToast.set(toast, rows);
  showToast(toast);
}

/** `useLocalMutation` has already shown the failure. */
function ignoreError(): void {}

/** Returns a function that deletes the item with a given `refId` and offers Undo. */
export function useDeleteSavedItem(): (refId: string) => void {
  const client = useQueryClient();
  const userId = useUserId();
  const { createId } = useServices();
  // `mutate` would drop the callbacks of every call but the latest.
  const { mutateAsync: deleteRows } = useLocalMutation(deleteSavedItem);
  const { mutateAsync: insertRows } = useLocalMutation(restoreSavedItems);

  async function restoreRows(rows: SavedItemRow[]): Promise<void> {
    // The old id has a tombstone that may already be synced, so each item gets a new one.
    const items = rows.map((row) => ({ ...row, id: createId() }));
    await insertRows(items);
    editDisplayedItems(client, { items, edit: insertIntoPages, userId });
  }

  async function deleteItem(refId: string): Promise<void> {
    const items = await deleteRows(refId);
    if (items.length === 0) return;
    editDisplayedItems(client, { items, edit: removeFromPages, userId });
    showUndoToast(items, (rows) => restoreRows(rows).catch(ignoreError));
  }

  return (refId) => void deleteItem(refId).catch(ignoreError);
}
