import type { Anniversary, BirthProfile } from '@/lib/contract/records';
import {
  convertToYearlyTithi,
  listPossibleTithis,
  type YearlyTithi,
} from '@/lib/domain/calendar/anniversaries';
import type { MonthReckoning } from '@/lib/domain/calendar/customs';
import { ceilToMinute, convertToInstant, convertToLocal } from '@/lib/domain/time/local-time';
import type { TimeSpan } from '@/lib/domain/time/time-span';
import { getClockOffset } from '@/lib/features/chart/birth-clock';
import { resolveBirthWindow } from '@/lib/features/chart/birth-window';
import type { Zones } from '@/lib/features/pickers/use-zones';

/** One tithi that the event can have. */
export interface TithiCandidate extends YearlyTithi {
  /** Its first and last minute on the event's clock (`YYYY-MM-DDTHH:mm`), where another adjoins it. */
  firstMinute?: string;
  lastMinute?: string;
}

/** A profile's birthday or a stored anniversary. `id` is that of the profile or the anniversary. */
export interface FamilyDate extends Pick<Anniversary, 'id' | 'name' | 'occasion' | 'createdAt'> {
  source: 'profile' | 'anniversary';
  /** Set when the user entered the month's name, which is then shown as entered. */
  reckoning?: MonthReckoning;
  candidates: TithiCandidate[];
}

function listCandidates(
  span: TimeSpan,
  getOffsetSeconds: (instant: Date) => number,
): TithiCandidate[] {
  const getLastMinute = (change: Date): string => convertToLocal(change, getOffsetSeconds(change));
  const getFirstMinute = (change: Date): string =>
    getLastMinute(ceilToMinute(change, getOffsetSeconds(change)));
  return listPossibleTithis(span).map(({ yearlyTithi, end }, index, tithis) => ({
    ...yearlyTithi,
    firstMinute: index > 0 ? getFirstMinute(tithis[index - 1].end) : undefined,
    lastMinute: index < tithis.length - 1 ? getLastMinute(end) : undefined,
  }));
}

/** An unknown time covers the local day, and an ambiguous one every offset that it can have. */
export function listOriginCandidates(
  origin: Anniversary['origin'],
  zones: Zones,
): TithiCandidate[] {
  if (origin.kind === 'lunar') return [convertToYearlyTithi(origin)];

  const { latitude, longitude, timeZoneId } = origin.place;
  // A record from a device with newer zone data can name a zone that this one lacks.
  const zone = zones.findZoneId(timeZoneId) ?? zones.findNearbyZones(latitude, longitude)[0];
  const place = { latitude, longitude, zone };
  const getOffsetSeconds = (instant: Date): number => zones.getOffsetAt(instant, place).seconds;
  if (origin.time === null)
    return listCandidates(zones.getLocalDayBounds(origin.date, place), getOffsetSeconds);

  const local = `${origin.date}T${origin.time}`;
  const offsets = zones
    .listOffsetChoices({ ...place, local })
    .offsets.map(({ seconds }) => seconds);
  const from = convertToInstant(local, Math.max(...offsets));
  const to = convertToInstant(local, Math.min(...offsets));
  return listCandidates({ from, to }, getOffsetSeconds);
}

export function resolveAnniversary(
  { id, name, occasion, origin, createdAt }: Anniversary,
  zones: Zones,
): FamilyDate {
  return {
    source: 'anniversary',
    id,
    name,
    occasion,
    createdAt,
    reckoning: origin.kind === 'lunar' ? origin.reckoning : undefined,
    candidates: listOriginCandidates(origin, zones),
  };
}

export async function resolveBirthday(profile: BirthProfile): Promise<FamilyDate> {
  const { birth, clock } = await resolveBirthWindow(profile);
  const candidates = listCandidates(birth, (instant) => getClockOffset(clock, instant));
  return {
    source: 'profile',
    id: profile.id,
    name: profile.name,
    occasion: 'birthday',
    createdAt: profile.createdAt,
    candidates,
  };
}
