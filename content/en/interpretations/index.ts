export { default as ascendants } from './ascendants.json';
export { default as bodiesFromMoon } from './bodies-from-moon.json';
export { default as bodiesInHouses } from './bodies-in-houses.json';
export { default as bodiesInSigns } from './bodies-in-signs.json';
export { default as mahadashas } from './mahadashas.json';
export { default as moonNakshatras } from './moon-nakshatras.json';
export { default as portraitLines } from './portrait-lines.json';
export { default as rulersInHouses } from './rulers-in-houses.json';
