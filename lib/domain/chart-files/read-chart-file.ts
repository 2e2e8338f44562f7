import { AAF_RECORD_PATTERN, readAafRows } from './formats/read-aaf';
import {
  hasUnassignedTimes,
  lacksRequiredColumn,
  readCsv,
  type CsvColumn,
} from './formats/read-csv';
import { readJhdRow } from './formats/read-jhd';
import { MAX_FILE_BYTES } from './limits';
import { ChartFileError, convertToProblem, type ChartFileProblem } from './problems';
import type { ChartFile, ColumnFields, SourceRow } from './types';

/** The signatures of ZIP (.xlsx, .ods, .numbers) and of the older .xls. */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

export interface ChartFileContent {
  rows: SourceRow[];
  /** Only for a CSV file. */
  columns?: CsvColumn[];
  /** Why the file has no rows. */
  problem?: ChartFileProblem;
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ChartFileError('encoding');
  }
}

function readContent({ name, bytes }: ChartFile, columnFields?: ColumnFields): ChartFileContent {
  if (bytes.length > MAX_FILE_BYTES) throw new ChartFileError('tooLarge');
  if (
    WORKBOOK_SIGNATURES.some((signature) => signature.every((byte, index) => bytes[index] === byte))
  ) {
    throw new ChartFileError('workbook');
  }
  const text = decodeText(bytes);
  // UTF-16 without a byte order mark can be valid UTF-8.
  if (text.includes('\0')) throw new ChartFileError('encoding');
  if (/^\s*\[?\s?\{/.test(text)) throw new ChartFileError('json');

  if (/\.jhd$/i.test(name)) return { rows: [readJhdRow(text, name)] };
  const isAaf = /\.aaf$/i.test(name) || (!/\.csv$/i.test(name) && AAF_RECORD_PATTERN.test(text));
  return isAaf ? { rows: readAafRows(text) } : readCsv(text, columnFields);
}

/** Splits a file into rows for `parseRow`. `columnFields` replaces a CSV file's recognised columns. */
export function readChartFile(file: ChartFile, columnFields?: ColumnFields): ChartFileContent {
  try {
    const { rows, columns } = readContent(file, columnFields);
    if (rows.length === 0) throw new ChartFileError('empty');
    if (
      columns &&
      (lacksRequiredColumn(columns) || (!columnFields && hasUnassignedTimes(columns)))
    ) {
      return { rows: [], columns, problem: convertToProblem(new ChartFileError('columns')) };
    }
    return { rows, columns };
  } catch (error) {
    return { rows: [], problem: convertToProblem(error) };
  }
}
