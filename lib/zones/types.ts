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

export interface Coordinates {
  /** Degrees north, from -90 to 90. */
  latitude: number;
  /** Degrees east, from -180 to 180. */
  longitude: number;
}

export interface ZonedPlace extends Coordinates {
  /** An IANA zone name, current or former, in any letter case. */
  zone: string;
}

export interface LocalTimeAtPlace extends ZonedPlace {
  /** Gregorian clock time as `YYYY-MM-DDTHH:mm`. */
  local: string;
}
