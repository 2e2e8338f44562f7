// This module loads the zone data. App code reaches it only through `import()`.
export type { CsvColumn } from './formats/read-csv';
export { formatCsvFile } from './formats/write-csv';
export { formatJhdFile, isBirthUncertain } from './formats/write-jhd';
export { parseChartFile } from './parse-chart-file';
export { parseRow } from './parse-row';
export type { ChartFileProblem } from './problems';
export { readChartFile } from './read-chart-file';
export type { ChartFile, ColumnFields, FileBirth, ParseOptions } from './types';
