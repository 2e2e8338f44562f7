import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { blockSecondTap } from '@/components/ui/double-tap';
import type { SavedItem } from '@/lib/contract/records';
import { addSavedItem, isItemSaved } from '@/lib/features/saved/saved-repository';
import { useDeleteSavedItem } from '@/lib/features/saved/use-delete-saved-item';
import { useLocalMutation } from '@/lib/platform/query/use-local-mutation';
import { useLocalQuery } from '@/lib/platform/query/use-local-query';
import { useServices } from '@/lib/platform/services/services-context';
import { savedItems } from '@/lib/platform/storage/schema';

/** Adds an item to Saved, or removes it when it is already there. */
export function SaveToggle({ item }: { item: Omit<SavedItem, 'id' | 'savedAt'> }): ReactElement {
  const { t } = useTranslation(['saved', 'common']);
  const { createId } = useServices();
  const { data: isSaved } = useLocalQuery({
    key: ['is-saved', item.refId],
    tables: [savedItems],
    read: (database, userId) => isItemSaved(database, item.refId, userId),
    placeholderData: false,
  });
  const addition = useLocalMutation(addSavedItem);
  const deleteItem = useDeleteSavedItem();

  function toggleItem(): void {
    blockSecondTap();
    if (isSaved) deleteItem(item.refId);
    else addition.mutate({ ...item, id: createId(), savedAt: new Date().toISOString() });
  }

  return (
    <Button
      variant="plain"
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={isSaved ? t('saved') : t('common:actions.save')}
      aria-label={t(isSaved ? 'unsaveItem' : 'saveItem', { title: item.title })}
      onPress={toggleItem}
    />
  );
}
