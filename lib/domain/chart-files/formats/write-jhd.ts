import { secondsInHour } from 'date-fns/constants';

import type { BirthProfile } from '@/lib/contract/records';
import { splitDate } from '@/lib/domain/input/date-input';
import { UNKNOWN_BIRTH_TIME } from '@/lib/domain/time/local-time';
import type { Zones } from '@/lib/domain/zones';

import { formatProfileCells } from './profile-cells';
import { EXTENSION_PREFIX } from './read-jhd';

/** The format has four decimals of a minute. */
const STEPS_PER_UNIT = 60 * 10_000;
/** Lines 15 to 18, with the values found in files of Jagannatha Hora 8. */
const TRAILING_LINES = ['1', '1013.250000', '20.000000', '0'];
const EXTENSION_FIELDS = ['time', 'tolerance', 'offset', 'zone', 'accuracy'] as const;

/** Formats degrees or hours as D.MMmmmm. */
function formatSexagesimal(value: number): string {
  const stepCount = Math.round(Math.abs(value) * STEPS_PER_UNIT);
  const minuteDigits = String(stepCount % STEPS_PER_UNIT).padStart(6, '0');
  return `${value < 0 ? '-' : ''}${Math.floor(stepCount / STEPS_PER_UNIT)}.${minuteDigits}`;
}

function formatPlacePart(text: string): string {
  return text.trim().replace(/\s+/g, '^') || 'Unknown';
}

/** True if the standard lines of a .jhd file would state the birth more exactly than it is known. */
export function isBirthUncertain(profile: BirthProfile): boolean {
  return (
    profile.timeCertainty !== 'exact' ||
    Boolean(profile.possibleOffsetsSec || profile.isPositionApproximate)
  );
}

export function formatJhdFile(profile: BirthProfile, zones: Zones): string {
  const { day, month, year } = splitDate(profile.birthDate);
  const [hour, minute] = (profile.birthTime ?? UNKNOWN_BIRTH_TIME).split(':').map(Number);
  const hours = hour + minute / 60 + (profile.birthSecond ?? 0) / secondsInHour;
  const hoursWest = -zones.resolveBirthOffset(profile).seconds / secondsInHour;
  const [town, ...regions] = profile.placeLabel.split(',');
  const lines = [
    month,
    day,
    year,
    ...[hours, hoursWest, -profile.longitude, profile.latitude].map(formatSexagesimal),
    '0.000000',
    hoursWest.toFixed(6),
    hoursWest.toFixed(6),
    '0',
    '0',
    formatPlacePart(town),
    formatPlacePart(regions.join(',')),
    ...TRAILING_LINES,
  ];
  if (isBirthUncertain(profile)) {
    const cells = formatProfileCells(profile, zones);
    lines.push(...EXTENSION_FIELDS.map((field) => `${EXTENSION_PREFIX}${field}=${cells[field]}`));
  }
  return `${lines.join('\r\n')}\r\n`;
}
