export * from './eclipses';
export * from './syzygies';
