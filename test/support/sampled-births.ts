import * as fc from 'fast-check';

import { computeProfileChart } from '@/lib/features/chart/compute-profile-chart';

import { buildProfile } from './records';

const MINUTE_MS = 60_000;

const BIRTHS = fc.noBias(
  fc.record({
    clockMinute: fc.integer({
      min: Date.UTC(1800, 0, 2) / MINUTE_MS,
      max: Date.UTC(2026, 11, 31) / MINUTE_MS,
    }),
    toleranceMinutes: fc.integer({ min: 5, max: 180 }),
    latitude: fc.integer({ min: -80, max: 80 }),
    longitude: fc.integer({ min: -180, max: 180 }),
    samplePercents: fc.array(fc.integer({ min: -100, max: 100 }), { minLength: 3, maxLength: 3 }),
  }),
);

function buildBirthProfile({ clockMinute, latitude, longitude }, overrides = {}) {
  const clockTime = new Date(clockMinute * MINUTE_MS).toISOString();
  return buildProfile({
    birthDate: clockTime.slice(0, 10),
    birthTime: clockTime.slice(11, 16),
    latitude,
    longitude,
    timeZoneId: 'Etc/UTC',
    offsetOverrideSec: longitude * 240,
    ...overrides,
  });
}

/**
 * Calls `check` with the chart of a random approximate birth, and with the charts of exact births
 * at both ends of its window and at random minutes inside it.
 */
export function assertForSampledBirths(check, numRuns) {
  const property = fc.asyncProperty(BIRTHS, async (birth) => {
    const { clockMinute, toleranceMinutes, samplePercents } = birth;
    const approximateChart = await computeProfileChart(
      buildBirthProfile(birth, {
        timeCertainty: 'approximate',
        timeToleranceMin: toleranceMinutes,
      }),
    );
    const exactCharts = await Promise.all(
      [-100, 100, ...samplePercents].map((percent) => {
        const shift = Math.round((toleranceMinutes * percent) / 100);
        return computeProfileChart(
          buildBirthProfile({ ...birth, clockMinute: clockMinute + shift }),
        );
      }),
    );
    await check(approximateChart, exactCharts);
  });
  return fc.assert(property, { seed: 1, numRuns });
}
