import { padTwoDigits } from '@/lib/domain/input/normalize-input';
import type { UtcOffset } from '@/lib/domain/zones';

import type { Locale } from './locale';

/** For example "UTC+05:30". Seconds appear only when they are not zero. */
export function formatUtcOffset(offsetSeconds: number): string {
  const magnitude = Math.abs(offsetSeconds);
  const parts = [Math.floor(magnitude / 3600), Math.floor(magnitude / 60) % 60];
  if (magnitude % 60 !== 0) parts.push(magnitude % 60);
  return `UTC${offsetSeconds < 0 ? '−' : '+'}${parts.map(padTwoDigits).join(':')}`;
}

/** The offset with the reason why it is unusual, for example "UTC+06:30 (war time)". */
export function describeUtcOffset({ seconds, kind }: UtcOffset, { t }: Locale): string {
  const offset = formatUtcOffset(seconds);
  if (kind === 'standard') return offset;
  return t('pickers:offset.withKind', {
    offset,
    kind: t(`pickers:offset.kinds.${kind}`),
  });
}

/** For example "UTC−07:00 or UTC−08:00". */
export function describePossibleOffsets(offsetsSeconds: number[], { formatList }: Locale): string {
  return formatList(offsetsSeconds.map(formatUtcOffset), 'or');
}

function formatDegreesAndMinutes(degrees: number): string {
  const minutes = Math.round(Math.abs(degrees) * 60);
  return `${Math.floor(minutes / 60)}°${padTwoDigits(minutes % 60)}′`;
}

/** To the nearest minute of arc, for example "28°37′N 77°13′E". */
export function formatCoordinates(latitude: number, longitude: number, { t }: Locale): string {
  return [
    t(latitude < 0 ? 'pickers:coordinates.south' : 'pickers:coordinates.north', {
      angle: formatDegreesAndMinutes(latitude),
    }),
    t(longitude < 0 ? 'pickers:coordinates.west' : 'pickers:coordinates.east', {
      angle: formatDegreesAndMinutes(longitude),
    }),
  ].join(' ');
}
