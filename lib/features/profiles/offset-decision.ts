import isEqual from 'fast-deep-equal';

import type { BorderZone, LocalTimeAtPlace, OffsetChoices, UtcOffset } from '@/lib/domain/zones';
import type { PlaceInput } from '@/lib/features/pickers/place-input';
import type { Zones } from '@/lib/features/pickers/use-zones';

/** What the user has said about the UTC offset. */
export interface OffsetAnswer {
  /** A chosen or typed offset. */
  seconds: number | null;
  isUnsure: boolean;
  /** The birth's offset choices when the answer was given. Null if it was incomplete then. */
  answeredOffsets: number[] | null;
}

/** A birth's offset, or the questions that are still open about it. */
export interface OffsetDecision {
  /** The zones to choose from near a border, or an empty list. */
  borderZones: BorderZone[];
  offsetChoices: OffsetChoices;
  /** True while the border question is unanswered, or answered with "Not sure". */
  isZoneUndecided: boolean;
  /** A chosen or typed offset that needs confirming, because the birth's own offsets changed. */
  outdatedSeconds: number | null;
  /** Null while a question is open. For "Not sure" it is the first choice. */
  offset: UtcOffset | null;
  offsetOverrideSec: number | null;
  possibleOffsetsSec: number[] | null;
}

export function listOffsetSeconds(offsets: UtcOffset[]): number[] {
  return [...new Set(offsets.map(({ seconds }) => seconds))];
}

/**
 * An answer holds while the birth's offset choices are those that it was given for. It is checked
 * here and never cleared, so that it survives the invalid states between two keystrokes.
 */
export function decideOffset(
  time: LocalTimeAtPlace,
  zoneSource: PlaceInput['zoneSource'],
  answer: OffsetAnswer,
  zones: Zones,
): OffsetDecision {
  const offsetChoices = zones.listOffsetChoices(time);
  const choiceSeconds = listOffsetSeconds(offsetChoices.offsets);
  const isAnswerCurrent = isEqual(answer.answeredOffsets ?? choiceSeconds, choiceSeconds);
  const offsetOverrideSec = isAnswerCurrent ? answer.seconds : null;
  const isOutdated = !isAnswerCurrent && !isEqual(choiceSeconds, [answer.seconds]);
  const outdatedSeconds = isOutdated ? answer.seconds : null;

  const isZoneAutomatic = zoneSource === 'automatic' && offsetOverrideSec === null;
  const borderZones = isZoneAutomatic || zoneSource === 'border' ? zones.listBorderZones(time) : [];
  const isZoneUndecided = isZoneAutomatic && borderZones.length > 0;
  const decision = {
    borderZones,
    offsetChoices,
    isZoneUndecided,
    outdatedSeconds,
    offsetOverrideSec,
  };

  const possibleOffsets = isZoneUndecided
    ? borderZones.flatMap(({ zone }) => zones.listOffsetChoices({ ...time, zone }).offsets)
    : offsetChoices.offsets;
  const possibleOffsetsSec = listOffsetSeconds(possibleOffsets);
  if (isAnswerCurrent && answer.isUnsure && possibleOffsetsSec.length > 1) {
    return { ...decision, offset: possibleOffsets[0], possibleOffsetsSec };
  }
  const isOpen = isZoneUndecided || outdatedSeconds !== null;
  const offset = isOpen ? null : zones.selectOffset(offsetChoices.offsets, offsetOverrideSec);
  return { ...decision, offset, possibleOffsetsSec: null };
}
