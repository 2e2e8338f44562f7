import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { connectAsAdmin, createEmptyDatabase, getDatabaseUrl } from '@/dev/local-database';
import { createPool } from '@/server/db/database';
import { runMigrations } from '@/server/db/run-migrations';
import { runPlaceLoader } from '@/server/places/background-load';
import { GAZETTEER_VERSION } from '@/server/places/place-store';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const TEMPLATE_LOCK_ID = 7_262_100;

function listFiles(directory, extension) {
  return readdirSync(path.join(SERVER_DIRECTORY, directory))
    .filter((name) => name.endsWith(extension))
    .map((name) => path.join(directory, name));
}

/** Named after everything that determines its content, so that a stale template is never used. */
function getTemplateName() {
  const hash = createHash('sha256');
  for (const file of [
    ...listFiles('db/migrations', '.sql'),
    ...listFiles('places/gazetteer', '.ts'),
    'places/normalize-name.ts',
    'places/phonetic-key.ts',
    'places/place-store.ts',
    '../lib/contract/search-text.ts',
    'package.json',
  ]) {
    hash.update(readFileSync(path.join(SERVER_DIRECTORY, file)));
  }
  return `taravali_template_${hash.digest('hex').slice(0, 12)}`;
}

async function runAsAdmin(work) {
  const admin = await connectAsAdmin();
  try {
    return await work(admin);
  } finally {
    await admin.end();
  }
}

/** Loads the gazetteer once for all test runs on this PostgreSQL server. */
async function prepareGazetteerTemplate(admin) {
  const templateName = getTemplateName();
  await admin.query('SELECT pg_advisory_lock($1)', [TEMPLATE_LOCK_ID]);
  const { rowCount } = await admin.query('SELECT FROM pg_database WHERE datname = $1', [
    templateName,
  ]);
  if (rowCount === 0) {
    // Renamed only when complete, so that an interrupted run leaves no partial template.
    const partialName = 'taravali_template_partial';
    await admin.query(`DROP DATABASE IF EXISTS ${partialName} WITH (FORCE)`);
    await createEmptyDatabase(admin, partialName);
    await runMigrations(getDatabaseUrl(partialName));
    await runPlaceLoader(getDatabaseUrl(partialName));
    await admin.query(`ALTER DATABASE ${partialName} RENAME TO ${templateName}`);
  }
  return templateName;
}

/** Creates a uniquely named database: a copy of `templateName`, or else one without tables. */
export async function createTemporaryDatabase(templateName = null) {
  const name = `taravali_test_${randomBytes(6).toString('hex')}`;
  await runAsAdmin((admin) =>
    templateName
      ? admin.query(`CREATE DATABASE ${name} TEMPLATE ${templateName}`)
      : createEmptyDatabase(admin, name),
  );
  const url = getDatabaseUrl(name);
  const pool = createPool(url, 3);
  return {
    url,
    pool,
    async drop() {
      await pool.end();
      await runAsAdmin((admin) => admin.query(`DROP DATABASE ${name} WITH (FORCE)`));
    },
  };
}

export async function createTestDatabase({ withGazetteer = false } = {}) {
  if (withGazetteer) return createTemporaryDatabase(await runAsAdmin(prepareGazetteerTemplate));

  const database = await createTemporaryDatabase();
  await runMigrations(database.url);
  // These rows keep the server from loading the whole gazetteer.
  await database.pool.query('INSERT INTO gazetteer_versions VALUES ($1)', [GAZETTEER_VERSION]);
  await database.pool.query(`INSERT INTO places VALUES (0, 'Test town', 0, 0, 'Etc/UTC', ' ')`);
  return database;
}
