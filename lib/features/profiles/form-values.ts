import type { BirthProfile } from '@/lib/contract/records';
import {
  EMPTY_DATE_PARTS,
  splitDate,
  type Calendar,
  type DateParts,
} from '@/lib/domain/input/date-input';
import { getBirthLocalTime } from '@/lib/domain/time/local-time';
import {
  AUTOMATIC_ZONE,
  createPlaceInput,
  EMPTY_PLACE_INPUT,
  type PlaceInput,
} from '@/lib/features/pickers/place-input';
import type { Zones } from '@/lib/features/pickers/use-zones';
import { formatUtcOffset } from '@/lib/platform/i18n/format-place';

import { formatBirthTime, listUnsureOffsets } from './birth-time';
import { listOffsetSeconds, type OffsetAnswer } from './offset-decision';

export interface BirthDateInput extends DateParts {
  /** Ignored for a year in which every country had left the Julian calendar. */
  calendar: Calendar;
}

/** Hidden fields keep their text, so that switching the certainty back restores it. */
export interface BirthTimeInput {
  certainty: BirthProfile['timeCertainty'];
  clock: string;
  tolerance: string;
}

export interface OffsetInput extends Omit<OffsetAnswer, 'seconds'> {
  /** The user's own UTC offset, chosen or typed. Empty to follow the zone. */
  text: string;
}

/** The Profile Editor's fields as typed. */
export interface BirthFormValues {
  name: string;
  groupName: string;
  note: string;
  date: BirthDateInput;
  time: BirthTimeInput;
  place: PlaceInput;
  offset: OffsetInput;
  /** True from detecting the device's location until the user confirms it as the birthplace. */
  needsPlaceReview: boolean;
}

export const EMPTY_FORM_VALUES: BirthFormValues = {
  name: '',
  groupName: '',
  note: '',
  date: { ...EMPTY_DATE_PARTS, calendar: 'gregorian' },
  time: { certainty: 'exact', clock: '', tolerance: '' },
  place: EMPTY_PLACE_INPUT,
  offset: { text: '', isUnsure: false, answeredOffsets: null },
  needsPlaceReview: false,
};

/**
 * A zone that the user never chose stays automatic, so that the border question can be asked: either
 * it was not raised, or its answer was "Not sure", which covers offsets beyond `choiceSeconds`.
 */
function isZoneAutomatic(profile: BirthProfile, choiceSeconds: number[], zones: Zones): boolean {
  const { latitude, longitude } = profile;
  const local = getBirthLocalTime(profile.birthDate, profile.birthTime);
  const isUnsure = listUnsureOffsets(profile).some((seconds) => !choiceSeconds.includes(seconds));
  return (
    profile.placeSource !== 'search' &&
    profile.timeZoneId === zones.findNearbyZones(latitude, longitude)[0] &&
    (isUnsure || zones.listBorderZones({ local, latitude, longitude }).length === 0)
  );
}

export function createFormValues(profile: BirthProfile, zones: Zones): BirthFormValues {
  const place = createPlaceInput(profile, profile.placeSource);
  const choiceSeconds = listOffsetSeconds(zones.listBirthOffsets(profile));
  return {
    name: profile.name,
    groupName: profile.groupName ?? '',
    note: profile.note ?? '',
    date: { ...splitDate(profile.birthDate), calendar: 'gregorian' },
    time: {
      certainty: profile.timeCertainty,
      clock: formatBirthTime(profile) ?? '',
      tolerance: String(profile.timeToleranceMin ?? ''),
    },
    place: isZoneAutomatic(profile, choiceSeconds, zones) ? { ...place, ...AUTOMATIC_ZONE } : place,
    offset: {
      text: profile.offsetOverrideSec === null ? '' : formatUtcOffset(profile.offsetOverrideSec),
      isUnsure: listUnsureOffsets(profile).length > 0,
      answeredOffsets: choiceSeconds,
    },
    needsPlaceReview: false,
  };
}

function isSamePosition(first: PlaceInput, second: PlaceInput): boolean {
  return (
    first.source === second.source &&
    first.latitude === second.latitude &&
    first.longitude === second.longitude
  );
}

/** A newly detected location needs review, and any other new position does not. */
export function applyFormChanges(
  values: BirthFormValues,
  changes: Partial<BirthFormValues>,
): BirthFormValues {
  const next = { ...values, ...changes };
  if (isSamePosition(values.place, next.place)) return next;
  return { ...next, needsPlaceReview: next.place.source === 'device' };
}
