import { syncAccount } from '@/lib/features/sync/sync-account';
import { LocalStore } from '@/lib/platform/storage/local-store';
import { createMemoryDriver } from '@/test/support/memory-store';

import { listRecords, performUserAction } from './user-actions';

const PUSH_FAULT_WEIGHTS = {
  none: 10,
  lostRequest: 1,
  delayedRequest: 1,
  lostReply: 2,
  repeat: 1,
  userAction: 2,
};
const MAX_STATEMENTS_BEFORE_CRASH = 80;

class InjectedFailure extends Error {}

/** The real store and sync code, over a network and a process that fail at random. */
export class SimulatedDevice {
  statementsBeforeCrash = Infinity;

  constructor(history) {
    this.history = history;
    // SQLite generates mutation ids, which become the ids of conflict copies and so order records.
    this.driver = createMemoryDriver(undefined, { randomblob: history.random.drawBytes });
    this.restartApp();
  }

  restartApp() {
    this.store = new LocalStore({ openConnection: () => this.openConnection() });
  }

  async openConnection() {
    const connection = await this.driver.openConnection();
    const queryRows = async (sql, parameters) => {
      this.statementsBeforeCrash -= 1;
      if (this.statementsBeforeCrash === 0) throw new InjectedFailure();
      return connection.queryRows(sql, parameters);
    };
    return { ...connection, queryRows };
  }

  performUserAction() {
    return performUserAction(this.store, this.history);
  }

  async runSync(backendOverrides = {}) {
    const { backend, random, ownerId, token } = this.history;
    const services = {
      store: this.store,
      createId: random.createId,
      backend: { ...backend, ...backendOverrides },
    };
    try {
      const { rejection } = await syncAccount(services, { ownerId, token });
      expect(rejection).toBeNull();
    } catch (error) {
      // Drizzle wraps the error of a failed statement.
      if (!((error.cause ?? error) instanceof InjectedFailure)) throw error;
    }
    this.statementsBeforeCrash = Infinity;
    this.history.model.observeIds(await this.store.read(listRecords));
  }

  runUnreliableSync() {
    return this.runSync({
      pushRecords: (...request) => this.sendUnreliablePush(request),
      pullRecords: (...request) => this.sendUnreliablePull(request),
    });
  }

  async crashDuringSync() {
    this.statementsBeforeCrash = 1 + this.history.random.drawInteger(MAX_STATEMENTS_BEFORE_CRASH);
    await this.runSync();
    this.restartApp();
  }

  sendPush(request) {
    return this.history.backend.pushRecords(...request);
  }

  async sendUnreliablePush(request) {
    const fault = this.history.random.pickWeighted(PUSH_FAULT_WEIGHTS);
    if (fault === 'delayedRequest') this.history.delayedPushes.push(() => this.sendPush(request));
    if (fault === 'delayedRequest' || fault === 'lostRequest') throw new InjectedFailure();
    if (fault === 'repeat') await this.sendPush(request);
    const reply = await this.sendPush(request);
    if (fault === 'lostReply') throw new InjectedFailure();
    if (fault === 'userAction') await this.performUserAction();
    return reply;
  }

  /** Small pages let a failure interrupt a pull halfway. */
  async sendUnreliablePull([token, collection, { cursor }]) {
    if (this.history.random.drawInteger(12) === 0) throw new InjectedFailure();
    return this.history.backend.pullRecords(token, collection, { cursor, limit: 3 });
  }
}
