export * from './chart-subjects';
export * from './subjects';
export * from './themes';
