import { sql, type Table } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { gazetteerVersions, placeNames, places } from '../../db/schema';
import { GAZETTEER_VERSION } from '../place-store';
import type { GazetteerEntry } from './read-gazetteer';

const BATCH_SIZE = 20_000;

/** `rows` are keyed by column name. One JSON parameter is far cheaper than one for each value. */
async function insertRows(
  db: Pick<Database, 'execute'>,
  table: Table,
  rows: object[],
): Promise<void> {
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    const batchJson = JSON.stringify(rows.slice(start, start + BATCH_SIZE));
    await db.execute(
      sql`INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, ${batchJson})`,
    );
  }
}

export async function storeGazetteer(db: Database, entries: GazetteerEntry[]): Promise<void> {
  const placeRows = entries.map((entry, id) => ({
    id,
    label: entry.label,
    latitude: entry.latitude,
    longitude: entry.longitude,
    time_zone_id: entry.timeZoneId,
    region_words: entry.regionWords,
    nearest_town: entry.nearestTown,
  }));
  // Sorted, so that the rows of one prefix are on adjacent pages.
  const nameRows = entries
    .flatMap(({ names, countryCode }, id) =>
      names.map(
        ({
          name,
          weight,
          isProminent = false,
          isMajor = false,
          isStateName = false,
          phoneticKey,
        }) => ({
          name,
          weight,
          place_id: id,
          is_prominent: isProminent,
          is_major: isMajor,
          is_state_name: isStateName,
          country_code: countryCode,
          phonetic_key: phoneticKey,
        }),
      ),
    )
    .sort((left, right) => Number(left.name > right.name) - Number(left.name < right.name));

  await db.transaction(async (transaction) => {
    // Unlike TRUNCATE, DELETE lets searches read the old rows until the commit.
    await transaction.delete(placeNames);
    await transaction.delete(places);
    await transaction.insert(gazetteerVersions).values({ version: GAZETTEER_VERSION });
    await insertRows(transaction, places, placeRows);
    await insertRows(transaction, placeNames, nameRows);
  });
  await db.execute(sql`VACUUM ANALYZE ${places}, ${placeNames}`);
}
