export * from './calculation-options';
export * from './zodiac';
