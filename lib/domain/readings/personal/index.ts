export * from './list-personal-factors';
export { findMoonFactor } from './moon-factors';
export * from './personal-changes';
export * from './personal-context';
export * from './personal-factor';
export * from './slow-stays';
