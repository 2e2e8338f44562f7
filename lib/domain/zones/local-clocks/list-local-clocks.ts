import { secondsInHour } from 'date-fns/constants';

import type { LocalTimeAtPlace, UtcOffset } from '../types';
import { listUtcOffsets } from '../utc-offsets';
import { requireZoneId } from '../zone-names';
import { EAST_ASIAN_RULES } from './east-asia';
import { EUROPEAN_RULES } from './europe';
import { FORMER_CENTRAL_TIME_RULES } from './former-central-time';
import { NORTH_AMERICAN_RULES } from './north-america';
import { SOUTH_ASIAN_RULES } from './south-asia';
import type { LocalClockReason, LocalClockRule } from './types';

/** Where rules overlap, the first one names the reason. */
const LOCAL_CLOCK_RULES = [
  ...FORMER_CENTRAL_TIME_RULES,
  ...NORTH_AMERICAN_RULES,
  ...EUROPEAN_RULES,
  ...EAST_ASIAN_RULES,
  ...SOUTH_ASIAN_RULES,
];

export interface LocalClock {
  reason: LocalClockReason;
  offset: UtcOffset;
}

function matchesRule(
  { zoneIds, area, from, until }: LocalClockRule,
  time: LocalTimeAtPlace,
): boolean {
  const isInPeriod = time.local >= from && (until === undefined || time.local < until);
  return isInPeriod && zoneIds.includes(time.zone) && (area?.(time) ?? true);
}

function listRuleOffsets({ clock }: LocalClockRule, time: LocalTimeAtPlace): UtcOffset[] {
  if (clock === 'standardTime') {
    return listUtcOffsets(time)
      .filter(({ kind }) => kind === 'daylightSaving' || kind === 'warTime')
      .map(({ seconds }) => ({ seconds: seconds - secondsInHour, kind: 'standard' }));
  }
  return 'zoneId' in clock ? listUtcOffsets({ ...time, zone: clock.zoneId }) : [clock];
}

/** The clocks that a place may have kept beside its zone's. An offset can equal the zone's own. */
export function listLocalClocks({ zone, ...rest }: LocalTimeAtPlace): LocalClock[] {
  const time = { ...rest, zone: requireZoneId(zone) };
  return LOCAL_CLOCK_RULES.filter((rule) => matchesRule(rule, time)).flatMap((rule) =>
    listRuleOffsets(rule, time).map((offset) => ({ reason: rule.reason, offset })),
  );
}
