import { eq } from 'drizzle-orm';

import {
  deleteConversation,
  renameConversation,
} from '@/lib/features/chat/conversation-repository';
import { deleteBirthProfile } from '@/lib/features/profiles/profile-repository';
import {
  deleteRecords,
  getRecordContent,
  RECORD_TABLES,
  saveRecord,
} from '@/lib/platform/storage/records';
import {
  buildConversation,
  buildMessage,
  buildProfile,
  buildSavedItem,
} from '@/test/support/records';

import { MARKER_FIELDS } from './version-model';

const SIMULATED_KINDS = Object.keys(MARKER_FIELDS);
const RECORD_BUILDERS = {
  profile: buildProfile,
  conversation: buildConversation,
  saved: buildSavedItem,
};
const CLOCK_FIELDS = {
  profile: 'updatedAt',
  conversation: 'updatedAt',
  message: 'createdAt',
  saved: 'savedAt',
};
const MAX_CLOCK_MS = Date.UTC(2100, 0, 1);

export async function listRecords(database) {
  const records = [];
  for (const kind of SIMULATED_KINDS) {
    const table = RECORD_TABLES[kind];
    for (const row of await database.select().from(table).orderBy(table.id)) {
      records.push({ kind, marker: row[MARKER_FIELDS[kind]], content: getRecordContent(row) });
    }
  }
  return records;
}

/** The device's clock is arbitrarily wrong at each write. */
function drawTimestamp(random) {
  return new Date(random.drawInteger(MAX_CLOCK_MS)).toISOString();
}

function saveVersion(
  { database, ownerId, random, model },
  { kind, content, marker: parentMarker },
) {
  const changes = {
    [MARKER_FIELDS[kind]]: model.addVersion(kind, content, parentMarker),
    [CLOCK_FIELDS[kind]]: drawTimestamp(random),
  };
  return saveRecord(database, kind, { ...content, ...changes }, ownerId);
}

function pickRecord({ random, records }, kinds) {
  return random.pickItem(records.filter(({ kind }) => kinds.includes(kind)));
}

function createRecord(context) {
  const kind = context.random.pickWeighted({ profile: 3, conversation: 2, saved: 1 });
  const content = RECORD_BUILDERS[kind]({ id: context.random.createId() });
  if (kind === 'conversation')
    content.profileId = pickRecord(context, ['profile'])?.content.id ?? null;
  return saveVersion(context, { kind, content });
}

function editRecord(context) {
  const record = pickRecord(context, ['profile', 'conversation']);
  if (!record) return createRecord(context);
  if (record.kind === 'profile') return saveVersion(context, record);

  const { database, ownerId, model } = context;
  const { id } = record.content;
  const title = model.addVersion('conversation', record.content, record.marker);
  return renameConversation(database, { id, title }, ownerId);
}

async function addMessage(context) {
  const conversation = pickRecord(context, ['conversation']);
  if (!conversation) return;
  const content = buildMessage({
    id: context.random.createId(),
    conversationId: conversation.content.id,
  });
  await saveVersion(context, { kind: 'message', content });

  // A question updates its conversation, and a reply does not.
  const { database, ownerId, random } = context;
  if (random.drawInteger(2) === 0) return;
  const updatedAt = drawTimestamp(random);
  await saveRecord(database, 'conversation', { ...conversation.content, updatedAt }, ownerId);
}

async function deleteRecord(context) {
  const { database, ownerId, model, records } = context;
  if (records.length === 0) return;
  const { kind, content } = pickRecord(context, SIMULATED_KINDS);
  if (kind === 'profile') await deleteBirthProfile(database, content.id, ownerId);
  else if (kind === 'conversation') await deleteConversation(database, content.id, ownerId);
  else await deleteRecords(database, kind, eq(RECORD_TABLES[kind].id, content.id));

  const remainingIds = (await listRecords(database)).map((record) => record.content.id);
  model.recordDeletion(records.filter((record) => !remainingIds.includes(record.content.id)));
}

const ACTIONS = { createRecord, editRecord, addMessage, deleteRecord };
const ACTION_WEIGHTS = { createRecord: 2, editRecord: 5, addMessage: 3, deleteRecord: 3 };

export function performUserAction(store, { ownerId, random, model }) {
  return store.write(async (database) => {
    const context = { database, ownerId, random, model, records: await listRecords(database) };
    model.observeIds(context.records);
    await ACTIONS[random.pickWeighted(ACTION_WEIGHTS)](context);
  });
}
