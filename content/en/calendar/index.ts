export { default as ekadashis } from './ekadashis.json';
export { default as explanations } from './explanations.json';
export { default as observances } from './observances.json';
