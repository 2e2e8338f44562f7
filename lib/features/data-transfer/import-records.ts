import type { Message } from '@/lib/contract/records';
import type { RecordKind } from '@/lib/contract/sync';
import type { Database } from '@/lib/platform/storage/local-store';
import {
  insertRecords,
  RECORD_KINDS,
  RECORD_TABLES,
  type RecordContent,
} from '@/lib/platform/storage/records';
import { conversations } from '@/lib/platform/storage/schema';

import type { RecordLists } from './export-format';
import type { DeviceSnapshot } from './plan-import';
import { createProgressCounter, type ProgressListener } from './progress';
import { readVisibleRecords } from './read-records';

const INSERT_BATCH_SIZE = 500;

export async function readDeviceSnapshot(
  database: Database,
  userId: string | null,
  onProgress: ProgressListener,
): Promise<DeviceSnapshot> {
  const usedIds = new Set<string>();
  for (const table of Object.values(RECORD_TABLES)) {
    for (const { id } of await database.select({ id: table.id }).from(table)) usedIds.add(id);
  }
  return { visibleRecords: await readVisibleRecords(database, userId, onProgress), usedIds };
}

/** A message has the same owner as its conversation, which must already be stored. */
async function groupMessagesByOwner(
  database: Database,
  messages: Message[],
): Promise<Map<string | null, Message[]>> {
  const rows = await database
    .select({ id: conversations.id, ownerId: conversations.ownerId })
    .from(conversations);
  const ownerIds = new Map(rows.map(({ id, ownerId }) => [id, ownerId]));
  const groups = new Map<string | null, Message[]>();
  for (const message of messages) {
    const ownerId = ownerIds.get(message.conversationId) ?? null;
    const group = groups.get(ownerId) ?? [];
    group.push(message);
    groups.set(ownerId, group);
  }
  return groups;
}

/** Inserts `additions` as guest records, except messages that join an account's conversation. */
export async function insertAdditions(
  database: Database,
  additions: RecordLists,
  onProgress: ProgressListener,
): Promise<void> {
  const totalCount = RECORD_KINDS.reduce((sum, kind) => sum + additions[kind].length, 0);
  const countRecords = createProgressCounter(totalCount, onProgress);

  async function insertInBatches<Kind extends RecordKind>(
    kind: Kind,
    contents: RecordContent[Kind][],
    ownerId: string | null,
  ): Promise<void> {
    for (let startIndex = 0; startIndex < contents.length; startIndex += INSERT_BATCH_SIZE) {
      const batch = contents.slice(startIndex, startIndex + INSERT_BATCH_SIZE);
      await insertRecords(database, kind, batch, ownerId);
      countRecords(batch.length);
    }
  }

  await insertInBatches('profile', additions.profile, null);
  await insertInBatches('conversation', additions.conversation, null);
  for (const [ownerId, messages] of await groupMessagesByOwner(database, additions.message)) {
    await insertInBatches('message', messages, ownerId);
  }
  await insertInBatches('saved', additions.saved, null);
}
