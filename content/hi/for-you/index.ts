export { default as cycles } from './cycles.json';
export { default as eclipses } from './eclipses.json';
export { default as houses } from './houses.json';
export { default as periods } from './periods.json';
