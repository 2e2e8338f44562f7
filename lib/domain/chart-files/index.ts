// This module loads the zone data. App code imports its types, and loads readers-and-writers.ts.
export type { CsvColumn } from './formats/read-csv';
export { parseChartFile } from './parse-chart-file';
export type { ChartFileProblem } from './problems';
export type { ChartFile, ColumnFields, FileBirth, ParseOptions } from './types';
