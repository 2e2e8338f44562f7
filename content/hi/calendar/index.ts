export { default as ekadashis } from './ekadashis.json';
export { default as explanations } from './explanations.json';
export { default as family } from './family.json';
export { default as muhurta } from './muhurta.json';
export { default as observances } from './observances.json';
