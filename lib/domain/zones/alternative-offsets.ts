import { millisecondsInDay } from 'date-fns/constants';

import type { BirthProfile } from '@/lib/contract/records';

import { listBirthOffsets, resolveBirthOffset } from './birth-offset';
import type { UtcOffset } from './types';
import { getPeriodOffset } from './utc-offsets';
import { getZoneHistory } from './zone-history';
import { findZoneId } from './zone-names';

/** Atlases disagree on the dates of clock changes, so an offset from this near the birth counts. */
const NEARBY_PERIOD_MS = 2 * 365 * millisecondsInDay;

/**
 * The other offsets that a program or an astrologer may have used for a birth: local clocks, those
 * of the zone around that date, its present standard time, and local mean time.
 */
export function listAlternativeOffsets(profile: BirthProfile): UtcOffset[] {
  const ownOffset = resolveBirthOffset(profile);
  const zoneId = findZoneId(profile.timeZoneId);
  const history = zoneId ? getZoneHistory(zoneId) : [];
  const birthDate = Date.parse(profile.birthDate);
  const periods: UtcOffset[] = [
    ...history.filter(
      ({ start, end }) =>
        start < birthDate + NEARBY_PERIOD_MS && end > birthDate - NEARBY_PERIOD_MS,
    ),
    ...history.filter(({ kind }) => kind === 'standard').slice(-1),
    { seconds: ownOffset.seconds, kind: 'localMeanTime' },
  ];
  const offsets = [
    ...listBirthOffsets(profile),
    ...periods.map((period) => getPeriodOffset(period, profile.longitude)),
  ];
  return offsets.filter(
    ({ seconds }, index) =>
      seconds !== ownOffset.seconds &&
      offsets.findIndex((other) => other.seconds === seconds) === index,
  );
}
