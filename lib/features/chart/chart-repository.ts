import { eq } from 'drizzle-orm';

import type { BirthProfile } from '@/lib/contract/records';
import type { CalculationOptions } from '@/lib/domain/astrology';
import type { Database, LocalStore } from '@/lib/platform/storage/local-store';
import { charts, dashas } from '@/lib/platform/storage/schema';

import { computeChecksum } from './checksum';
import { computeProfileChart } from './compute-profile-chart';
import {
  deserializeDashas,
  deserializeWindow,
  type StoredChart,
  type StoredDashas,
} from './stored-chart';
import type { ProfileChart } from './types';

/** Increment it when the calculation, the zone data or the stored shape changes. */
export const METHOD_VERSION = 2;

function createFingerprint(profile: BirthProfile, options: CalculationOptions): string {
  return JSON.stringify([
    METHOD_VERSION,
    options.ayanamsa,
    options.node,
    options.dashaYear,
    profile.birthDate,
    profile.birthTime,
    profile.birthSecond,
    profile.timeCertainty,
    profile.timeToleranceMin,
    profile.latitude,
    profile.longitude,
    profile.timeZoneId,
    profile.utcOffsetMin,
    profile.offsetOverrideSec,
    profile.possibleOffsetsSec,
  ]);
}

/** Adds a checksum of the stored JSON, so that a damaged row no longer matches its fingerprint. */
function appendChecksum(fingerprint: string, result: unknown, periods: unknown): string {
  return `${fingerprint}#${computeChecksum([result, periods])}`;
}

async function selectChart(
  database: Database,
  profile: BirthProfile,
  fingerprint: string,
): Promise<ProfileChart | null> {
  const [row] = await database
    .select({ fingerprint: charts.fingerprint, result: charts.result, periods: dashas.periods })
    .from(charts)
    .leftJoin(dashas, eq(dashas.profileId, charts.profileId))
    .where(eq(charts.profileId, profile.id));
  if (!row || row.fingerprint !== appendChecksum(fingerprint, row.result, row.periods)) return null;
  const { chartWindow, clock } = row.result as StoredChart;
  return {
    profile,
    chartWindow: deserializeWindow(chartWindow),
    clock,
    dashas: row.periods ? deserializeDashas(row.periods as StoredDashas) : null,
  };
}

async function replaceChart(
  database: Database,
  { profile, chartWindow, clock, dashas: periods }: ProfileChart,
  fingerprint: string,
): Promise<void> {
  const profileId = profile.id;
  const computedAt = new Date().toISOString();
  const result = { chartWindow, clock };
  // The delete cascades to the dasha row.
  await database.delete(charts).where(eq(charts.profileId, profileId));
  await database.insert(charts).values({
    profileId,
    fingerprint: appendChecksum(fingerprint, result, periods),
    computedAt,
    result,
  });
  if (periods) await database.insert(dashas).values({ profileId, periods });
}

/** The stored chart if it is intact and current; otherwise a new one, which is then stored. */
export async function loadProfileChart(
  store: LocalStore,
  profile: BirthProfile,
  options: CalculationOptions,
): Promise<ProfileChart> {
  const fingerprint = createFingerprint(profile, options);
  const storedChart = await store.read((database) =>
    selectChart(database, profile, fingerprint).catch(() => null),
  );
  if (storedChart) return storedChart;

  const profileChart = await computeProfileChart(profile, options);
  // The rows are only a cache: a full disk or a deleted profile must not delay or hide the chart.
  store
    .write((database) => replaceChart(database, profileChart, fingerprint))
    .catch(() => undefined);
  return profileChart;
}
