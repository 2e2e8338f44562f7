import type { UtcOffset } from '../types';
import type { Area } from './areas';

/** Why a town's clocks may have differed from its zone's. Each has its own text in the editor. */
export type LocalClockReason =
  | 'formerCentralTime'
  | 'illinoisRecords'
  | 'localOption'
  | 'indiana'
  | 'dividedByWar'
  | 'islandTime'
  | 'beijingTime'
  | 'xinjiangTime'
  | 'chineseRegions'
  | 'frenchIndochina'
  | 'northVietnam'
  | 'cityTime'
  | 'railwayTime'
  | 'earlyWarTime';

/** A place and period in which a recorded time may follow a clock other than the zone's. */
export interface LocalClockRule {
  reason: LocalClockReason;
  zoneIds: string[];
  /** Omitted for the whole of each zone. */
  area?: Area;
  /** The first local date, as `YYYY-MM-DD`. */
  from: string;
  /** The first local date after the period. Omitted while the rule still holds. */
  until?: string;
  /** A fixed offset, another zone's clock, or the zone's own time without daylight saving. */
  clock: UtcOffset | { zoneId: string } | 'standardTime';
  /** A file and section of the tz database, or a site that docs/profiles.md links to. */
  source: string;
}
