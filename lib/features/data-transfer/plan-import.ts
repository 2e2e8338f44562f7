import { MAX_LABEL_LENGTH, type SavedItem } from '@/lib/contract/records';
import type { RecordKind } from '@/lib/contract/sync';
import { replacePathIds } from '@/lib/platform/storage/path-ids';
import type { RecordContent } from '@/lib/platform/storage/records';

import {
  createMessageKeyGetter,
  getConversationKey,
  getProfileKey,
  getSavedItemKey,
} from './content-keys';
import type { RecordLists } from './export-format';

export interface DeviceSnapshot {
  visibleRecords: RecordLists;
  /** The ids of all records on the device, hidden accounts included. */
  usedIds: ReadonlySet<string>;
}

export interface ImportPlan {
  /** The records to insert, with their final ids and references. */
  additions: RecordLists;
  /** Additions whose id belongs to a visible record with different content. */
  copyCount: number;
  /** Records that the device already has. */
  skippedCount: number;
  /** Maps the id of each profile in the file to its id on the device. */
  profileIds: ReadonlyMap<string, string>;
}

interface ListMatch<Content> {
  additions: Content[];
  copyCount: number;
  deviceIds: Map<string, string>;
}

type KeyGetters = { [Kind in RecordKind]: (record: RecordContent[Kind]) => string };

function createKeyGetters(records: RecordLists): KeyGetters {
  return {
    profile: getProfileKey,
    conversation: getConversationKey,
    message: createMessageKeyGetter(records.conversation),
    saved: getSavedItemKey,
  };
}

function matchList<Kind extends RecordKind>(
  kind: Kind,
  fileRecords: RecordLists,
  { visibleRecords, usedIds }: DeviceSnapshot,
  createId: () => string,
): ListMatch<RecordContent[Kind]> {
  const getFileKey = createKeyGetters(fileRecords)[kind];
  const getDeviceKey = createKeyGetters(visibleRecords)[kind];
  const keysById = new Map(visibleRecords[kind].map((record) => [record.id, getDeviceKey(record)]));
  const idsByKey = new Map(Array.from(keysById, ([id, key]) => [key, id]));

  const match: ListMatch<RecordContent[Kind]> = {
    additions: [],
    copyCount: 0,
    deviceIds: new Map(),
  };
  for (const record of fileRecords[kind]) {
    const key = getFileKey(record);
    let deviceId = keysById.get(record.id) === key ? record.id : idsByKey.get(key);
    if (deviceId === undefined) {
      deviceId = usedIds.has(record.id) ? createId() : record.id;
      match.additions.push({ ...record, id: deviceId });
      if (keysById.has(record.id)) match.copyCount += 1;
    }
    match.deviceIds.set(record.id, deviceId);
  }
  return match;
}

/** Saved lists one item for each `refId`, so a second version needs a distinct one. */
function buildCopyRefId({ id, refId }: SavedItem): string {
  const suffix = `${refId.includes('?') ? '&' : '?'}copy=${id}`;
  return refId.slice(0, MAX_LABEL_LENGTH - suffix.length) + suffix;
}

/** Decides what an import adds. It never updates or deletes a record on the device. */
export function planImport(
  fileRecords: RecordLists,
  device: DeviceSnapshot,
  createId: () => string,
): ImportPlan {
  const profiles = matchList('profile', fileRecords, device, createId);
  const conversations = matchList('conversation', fileRecords, device, createId);
  const messages = matchList('message', fileRecords, device, createId);
  const savedItems = matchList('saved', fileRecords, device, createId);
  const matches = [profiles, conversations, messages, savedItems];
  const chatIds = new Map([...conversations.deviceIds, ...messages.deviceIds]);
  const usedRefIds = new Set(device.visibleRecords.saved.map(({ refId }) => refId));

  return {
    additions: {
      profile: profiles.additions,
      conversation: conversations.additions.map(({ profileId, ...fields }) => ({
        ...fields,
        profileId: (profileId && profiles.deviceIds.get(profileId)) ?? null,
      })),
      message: messages.additions.map(({ conversationId, ...fields }) => ({
        ...fields,
        // parseExportFile guarantees that the file contains every message's conversation.
        conversationId: conversations.deviceIds.get(conversationId)!,
      })),
      saved: savedItems.additions
        .map((item) => ({ ...item, refId: replacePathIds(item.refId, chatIds) }))
        .map((item) =>
          usedRefIds.has(item.refId) ? { ...item, refId: buildCopyRefId(item) } : item,
        ),
    },
    copyCount: matches.reduce((sum, { copyCount }) => sum + copyCount, 0),
    skippedCount: matches.reduce(
      (sum, { deviceIds, additions }) => sum + deviceIds.size - additions.length,
      0,
    ),
    profileIds: profiles.deviceIds,
  };
}
