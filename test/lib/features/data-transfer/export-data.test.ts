import { parseExportFile } from '@/lib/features/data-transfer/parse-export';
import {
  buildExportText,
  createPickedFile,
  exportStore,
  storeRecords,
} from '@/test/support/data-transfer';
import { locale } from '@/test/support/locale';
import { createMemoryStore } from '@/test/support/memory-store';
import { buildConversation, buildMessage, buildProfile } from '@/test/support/records';

test('records are exported without their owner or sync state', async () => {
  const store = createMemoryStore();
  const profile = buildProfile();
  await storeRecords(store, { profile: [profile] }, 'user-1');

  expect(JSON.parse(await exportStore(store, { userId: 'user-1' })).profiles).toEqual([profile]);
});

test('the chat counter is not exported', async () => {
  const text = await buildExportText({}, { aiDailyCount: 7, aiCountDate: '2027-01-01' });

  expect(text).not.toMatch(/aiDailyCount|aiCountDate/);
});

test('neither another account’s profile nor a reference to it is exported', async () => {
  const store = createMemoryStore();
  const hiddenProfile = buildProfile();
  await storeRecords(store, { profile: [hiddenProfile] }, 'user-2');
  await storeRecords(store, { conversation: [buildConversation({ profileId: hiddenProfile.id })] });

  const text = await exportStore(store, {
    userId: 'user-1',
    settings: { activeProfileId: hiddenProfile.id },
  });

  expect(JSON.parse(text).conversations).toHaveLength(1);
  expect(text).not.toContain(hiddenProfile.id);
});

test('a reply that is still streaming is not exported', async () => {
  const conversation = buildConversation();
  const reply = buildMessage({ conversationId: conversation.id, status: 'streaming' });

  const text = await buildExportText({ conversation: [conversation], message: [reply] });

  expect(JSON.parse(text).messages).toEqual([]);
});

test('a message whose conversation has not been pulled yet is not exported', async () => {
  expect(JSON.parse(await buildExportText({ message: [buildMessage()] })).messages).toEqual([]);
});

test('a synced profile whose time fields disagree leaves the export importable', async () => {
  const profile = buildProfile({ timeCertainty: 'exact', birthTime: null });
  const text = await buildExportText({ profile: [profile] });

  const { records } = await parseExportFile(createPickedFile(text), locale);

  expect(records.profile).toEqual([{ ...profile, timeCertainty: 'unknown' }]);
});
