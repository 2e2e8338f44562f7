import type { GeoPosition } from '@/lib/domain/astrology/input-ranges';

/** Why clocks showed an offset. Every kind but `standard` is explained to the user. */
export type OffsetKind =
  | 'standard'
  | 'daylightSaving'
  | 'warTime'
  | 'localMeanTime'
  | 'legalMeanTime'
  | 'bombayTime'
  | 'calcuttaTime'
  | 'custom';

export interface UtcOffset {
  /** Seconds east of UTC. */
  seconds: number;
  kind: OffsetKind;
}

export interface ZonedPlace extends GeoPosition {
  /** An IANA zone name, current or former, in any letter case. */
  zone: string;
}

export interface LocalTimeAtPlace extends ZonedPlace {
  /** Gregorian clock time as `YYYY-MM-DDTHH:mm`. */
  local: string;
}
