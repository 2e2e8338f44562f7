export { composeReading } from './compose-reading';
export type { EditorialReading, ReadingFactor, ReadingPassage } from './editorial-reading';
export { loadHoroscopeContent, type HoroscopeContent } from './horoscope-content';
export { listNotableEvents, type NotableEvent } from './notable-events';
export type { ReadingPeriod } from './period-span';
export { listPersonalFactors, type PersonalFactor } from './personal';
export type { ReadingKey, ReadingRequest } from './reading-request';
