import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { createStandInBackend } from '@/dev/backend/stand-in-backend';
import { StandInRecords } from '@/dev/backend/stand-in-records';
import { registerAccount } from '@/lib/features/sync/record-ownership';
import { syncAccount } from '@/lib/features/sync/sync-account';
import { deleteRecords, RECORD_TABLES, saveRecord } from '@/lib/platform/storage/records';

import { generateEmail, TEST_PASSWORD } from './api-client';
import { createMemoryStore } from './memory-store';

const EPOCH_INTERVAL = 1_000_000;
let lastEpoch = 2 ** 52;

/** The stand-in backend, with access to the codes that it sends. */
export function createTestCloud() {
  const codesByEmail = new Map();
  const backend = createStandInBackend({
    createId: randomUUID,
    sendCode: (email, code) => codesByEmail.set(email, code),
  });
  return {
    backend,
    getCode: (email) => codesByEmail.get(email),
    async createSession(email = generateEmail()) {
      const attempt = await backend.signUp({ email, password: TEST_PASSWORD });
      return backend.verifySignUp({ ...attempt, code: codesByEmail.get(email) });
    },
    async listContents({ token }, collection) {
      const { records } = await backend.pullRecords(token, collection, { cursor: null });
      return records.map(({ content }) => content).filter(Boolean);
    },
  };
}

/** A device database with the real sync code. `backend` and `session` can be replaced. */
export function createSyncDevice(backend, session, store = createMemoryStore()) {
  const device = {
    store,
    session,
    backend: { ...backend },
    createId: randomUUID,
    saveRecord: (kind, content, ownerId = device.session.user.uid) =>
      store.write((database) => saveRecord(database, kind, content, ownerId)),
    deleteRecord: (kind, { id }) =>
      store.write((database) => deleteRecords(database, kind, eq(RECORD_TABLES[kind].id, id))),
    selectRows: (table) => store.read((database) => database.select().from(table)),
    async runSync() {
      const { token, user } = device.session;
      await store.write((database) => registerAccount(database, user));
      return syncAccount(device, { ownerId: user.uid, token });
    },
    /** Calls `callback` after the server has handled the next push and before the reply arrives. */
    interceptNextPush(callback) {
      device.backend.pushRecords = async (...parameters) => {
        device.backend.pushRecords = backend.pushRecords;
        const reply = await backend.pushRecords(...parameters);
        await callback();
        return reply;
      };
    },
    /** Runs a sync that ends when the reply to its first push is lost. */
    async syncWithLostReply() {
      device.interceptNextPush(() => Promise.reject(new Error('Reply lost')));
      await expect(device.runSync()).rejects.toThrow('Reply lost');
    },
  };
  return device;
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.runSync();
}

/** Connects `devices` to a server that was restored from a backup without any of their records. */
export function restoreEmptyBackup(...devices) {
  lastEpoch += EPOCH_INTERVAL;
  const records = new StandInRecords(lastEpoch);
  for (const { backend, session } of devices) {
    backend.pullRecords = async (_, ...request) =>
      records.pullRecords(session.user.uid, ...request);
    backend.pushRecords = async (_, ...request) =>
      records.pushRecords(session.user.uid, ...request);
  }
}
