import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { renderDraggableScrollView } from '@/components/ui/DraggableScrollView';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Sheet } from '@/components/ui/Sheet';
import type { Conversation } from '@/lib/contract/records';
import { openConversation } from '@/lib/features/chat/chat-store';
import { useConversations } from '@/lib/features/chat/use-conversations';
import { loadNextPage } from '@/lib/platform/query/use-local-pages';

import { DeleteConversationSheet } from './DeleteConversationSheet';
import { HistoryRow } from './HistoryRow';
import { RenameConversationSheet } from './RenameConversationSheet';

export function HistorySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('chat');
  const conversations = useConversations();
  const [renameTarget, setRenameTarget] = useState<Conversation | null>(null);
  const [deleteTarget, setDeleteTarget] = useState<Conversation | null>(null);

  function selectConversation(id: string): void {
    openConversation(id);
    onClose();
  }

  return (
    <Sheet title={t('history.title')} onClose={onClose} isScrollable={false}>
      <FlatList
        contentContainerClassName="gap-2 p-4"
        data={conversations.data}
        windowSize={5}
        onEndReached={() => loadNextPage(conversations)}
        renderScrollComponent={renderDraggableScrollView}
        renderItem={({ item }) => (
          <HistoryRow
            conversation={item}
            onOpen={() => selectConversation(item.id)}
            onRename={() => setRenameTarget(item)}
            onDelete={() => setDeleteTarget(item)}
          />
        )}
        ListEmptyComponent={
          <QueryContent query={conversations}>
            {() => (
              <EmptyState
                icon="chatbubbles-outline"
                title={t('history.emptyTitle')}
                message={t('history.emptyMessage')}
                action={{ label: t('history.emptyAction'), onPress: onClose }}
              />
            )}
          </QueryContent>
        }
      />
      {renameTarget && (
        <RenameConversationSheet
          conversation={renameTarget}
          onClose={() => setRenameTarget(null)}
        />
      )}
      {deleteTarget && (
        <DeleteConversationSheet
          conversation={deleteTarget}
          onClose={() => setDeleteTarget(null)}
        />
      )}
    </Sheet>
  );
}
