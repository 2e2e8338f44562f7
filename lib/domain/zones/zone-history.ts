import { tz } from 'moment-timezone';

import backzone from './data/backzone.json';
import daylightCorrections from './data/daylight-corrections.json';
import { classifyPeriod, type ZonePeriod } from './offset-kind';
import type { UtcOffset } from './types';
import { requireZoneId } from './zone-names';

export type OffsetPeriod = ZonePeriod & UtcOffset;

/** Rows of `[start in epoch seconds or null, offset in seconds, abbreviation]`. */
const BACKZONE_ROWS: Partial<Record<string, (string | number | null)[][]>> = backzone.zones;
const BACKZONE_END = Date.UTC(1970, 0, 1);
/** Rows of `[start, end, isdst]`, with times in epoch seconds, where the inferred kind is wrong. */
const DAYLIGHT_CORRECTIONS: Partial<Record<string, number[][]>> = daylightCorrections.zones;

function readMomentPeriods(zoneId: string): ZonePeriod[] {
  const zone = tz.zone(zoneId);
  if (!zone) throw new RangeError(`moment-timezone has no data for zoneId "${zoneId}"`);
  return zone.untils.map((end, index) => ({
    start: zone.untils[index - 1] ?? -Infinity,
    end,
    // moment counts minutes west. Subtracting from 0 avoids a negative zero.
    seconds: 0 - Math.round(zone.offsets[index] * 60),
    abbreviation: zone.abbrs[index],
  }));
}

/** moment-timezone merges zones that agree since 1970; backzone restores their earlier history. */
function readPeriods(zoneId: string): ZonePeriod[] {
  const momentPeriods = readMomentPeriods(zoneId);
  const rows = BACKZONE_ROWS[zoneId];
  if (!rows) return momentPeriods;

  const starts = rows.map(([start]) => (start === null ? -Infinity : Number(start) * 1000));
  const earlyPeriods = rows.map(([, seconds, abbreviation], index) => ({
    start: starts[index],
    end: starts[index + 1] ?? BACKZONE_END,
    seconds: Number(seconds),
    abbreviation: String(abbreviation),
  }));
  const laterPeriods = momentPeriods
    .filter((period) => period.end > BACKZONE_END)
    .map((period) => ({ ...period, start: Math.max(period.start, BACKZONE_END) }));
  return [...earlyPeriods, ...laterPeriods];
}

/** The zone's periods before `DAYLIGHT_CORRECTIONS`, which are generated from them. */
export function inferZoneHistory(zoneId: string): OffsetPeriod[] {
  return readPeriods(zoneId).map((period, index, periods) => ({
    ...period,
    kind: classifyPeriod(zoneId, periods, index),
  }));
}

/** Splits a period that the correction covers in part, as when summer time became standard time. */
function applyCorrection(history: OffsetPeriod[], correction: number[]): OffsetPeriod[] {
  const [startSeconds, endSeconds, isDst] = correction;
  return history.flatMap((period) => {
    const start = Math.max(period.start, startSeconds * 1000);
    const end = Math.min(period.end, endSeconds * 1000);
    if (start >= end) return period;
    const parts: OffsetPeriod[] = [
      { ...period, end: start },
      { ...period, start, end, kind: isDst ? 'daylightSaving' : 'standard' },
      { ...period, start: end },
    ];
    return parts.filter((part) => part.start < part.end);
  });
}

const historyCache = new Map<string, OffsetPeriod[]>();

/** The zone's periods in order. They cover all time, with no gap or overlap. */
export function getZoneHistory(zoneName: string): OffsetPeriod[] {
  const zoneId = requireZoneId(zoneName);
  let history = historyCache.get(zoneId);
  if (!history) {
    const corrections = DAYLIGHT_CORRECTIONS[zoneId] ?? [];
    history = corrections.reduce(applyCorrection, inferZoneHistory(zoneId));
    historyCache.set(zoneId, history);
  }
  return history;
}
