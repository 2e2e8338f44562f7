import * as zones from '@/lib/domain/zones';

import { parseRow } from './parse-row';
import type { ChartFileProblem } from './problems';
import { readChartFile } from './read-chart-file';
import type { ChartFile, ColumnFields, FileBirth, ParseOptions } from './types';

/** Reads a .jhd, AAF or CSV file. A row that is invalid or still needs an answer is in `problems`. */
export function parseChartFile(
  file: ChartFile,
  options: ParseOptions & { columnFields?: ColumnFields } = {},
): { births: FileBirth[]; problems: ChartFileProblem[] } {
  const { rows, problem } = readChartFile(file, options.columnFields);
  const results = problem ? [problem] : rows.map((row) => parseRow(row, options, zones));
  return {
    births: results.filter((result) => 'date' in result),
    problems: results.filter((result) => 'code' in result),
  };
}
