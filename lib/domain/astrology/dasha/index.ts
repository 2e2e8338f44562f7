export * from './dasha-cycle';
export * from './dasha-system';
export * from './dasha-timeline';
export * from './nakshatra-system';
export * from './running-dasha';
export * from './vimshottari';
