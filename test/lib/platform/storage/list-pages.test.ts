import { selectConversations } from '@/lib/features/chat/conversation-repository';
import { selectProfiles } from '@/lib/features/profiles/profile-pages';
import { LIST_PAGE_SIZE } from '@/lib/platform/storage/page-size';
import { insertRecords } from '@/lib/platform/storage/records';
import { createMemoryStore } from '@/test/support/memory-store';
import { buildConversation, buildProfile } from '@/test/support/records';

const getSortedIds = (records) => records.map(({ id }) => id).sort();

test.each([
  ['profile', buildProfile, selectProfiles],
  ['conversation', buildConversation, selectConversations],
])(
  'each %s with the same timestamp is on exactly one page',
  async (kind, buildRecord, selectPage) => {
    const records = Array.from({ length: LIST_PAGE_SIZE + 10 }, () => buildRecord());

    const pages = await createMemoryStore().write(async (database) => {
      await insertRecords(database, kind, records, null);
      const firstPage = await selectPage(database, null);
      return [firstPage, await selectPage(database, null, firstPage.at(-1))];
    });

    expect(pages.map((page) => page.length)).toEqual([LIST_PAGE_SIZE, 10]);
    expect(getSortedIds(pages.flat())).toEqual(getSortedIds(records));
  },
);
