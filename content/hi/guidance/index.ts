export { default as periodNotes } from './period-notes.json';
export { default as practices } from './practices.json';
export { default as topics } from './topics.json';
