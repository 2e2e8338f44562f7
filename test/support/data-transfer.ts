import { replaceIdsInValue } from '@/lib/contract/id-map';
import { buildExportFile } from '@/lib/features/data-transfer/export-data';
import { applyImport } from '@/lib/features/data-transfer/import-data';
import { parseExportFile } from '@/lib/features/data-transfer/parse-export';
import { INITIAL_SETTINGS } from '@/lib/platform/settings/settings';
import { getRecordContent, insertRecords, RECORD_TABLES } from '@/lib/platform/storage/records';
import { locale } from '@/test/support/locale';

import { createMemoryStore } from './memory-store';

const ignoreProgress = () => {};

export async function storeRecords(store, records, ownerId = null) {
  await store.write(async (database) => {
    for (const [kind, contents] of Object.entries(records)) {
      await insertRecords(database, kind, contents, ownerId);
    }
  });
}

/** Every row of every owner, by record kind. */
export function selectAllRows(store, mapRow = (row) => row) {
  return store.read(async (database) => {
    const rows = {};
    for (const [kind, table] of Object.entries(RECORD_TABLES)) {
      rows[kind] = (await database.select().from(table)).map(mapRow);
    }
    return rows;
  });
}

export function selectAllContents(store) {
  return selectAllRows(store, getRecordContent);
}

export function createPickedFile(textOrBytes) {
  const bytes = new Uint8Array(Buffer.from(textOrBytes));
  return { sizeBytes: bytes.length, readBytes: async () => bytes, deleteCopy() {} };
}

export async function exportStore(
  store,
  { settings = {}, userId = null, onProgress = ignoreProgress } = {},
) {
  const request = { settings: { ...INITIAL_SETTINGS, ...settings }, userId, onProgress };
  return Buffer.from((await buildExportFile(store, request)).bytes).toString();
}

/** The export file of a device that holds only `records`. */
export async function buildExportText(records, settings = {}) {
  const store = createMemoryStore();
  await storeRecords(store, records);
  return exportStore(store, { settings });
}

export async function importText(services, text, options = {}) {
  const content = await parseExportFile(createPickedFile(text), locale);
  const defaults = { userId: null, includesSettings: true, onProgress: ignoreProgress };
  return applyImport(services, { content, ...defaults, ...options });
}

/** `records` with the ids, references included, that an import gave them. */
export function applyDeviceIds(records, importChanges) {
  return replaceIdsInValue(records, importChanges.records.deviceIds);
}
