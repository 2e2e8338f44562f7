import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { tz } from 'moment-timezone';

import { createZoneSearch } from '@/lib/domain/zones';
import { inferZoneHistory } from '@/lib/domain/zones/zone-history';

const OUTPUT_PATH = 'lib/domain/zones/data/daylight-corrections.json';
const ZDUMP_LINE_PATTERN = /^\S+\s+(.+) UT = .* isdst=(\d) gmtoff=(-?\d+)$/gm;

interface ReferencePeriod {
  start: number;
  end: number;
  seconds: number;
  isDst: boolean;
}

function readReferencePeriods(zoneId: string): ReferencePeriod[] {
  const output = execFileSync('zdump', ['-V', '-c', '1800,2038', zoneId], { encoding: 'utf8' });
  // Each transition has two lines: the second before it, and its own instant.
  const transitions = [...output.matchAll(ZDUMP_LINE_PATTERN)]
    .filter((_, index) => index % 2 === 1)
    .map(([, time, isDst, seconds]) => ({
      start: Date.parse(`${time} UTC`),
      seconds: Number(seconds),
      isDst: isDst === '1',
    }));
  return transitions
    .slice(0, -1)
    .map((transition, index) => ({ ...transition, end: transitions[index + 1].start }));
}

/** The tz database flags Ireland's winter as a negative saving, but users call its summer that. */
function omitNegativeSaving(periods: ReferencePeriod[]): ReferencePeriod[] {
  const isNegative = periods.map(
    ({ isDst, seconds }, index) =>
      isDst && index > 0 && !periods[index - 1].isDst && periods[index - 1].seconds > seconds,
  );
  return periods.filter(
    (_, index) => !isNegative[index] && !(isNegative[index - 1] && isNegative[index + 1] !== false),
  );
}

function listCorrections(zoneId: string): number[][] {
  const history = inferZoneHistory(zoneId);
  return omitNegativeSaving(readReferencePeriods(zoneId))
    .filter(({ start, end, seconds, isDst }) =>
      history.some((period) => {
        if (period.end <= start || period.start >= end || period.kind === 'warTime') return false;
        if (period.seconds !== seconds) {
          throw new Error(`${zoneId} differs at ${start}: TZDIR must hold tzdb ${tz.dataVersion}`);
        }
        return (period.kind === 'daylightSaving') !== isDst;
      }),
    )
    .map(({ start, end, isDst }) => [start / 1000, end / 1000, Number(isDst)]);
}

const zones = createZoneSearch()('')
  .map((zoneId) => [zoneId, listCorrections(zoneId)])
  .filter(([, corrections]) => corrections.length > 0);
const source = `IANA tzdb ${tz.dataVersion} with backzone, public domain`;
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ source, zones: Object.fromEntries(zones) })}\n`);
