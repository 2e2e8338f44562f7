import isEqual from 'fast-deep-equal';

import type { BirthProfile } from '@/lib/contract/records';
import { EMPTY_DATE_PARTS, splitDate, type DateParts } from '@/lib/domain/input/date-input';
import { getBirthLocalTime } from '@/lib/domain/time/local-time';
import {
  AUTOMATIC_ZONE,
  createPlaceInput,
  EMPTY_PLACE_INPUT,
  type PlaceInput,
} from '@/lib/features/pickers/place-input';
import type { Zones } from '@/lib/features/pickers/use-zones';
import { formatUtcOffset } from '@/lib/platform/i18n/format-place';

/** Hidden fields keep their text, so that switching the certainty back restores it. */
export interface BirthTimeInput {
  certainty: BirthProfile['timeCertainty'];
  clock: string;
  tolerance: string;
}

/** The Profile Editor's fields as typed. */
export interface BirthFormValues {
  name: string;
  date: DateParts;
  time: BirthTimeInput;
  place: PlaceInput;
  /** The user's own UTC offset, chosen or typed. Empty to follow the zone. */
  offset: string;
  /** True from detecting the device's location until the user confirms it as the birthplace. */
  needsPlaceReview: boolean;
}

export const EMPTY_FORM_VALUES: BirthFormValues = {
  name: '',
  date: EMPTY_DATE_PARTS,
  time: { certainty: 'exact', clock: '', tolerance: '' },
  place: EMPTY_PLACE_INPUT,
  offset: '',
  needsPlaceReview: false,
};

/** A zone that needed no choice stays automatic, so that a new date can raise the border question. */
function isZoneAutomatic(profile: BirthProfile, zones: Zones): boolean {
  const { latitude, longitude } = profile;
  const local = getBirthLocalTime(profile.birthDate, profile.birthTime);
  return (
    profile.placeSource !== 'search' &&
    profile.timeZoneId === zones.findNearbyZones(latitude, longitude)[0] &&
    zones.listBorderZones({ local, latitude, longitude }).length === 0
  );
}

export function createFormValues(profile: BirthProfile, zones: Zones): BirthFormValues {
  const place = createPlaceInput(profile, profile.placeSource);
  return {
    name: profile.name,
    date: splitDate(profile.birthDate),
    time: {
      certainty: profile.timeCertainty,
      clock: profile.birthTime ?? '',
      tolerance: String(profile.timeToleranceMin ?? ''),
    },
    place: isZoneAutomatic(profile, zones) ? { ...place, ...AUTOMATIC_ZONE } : place,
    offset: profile.offsetOverrideSec === null ? '' : formatUtcOffset(profile.offsetOverrideSec),
    needsPlaceReview: false,
  };
}

function listOffsetDependencies({ date, time, place }: BirthFormValues): unknown[] {
  const clock = time.certainty === 'unknown' ? null : time.clock;
  return [date, clock, place.latitude, place.longitude, place.zone];
}

function isSamePosition(first: PlaceInput, second: PlaceInput): boolean {
  return (
    first.source === second.source &&
    first.latitude === second.latitude &&
    first.longitude === second.longitude
  );
}

/** A new date, time or place drops the user's offset, and a newly detected location needs review. */
export function applyFormChanges(
  values: BirthFormValues,
  changes: Partial<BirthFormValues>,
): BirthFormValues {
  const next = { ...values, ...changes };
  const isSameBirth = isEqual(listOffsetDependencies(values), listOffsetDependencies(next));
  return {
    ...next,
    offset: isSameBirth ? next.offset : '',
    needsPlaceReview: isSamePosition(values.place, next.place)
      ? next.needsPlaceReview
      : next.place.source === 'device',
  };
}
