import { readFileSync } from 'node:fs';

import { sql } from 'drizzle-orm';

import { loadProfileChart } from '@/lib/features/chart/chart-repository';
import { DEFAULT_CALCULATION_OPTIONS } from '@/lib/domain/astrology/calculation-options';
import { isDatabaseDamage } from '@/lib/platform/storage/database-damage';
import { saveRecord } from '@/lib/platform/storage/records';
import { profiles } from '@/lib/platform/storage/schema';
import { createDamagedStore, createMemoryStore } from '@/test/support/memory-store';
import { buildProfile } from '@/test/support/records';

const selectProfiles = (database) => database.select().from(profiles);

// Each case overwrites four bytes at an offset of the SQLite file format.
test.each([
  ['magic string', 0, 0x58],
  ['page size', 16, 0x58],
  ['schema format', 44, 0x58],
  ['user version, too high', 60, 0x58],
  ['user version, negative', 60, 0xff],
  ['user version, zero', 60, 0],
  ['first page type', 100, 0x58],
])('a damaged header is recognised: %s', async (_field, offset, byte) => {
  const fileBytes = readFileSync('test/fixtures/formats/database-v1.sqlite');
  const store = createMemoryStore(fileBytes.fill(byte, offset, offset + 4));

  expect(await store.open().catch(isDatabaseDamage)).toBe(true);
});

test.each(['archiveDatabase', 'deleteDatabase'])(
  '%s replaces a database that cannot be opened',
  async (methodName) => {
    const store = createMemoryStore(Buffer.alloc(4096, 'X'));

    await store[methodName]();

    expect(await store.read(selectProfiles)).toEqual([]);
  },
);

test('a read of a damaged page marks the store as damaged', async () => {
  const store = await createDamagedStore('profiles');

  expect(await store.read(selectProfiles).catch(isDatabaseDamage)).toBe(true);
  expect(store.isDamagedStore.getState()).toBe(true);
});

describe('a store with one profile', () => {
  const profile = buildProfile();
  let store;

  const runSql = (statement) => store.write((database) => database.run(sql.raw(statement)));
  const loadChart = () => loadProfileChart(store, profile, DEFAULT_CALCULATION_OPTIONS);

  beforeEach(() => {
    store = createMemoryStore();
    return store.write((database) => saveRecord(database, 'profile', profile, null));
  });

  test('reports a JSON column that cannot be parsed as damage', async () => {
    await runSql(`UPDATE profiles SET history = '["'`);

    expect(await store.read(selectProfiles).catch(isDatabaseDamage)).toBe(true);
  });

  test('does not report a failed constraint as damage', async () => {
    expect(await runSql('UPDATE profiles SET name = NULL').catch(isDatabaseDamage)).toBe(false);
  });

  test.each([
    `UPDATE charts SET result = '{"chartW'`,
    `UPDATE charts SET result = '{}'`,
    `UPDATE charts SET result = replace(result, '"sign":2', '"sign":3')`,
    `UPDATE dashas SET periods = '[]'`,
    'DELETE FROM dashas',
  ])('recomputes the cached chart after %s', async (statement) => {
    const expectedChart = await loadChart();
    await runSql(statement);

    expect(await loadChart()).toEqual(expectedChart);
    expect(store.isDamagedStore.getState()).toBe(false);
  });
});
