export * from './chart-subjects';
export * from './subjects';
