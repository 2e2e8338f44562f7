import { startTestServer } from '@/test/support/test-server';

import { insertAccount } from '../support';
import { SimulatedHistory } from './simulation/simulated-history';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 24);
const SEEDS = Array.from({ length: HISTORY_COUNT }, (_, index) => FIRST_SEED + index);

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test.each(SEEDS)('three devices converge and lose nothing with seed %i', async (seed) => {
  const history = new SimulatedHistory(server, await insertAccount(server), seed);

  await history.runSteps();
  await history.settleDevices();

  const [serverRecords, ...recordsByDevice] = await history.collectRecords();
  for (const records of recordsByDevice) expect(records).toEqual(serverRecords);
  expect(history.model.findViolations(serverRecords)).toEqual([]);
});
