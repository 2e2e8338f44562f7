// This module evaluates about 1 MB of zone data. App code reaches it only through `import()`.
export { listAlternativeOffsets } from './alternative-offsets';
export {
  listBirthOffsets,
  listOffsetChoices,
  resolveBirthOffset,
  selectOffset,
  type OffsetChoices,
} from './birth-offset';
export { measureDistanceKm } from './great-circle';
export { listBorderZones, findNearbyZones, type BorderZone } from './nearby-zones';
export {
  isRemotePosition,
  listPositionCorrections,
  type PositionCorrection,
} from './position-corrections';
export type { LocalTimeAtPlace, OffsetKind, UtcOffset, ZonedPlace } from './types';
export { getLocalDayBounds, getOffsetAt, listUtcOffsets } from './utc-offsets';
export { findZoneId } from './zone-names';
export { isNauticalZone } from './zone-ranking';
export { createZoneSearch, getZoneCityPosition, getZoneCountryCode } from './zone-search';

export type Zones = typeof import('./index');
