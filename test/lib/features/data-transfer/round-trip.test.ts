import fc from 'fast-check';

import { INITIAL_SETTINGS } from '@/lib/platform/settings/settings';
import { useSettings } from '@/lib/platform/settings/settings-store';
import {
  applyDeviceIds,
  buildExportText,
  exportStore,
  importText,
  selectAllContents,
  storeRecords,
} from '@/test/support/data-transfer';
import {
  buildConversation,
  buildMessage,
  buildProfile,
  buildSavedItem,
} from '@/test/support/records';
import { createTestServices } from '@/test/support/test-services';

// SQLite text ends at a NUL character, so no stored record contains one.
const anyText = fc
  .string({ unit: 'binary', minLength: 1, maxLength: 20 })
  .filter((text) => !text.includes('\0'));

function generateRecords(id, text) {
  const generateList = (fields, build) =>
    fc.uniqueArray(fc.record({ id, ...fields }).map(build), {
      minLength: 1,
      maxLength: 3,
      selector: (record) => record.id,
    });
  const pickId = (records) => fc.constantFrom(...records.map((record) => record.id));
  const latitude = fc.integer({ min: -90e7, max: 90e7 }).map((units) => units / 1e7);

  return generateList({ name: text, placeLabel: text, latitude }, buildProfile).chain((profile) =>
    generateList({ title: text, profileId: fc.option(pickId(profile)) }, buildConversation).chain(
      (conversation) =>
        fc.record({
          profile: fc.constant(profile),
          conversation: fc.constant(conversation),
          message: generateList(
            {
              conversationId: pickId(conversation),
              text,
              attachedContext: fc.option(text),
              truncated: fc.boolean(),
            },
            buildMessage,
          ),
          saved: generateList({ title: text, text }, buildSavedItem),
        }),
    ),
  );
}

const anyRecords = generateRecords(fc.uuid(), anyText);
const collidingRecords = generateRecords(
  fc.integer({ min: 1, max: 4 }).map((digit) => `00000000-0000-4000-8000-00000000000${digit}`),
  fc.constantFrom('a', 'b'),
);

beforeEach(() => useSettings.setState(INITIAL_SETTINGS));

test('export, deletion and import restore the same records', async () => {
  const services = createTestServices();
  await fc.assert(
    fc.asyncProperty(anyRecords, async (records) => {
      await services.store.deleteDatabase();
      await storeRecords(services.store, records);
      const text = await exportStore(services.store);

      await services.store.deleteDatabase();
      const changes = await importText(services, text);

      expect(await selectAllContents(services.store)).toMatchObject(
        applyDeviceIds(records, changes),
      );
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('a second import adds nothing, whatever the device held before the first', async () => {
  await fc.assert(
    fc.asyncProperty(collidingRecords, collidingRecords, async (deviceRecords, fileRecords) => {
      const services = createTestServices();
      await storeRecords(services.store, deviceRecords);
      const text = await buildExportText(fileRecords);
      await importText(services, text);
      const expected = await selectAllContents(services.store);

      await importText(services, text);

      expect(await selectAllContents(services.store)).toEqual(expected);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('export and import restore preferences', async () => {
  const profile = buildProfile();
  const preferences = {
    activeProfileId: profile.id,
    theme: 'dark',
    nameStyle: 'sanskrit',
    chartStyle: 'south',
    ayanamsa: 'raman',
    node: 'true',
    horoscopeBasis: 'moon',
    horoscopeSign: 0,
    panchangaPlace: {
      placeLabel: 'Pune',
      latitude: 18.52,
      longitude: 73.86,
      timeZoneId: 'Asia/Kolkata',
    },
    monthReckoning: 'amanta',
    fastingTradition: 'vaishnava',
    observanceGroups: ['shivaratri'],
    remindersOn: true,
    reminderTime: '21:15',
    practicesOn: true,
  };

  const changes = await importText(
    createTestServices(),
    await buildExportText({ profile: [profile] }, preferences),
  );

  expect(useSettings.getState()).toMatchObject(applyDeviceIds(preferences, changes));
});

describe('with more records than one statement holds', () => {
  const conversation = buildConversation();
  const messages = Array.from({ length: 2100 }, (_, index) =>
    buildMessage({ conversationId: conversation.id, text: `Message ${index}` }),
  );
  const fractions = { import: [], export: [] };
  let exportedJson;

  beforeAll(async () => {
    const services = createTestServices();
    const json = JSON.parse(await buildExportText({ conversation: [conversation] }));
    await importText(services, JSON.stringify({ ...json, messages }), {
      onProgress: (fraction) => fractions.import.push(fraction),
    });
    exportedJson = JSON.parse(
      await exportStore(services.store, {
        onProgress: (fraction) => fractions.export.push(fraction),
      }),
    );
  });

  test('no record is lost at a batch boundary', () => {
    const listTexts = (records) => records.map(({ text }) => text);

    expect(listTexts(exportedJson.messages)).toEqual(listTexts(messages));
  });

  test.each(['import', 'export'])('%s progress rises in steps to 1', (operation) => {
    const reported = fractions[operation];

    expect(reported.length).toBeGreaterThan(3);
    expect(reported).toEqual([...reported].sort((left, right) => left - right));
    expect(reported.at(-1)).toBe(1);
  });
});
