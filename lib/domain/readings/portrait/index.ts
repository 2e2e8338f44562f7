export * from './select-features';
export * from './traits';
export * from './western-sun-sign';
