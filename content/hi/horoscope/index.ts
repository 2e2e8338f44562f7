export { default as backgrounds } from './backgrounds.json';
export { default as colors } from './colors.json';
export { default as dayClosings } from './day-closings.json';
export { default as dayNakshatras } from './day-nakshatras.json';
export { default as dayOpenings } from './day-openings.json';
export { default as events } from './events.json';
export { default as monthThemes } from './month-themes.json';
export { default as weekThemes } from './week-themes.json';
