import { createHash } from 'node:crypto';

import { DEFAULT_CALCULATION_OPTIONS } from '@/lib/domain/astrology';
import { loadProfileChart, METHOD_VERSION } from '@/lib/features/chart/chart-repository';
import { saveRecord } from '@/lib/platform/storage/records';
import { charts, dashas } from '@/lib/platform/storage/schema';
import { createMemoryStore } from '@/test/support/memory-store';
import { buildProfile } from '@/test/support/records';

/** If the digest changes, increment `METHOD_VERSION` and add an entry. Never edit a released one. */
const DIGESTS_BY_METHOD_VERSION = { 2: '55ba5897809b3beb' };

const LONDON = { latitude: 51.51, longitude: -0.13, timeZoneId: 'Europe/London' };
const CASES = [
  [{}, {}],
  [
    { timeCertainty: 'approximate', timeToleranceMin: 120 },
    { ayanamsa: 'raman', node: 'true' },
  ],
  // The clocks changed on this date.
  [
    { ...LONDON, birthDate: '2021-03-28', birthTime: null, timeCertainty: 'unknown' },
    { ayanamsa: 'trueChitra' },
  ],
  // Local mean time.
  [{ ...LONDON, birthDate: '1819-05-24' }, { ayanamsa: 'krishnamurti' }],
];

async function readStoredChart([overrides, options]) {
  const store = createMemoryStore();
  const profile = buildProfile(overrides);
  await store.write((database) => saveRecord(database, 'profile', profile, null));
  await loadProfileChart(store, profile, { ...DEFAULT_CALCULATION_OPTIONS, ...options });
  return store.read(async (database) => [
    await database.select({ result: charts.result }).from(charts),
    await database.select({ periods: dashas.periods }).from(dashas),
  ]);
}

/** Drops the digits that can differ between processors: milliseconds, and decimals past the fifth. */
function reducePrecision(_key, value) {
  if (typeof value === 'number') return value.toFixed(5);
  return typeof value === 'string' ? value.replace(/\.\d{3}Z$/, 'Z') : value;
}

test('the stored chart changes only together with METHOD_VERSION', async () => {
  const json = JSON.stringify(await Promise.all(CASES.map(readStoredChart)), reducePrecision);
  const digest = createHash('sha256').update(json).digest('hex').slice(0, 16);

  expect(json.match(/"segments"/g)).toHaveLength(CASES.length);
  expect(digest).toBe(DIGESTS_BY_METHOD_VERSION[METHOD_VERSION]);
});
