// `passages` and `transit-notes` hold the long text. Screens load them with `import()`.
export * from './chart-subjects';
export * from './subjects';
