export { composeReading } from './compose-reading';
export type { EditorialReading, ReadingFactor } from './editorial-reading';
export type { ReadingPeriod, ReadingRequest } from './reading-request';
