import { countPendingChanges } from '@/lib/features/sync/record-counts';
import { createHttpBackend } from '@/lib/platform/api-client/http-backend';
import { TEST_PASSWORD } from '@/test/support/api-client';

import { createBackup, restoreBackup } from './account-backup';
import { createSeededRandom } from './seeded-random';
import { SimulatedDevice } from './simulated-device';
import { listRecords } from './user-actions';
import { VersionModel } from './version-model';

const DEVICE_COUNT = 3;
const STEP_COUNT = 50;
const STEP_WEIGHTS = { userAction: 20, sync: 14, crash: 2, delayedPush: 2, backup: 2, restore: 2 };
const MAX_SETTLING_ROUNDS = 6;

/** One seeded sequence of events on three devices that share an account. */
export class SimulatedHistory {
  model = new VersionModel();
  backups = [];
  delayedPushes = [];

  constructor(server, { email, token, user }, seed) {
    this.pool = server.pool;
    this.backend = createHttpBackend(server.url);
    this.email = email;
    this.token = token;
    this.ownerId = user.uid;
    this.random = createSeededRandom(seed);
    this.remainingRestores = this.random.pickItem([0, 0, 1, 3]);
    this.devices = Array.from({ length: DEVICE_COUNT }, () => new SimulatedDevice(this));
  }

  async runSteps() {
    await this.takeBackup();
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      const device = this.random.pickItem(this.devices);
      const steps = {
        userAction: () => device.performUserAction(),
        sync: () => device.runUnreliableSync(),
        crash: () => device.crashDuringSync(),
        delayedPush: () => this.deliverDelayedPush(),
        backup: () => this.takeBackup(),
        restore: () => this.restoreServer(),
      };
      await steps[this.random.pickWeighted(STEP_WEIGHTS)]();
    }
  }

  async takeBackup() {
    this.backups.push(await createBackup(this.pool, this.ownerId));
  }

  async deliverDelayedPush() {
    const sendPush = this.delayedPushes.shift();
    await sendPush?.();
  }

  async restoreServer() {
    if (this.remainingRestores === 0) return;
    this.remainingRestores -= 1;
    await restoreBackup(this.pool, this.random.pickItem(this.backups));
    this.model.recordRestore();
    // The restore has revoked every token, including those of delayed requests.
    this.delayedPushes = [];
    const session = await this.backend.signIn({ email: this.email, password: TEST_PASSWORD });
    this.token = session.token;
  }

  async hasPendingChanges() {
    const counts = await Promise.all(
      this.devices.map(({ store }) =>
        store.read((database) => countPendingChanges(database, this.ownerId)),
      ),
    );
    return counts.flat().length > 0;
  }

  async getServerCounter() {
    const { rows } = await this.pool.query('SELECT sync_counter FROM users WHERE id = $1', [
      this.ownerId,
    ]);
    return rows[0].sync_counter;
  }

  /** Syncs without faults until a whole round changes nothing. */
  async settleDevices() {
    for (let roundIndex = 0; roundIndex < MAX_SETTLING_ROUNDS; roundIndex++) {
      const counterBefore = await this.getServerCounter();
      for (const device of this.devices) await device.runSync();
      const isServerUnchanged = counterBefore === (await this.getServerCounter());
      if (isServerUnchanged && !(await this.hasPendingChanges())) return;
    }
    throw new Error(`The devices did not settle in ${MAX_SETTLING_ROUNDS} rounds`);
  }

  /** Returns each device's records, starting with those that a new device gets from the server. */
  async collectRecords() {
    const newDevice = new SimulatedDevice(this);
    await newDevice.runSync();
    const recordsByDevice = [];
    for (const { store, driver } of [newDevice, ...this.devices]) {
      recordsByDevice.push(await store.read(listRecords));
      await driver.deleteDatabase();
    }
    return recordsByDevice;
  }
}
