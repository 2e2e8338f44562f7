import { getTableName } from 'drizzle-orm';

import type { Unsubscribe } from '@/lib/platform/services/device';
import type { LocalStore } from '@/lib/platform/storage/local-store';
import { conversations } from '@/lib/platform/storage/schema';

import { saveReply, type Exchange, type ReplyContent } from './exchange-repository';
import { findMessage } from './message-repository';
import { useSending } from './sending-store';

const CHECKPOINT_INTERVAL_MS = 500;

/** The reply's final write meets the same storage error and reports it. */
function ignoreStorageError(): void {}

/** Stores the first chunk at once and later text at intervals, in case the app is closed. */
export function startCheckpoints(store: LocalStore, exchange: Exchange): Unsubscribe {
  let storedText = '';

  function saveCheckpoint(): void {
    const text = useSending.getState().streamedText.trimEnd();
    if (text === storedText) return;
    storedText = text;
    const content: ReplyContent = { status: 'streaming', text, truncated: false };
    store.write((database) => saveReply(database, exchange, content)).catch(ignoreStorageError);
  }

  const interval = setInterval(saveCheckpoint, CHECKPOINT_INTERVAL_MS);
  const unsubscribe = useSending.subscribe(() => {
    if (storedText === '') saveCheckpoint();
  });
  return () => {
    clearInterval(interval);
    unsubscribe();
  };
}

/** A conversation can be deleted in mid-reply: from the history, with its profile, or by sync. */
export function watchForDeletion(
  store: LocalStore,
  questionId: string,
  onDeleted: () => void,
): Unsubscribe {
  async function checkQuestion(): Promise<void> {
    const question = await store.read((database) => findMessage(database, questionId));
    if (!question) onDeleted();
  }

  return store.subscribe((changedTables) => {
    if (changedTables.has(getTableName(conversations))) checkQuestion().catch(ignoreStorageError);
  });
}
