import { readFileSync } from 'node:fs';

import { createDatabase } from '@/server/db/database';
import { runMigrations } from '@/server/db/run-migrations';
import { storeGazetteer } from '@/server/places/gazetteer/store-gazetteer';
import { isGazetteerCurrent } from '@/server/places/place-store';
import { searchGazetteer } from '@/server/places/search-gazetteer';
import { createTemporaryDatabase } from '@/test/support/test-database';

const ENTRY = {
  label: 'Delhi Cantonment, India',
  latitude: 28.6,
  longitude: 77.13,
  timeZoneId: 'Asia/Kolkata',
  countryCode: 'IN',
  regionWords: ['india'],
  names: [{ name: 'delhi cantonment', weight: 6 }],
};

describe('the gazetteer of a version 1 database', () => {
  let database;
  let db;

  beforeEach(async () => {
    database = await createTemporaryDatabase();
    db = createDatabase(database.pool);
    const dump = readFileSync('test/fixtures/formats/server-database-v1.sql', 'utf8');
    await database.pool.query(`${dump}; RESET search_path`);
    await runMigrations(database.url);
  });
  afterEach(() => database.drop());

  test('is outdated', async () => {
    expect(await isGazetteerCurrent(db)).toBe(false);
  });

  test('is current after a load', async () => {
    await storeGazetteer(db, [ENTRY]);

    expect(await isGazetteerCurrent(db)).toBe(true);
  });

  test('keeps none of its places after a load', async () => {
    await storeGazetteer(db, [ENTRY]);

    expect(await searchGazetteer(database.pool, { q: 'Delhi' })).toMatchObject([
      { label: ENTRY.label },
    ]);
  });
});
