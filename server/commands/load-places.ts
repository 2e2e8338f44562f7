import { readConfig } from '../config';
import { runExclusively } from '../db/database';
import { readGazetteer } from '../places/gazetteer/read-gazetteer';
import { storeGazetteer } from '../places/gazetteer/store-gazetteer';
import { hasPlaces } from '../places/place-store';
import { runCommand } from '../run-command';

runCommand(async () => {
  await runExclusively(readConfig(process.env).DATABASE_URL, 'places', async (db) => {
    if (!(await hasPlaces(db))) await storeGazetteer(db, readGazetteer());
  });
});
