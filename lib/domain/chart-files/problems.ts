type FileProblemCode =
  | 'empty'
  | 'workbook'
  | 'encoding'
  | 'json'
  | 'tooLarge'
  | 'tooManyBirths'
  | 'tooManyColumns'
  | 'quotes'
  | 'columns'
  | 'jhd';
type RowProblemCode =
  | 'extraCells'
  | 'longValue'
  | 'noName'
  | 'noDate'
  | 'date'
  | 'twoDigitYear'
  | 'dateRange'
  | 'time'
  | 'tolerance'
  | 'noPlace'
  | 'latitude'
  | 'longitude'
  | 'scientificNotation'
  | 'offset'
  | 'daylight';
/** Problems that an answer in `ParseOptions` resolves. */
type QuestionCode = 'dateOrder' | 'westPositive' | 'ambiguousOffset' | 'placeOnly';
export type ProblemCode = FileProblemCode | RowProblemCode | QuestionCode;

export interface ChartFileProblem {
  code: ProblemCode;
  /** The text that caused the problem. */
  value: string;
  /** Null for a problem of the whole file. */
  rowNumber: number | null;
  /** The name in that row, or an empty string. */
  name: string;
}

export class ChartFileError extends Error {
  readonly code: ProblemCode;
  readonly value: string;

  constructor(code: ProblemCode, value = '') {
    super(`Chart file problem "${code}"`);
    this.code = code;
    this.value = value;
  }
}

const MAX_QUOTED_LENGTH = 200;

/** Rethrows anything but a ChartFileError. */
export function convertToProblem(
  error: unknown,
  rowNumber: number | null = null,
  name = '',
): ChartFileProblem {
  if (!(error instanceof ChartFileError)) throw error;
  return {
    code: error.code,
    value: error.value.slice(0, MAX_QUOTED_LENGTH),
    rowNumber,
    name: name.slice(0, MAX_QUOTED_LENGTH),
  };
}
