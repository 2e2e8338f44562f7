// `list-observances` evaluates the zone data, so app code imports the other modules directly.
export * from './customs';
export * from './day-hours';
export * from './day-parts';
export * from './eclipses';
export * from './list-observances';
export * from './local-eclipses';
export * from './lunar-months';
export * from './moon-strength';
export * from './observances/definitions';
export * from './observances/evidence';
export * from './observances/find-observances';
export { findTithiDay } from './observances/tithi-day';
export type * from './observances/types';
export * from './place-calendar';
export * from './syzygies';
