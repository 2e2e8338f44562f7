import { execFile } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import type { Api, ServerContext } from '../context';
import { isGazetteerCurrent } from './place-store';

const LOAD_COMMAND_PATH = path.join(__dirname, '../commands/load-places.ts');
const NODE_ARGUMENTS = [
  // Without the heap limit, V8 defers garbage collection on a host with spare memory.
  '--max-old-space-size=640',
  // Most countries' objects then never leave the young generation, which is cheaper to collect.
  '--max-semi-space-size=64',
  '--require=tsx/cjs',
  LOAD_COMMAND_PATH,
];
const RETRY_DELAY_MS = 30_000;

/** A child process keeps the event loop free, and returns the source data's memory on exit. */
export async function runPlaceLoader(databaseUrl: string, signal?: AbortSignal): Promise<void> {
  await promisify(execFile)(process.execPath, NODE_ARGUMENTS, {
    env: { ...process.env, DATABASE_URL: databaseUrl },
    signal,
  });
}

/** Loads a missing or outdated gazetteer once the server listens. The old one serves meanwhile. */
export function loadPlacesInBackground(app: Api, { config, db }: ServerContext): void {
  const shutdown = new AbortController();

  async function loadWithRetries(): Promise<void> {
    while (!shutdown.signal.aborted) {
      try {
        if (await isGazetteerCurrent(db)) return;
        app.log.info('Loading places');
        await runPlaceLoader(config.DATABASE_URL, shutdown.signal);
        app.log.info('Places loaded');
      } catch (error) {
        if (shutdown.signal.aborted) return;
        app.log.error(
          { err: error },
          'Loading places failed; "npm run server:load-places" shows why',
        );
        await sleep(RETRY_DELAY_MS, undefined, { ref: false });
      }
    }
  }

  app.addHook('onListen', async () => void loadWithRetries());
  app.addHook('preClose', async () => shutdown.abort());
}
