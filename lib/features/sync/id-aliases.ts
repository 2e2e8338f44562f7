import { and, eq, inArray, sql } from 'drizzle-orm';

import type { RecordKind } from '@/lib/contract/sync';
import { listPathIds, replacePathIds } from '@/lib/platform/storage/path-ids';
import type { RecordContent } from '@/lib/platform/storage/records';
import { idAliases } from '@/lib/platform/storage/schema';

import type { AccountScope } from './sync-context';

interface RecordEnvelope {
  id: string;
  content: RecordContent[RecordKind] | null;
}

export type IdMap = ReadonlyMap<string, string>;

function listMentionedIds({ id, content }: RecordEnvelope): string[] {
  if (!content) return [id];
  if ('profileId' in content && content.profileId) return [id, content.profileId];
  if ('conversationId' in content) return [id, content.conversationId];
  if ('refId' in content) return [id, ...listPathIds(content.refId)];
  return [id];
}

/** Replaces the record's own id and the ids that it refers to. */
export function replaceIds<Item extends RecordEnvelope>(record: Item, newIds: IdMap): Item {
  const mapId = (id: string): string => newIds.get(id) ?? id;
  const id = mapId(record.id);
  const original: RecordEnvelope['content'] = record.content;
  if (!original) return { ...record, id };

  const content = { ...original, id };
  if ('profileId' in content && content.profileId) content.profileId = mapId(content.profileId);
  if ('conversationId' in content) content.conversationId = mapId(content.conversationId);
  if ('refId' in content) content.refId = replacePathIds(content.refId, newIds);
  return { ...record, id, content };
}

async function selectAliases(
  { database, ownerId }: AccountScope,
  source: 'localId' | 'remoteId',
  ids: string[],
): Promise<IdMap> {
  const target = source === 'localId' ? 'remoteId' : 'localId';
  const rows = await database
    .select()
    .from(idAliases)
    .where(and(inArray(idAliases[source], [...new Set(ids)]), eq(idAliases.ownerId, ownerId)));
  return new Map(rows.map((row) => [row[source], row[target]]));
}

export async function convertToLocalIds<Item extends RecordEnvelope>(
  scope: AccountScope,
  records: Item[],
): Promise<Item[]> {
  const localIds = await selectAliases(scope, 'remoteId', records.flatMap(listMentionedIds));
  return records.map((record) => replaceIds(record, localIds));
}

export async function convertToRemoteIds<Item extends RecordEnvelope>(
  scope: AccountScope,
  records: Item[],
): Promise<Item[]> {
  const remoteIds = await selectAliases(scope, 'localId', records.flatMap(listMentionedIds));
  return records.map((record) => replaceIds(record, remoteIds));
}

/**
 * Returns a new local id for each of `occupiedIds`. The occupied id gets a new remote id in
 * exchange, so a guest record that holds it can be uploaded without overwriting the account's.
 */
export async function createAliases(scope: AccountScope, occupiedIds: string[]): Promise<IdMap> {
  const { database, ownerId, createId } = scope;
  const newIds = new Map(occupiedIds.map((id) => [id, createId()]));
  if (newIds.size === 0) return newIds;

  const remoteIds = await selectAliases(scope, 'localId', occupiedIds);
  const rows = [...newIds].flatMap(([occupiedId, newId]) => [
    { ownerId, remoteId: remoteIds.get(occupiedId) ?? occupiedId, localId: newId },
    { ownerId, remoteId: newId, localId: occupiedId },
  ]);
  await database
    .insert(idAliases)
    .values(rows)
    .onConflictDoUpdate({
      target: [idAliases.remoteId, idAliases.ownerId],
      set: { localId: sql`excluded.local_id` },
    });
  return newIds;
}
