import { getTableColumns, sql, type SQL, type Table } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { gazetteerVersions, placeNames, places } from '../../db/schema';
import { GAZETTEER_VERSION } from '../place-store';
import type { GazetteerEntry } from './town-entries';

const PLACES_PER_BATCH = 1000;

interface Batch {
  placeRows: (typeof places.$inferInsert)[];
  nameRows: (typeof placeNames.$inferInsert)[];
}

function addEntry({ placeRows, nameRows }: Batch, entry: GazetteerEntry, id: number): void {
  const { label, latitude, longitude, timeZoneId, nearestTown, countryCode } = entry;
  const regionWords = ` ${[...new Set(entry.regionWords)].join(' ')} `;
  placeRows.push({ id, label, latitude, longitude, timeZoneId, regionWords, nearestTown });
  for (const { name, weight, isProminent, isMajor, isStateName, phoneticKey } of entry.names) {
    nameRows.push({
      name,
      placeId: id,
      weight,
      isProminent: isProminent ?? false,
      isMajor: isMajor ?? false,
      isStateName: isStateName ?? false,
      countryCode,
      phoneticKey,
    });
  }
}

function* buildBatches(entries: Iterable<GazetteerEntry>): Generator<Batch> {
  let batch: Batch = { placeRows: [], nameRows: [] };
  let nextId = 0;
  for (const entry of entries) {
    addEntry(batch, entry, nextId++);
    if (batch.placeRows.length < PLACES_PER_BATCH) continue;
    yield batch;
    batch = { placeRows: [], nameRows: [] };
  }
  yield batch;
}

/** One JSON array for each column is far cheaper than one parameter for each value. */
function buildRowSelect(table: Table, rows: Record<string, unknown>[]): SQL {
  const expressions = Object.entries(getTableColumns(table)).map(([key, column]) => {
    const valuesJson = JSON.stringify(rows.map((row) => row[key]));
    return sql`json_array_elements_text(${valuesJson})::${sql.raw(column.getSQLType())}`;
  });
  return sql`SELECT ${sql.join(expressions, sql`, `)}`;
}

export async function storeGazetteer(
  db: Database,
  entries: Iterable<GazetteerEntry>,
): Promise<void> {
  await db.transaction(async (transaction) => {
    // Unlike TRUNCATE, DELETE lets searches read the old rows until the commit.
    await transaction.delete(placeNames);
    await transaction.delete(places);
    await transaction.insert(gazetteerVersions).values({ version: GAZETTEER_VERSION });
    await transaction.execute(
      sql`CREATE TEMPORARY TABLE unsorted_names (LIKE ${placeNames}) ON COMMIT DROP`,
    );
    for (const { placeRows, nameRows } of buildBatches(entries)) {
      await transaction.execute(sql`INSERT INTO ${places} ${buildRowSelect(places, placeRows)}`);
      await transaction.execute(
        sql`INSERT INTO unsorted_names ${buildRowSelect(placeNames, nameRows)}`,
      );
    }
    // Sorted, so that the rows of one prefix are on adjacent pages.
    await transaction.execute(
      sql`INSERT INTO ${placeNames} SELECT * FROM unsorted_names ORDER BY name USING ~<~`,
    );
  });
  await db.execute(sql`VACUUM ANALYZE ${places}, ${placeNames}`);
}
