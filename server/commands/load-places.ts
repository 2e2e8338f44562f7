import { readConfig } from '../config';
import { runExclusively } from '../db/database';
import { runMigrations } from '../db/run-migrations';
import { readGazetteer } from '../places/gazetteer/read-gazetteer';
import { storeGazetteer } from '../places/gazetteer/store-gazetteer';
import { isGazetteerCurrent } from '../places/place-store';
import { runCommand } from '../run-command';

runCommand(async () => {
  const { DATABASE_URL } = readConfig(process.env);
  await runMigrations(DATABASE_URL);
  await runExclusively(DATABASE_URL, 'places', async (db) => {
    if (!(await isGazetteerCurrent(db))) await storeGazetteer(db, readGazetteer());
  });
});
