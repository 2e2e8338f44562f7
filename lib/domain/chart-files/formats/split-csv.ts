import isEqual from 'fast-deep-equal';
import Papa from 'papaparse';

import { MAX_BIRTH_COUNT, MAX_COLUMN_COUNT } from '../limits';
import { ChartFileError } from '../problems';

import { recognizeHeaders } from './csv-headers';
import { unescapeCell } from './spreadsheet-text';

const DELIMITERS = [',', ';', '\t', '|'];
/** Titles and empty rows can precede the header. */
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 50_000;
const MIN_HEADER_FIELD_COUNT = 2;

export interface CsvRecord {
  rowNumber: number;
  values: string[];
}

/** The row and delimiter that give the most known headers. A title misleads Papa's own guess. */
function findHeader(text: string): { delimiter: string; rowNumber: number } | undefined {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    return data.map((values, index) => ({
      delimiter,
      rowNumber: index + 1,
      fieldCount: new Set(recognizeHeaders(values.map(unescapeCell)).filter(Boolean)).size,
    }));
  });
  return candidates
    .filter(({ fieldCount }) => fieldCount >= MIN_HEADER_FIELD_COUNT)
    .sort((left, right) => right.fieldCount - left.fieldCount)
    .at(0);
}

/** The header, if one is recognised, and the rows after it that are neither empty nor a repeat of it. */
export function splitCsv(text: string): { headers: string[] | null; records: CsvRecord[] } {
  const header = findHeader(text);
  const headerRowNumber = header?.rowNumber ?? 0;
  const records: CsvRecord[] = [];
  let headers: string[] | null = null;
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter:
      header?.delimiter ?? Papa.parse(text, { preview: 1, skipEmptyLines: true }).meta.delimiter,
    step({ data, errors }) {
      rowNumber++;
      if (errors.length > 0) throw new ChartFileError('quotes', String(rowNumber));
      if (data.slice(MAX_COLUMN_COUNT).some(Boolean)) throw new ChartFileError('tooManyColumns');
      const values = data.slice(0, MAX_COLUMN_COUNT).map(unescapeCell);
      if (rowNumber === headerRowNumber) headers = values;
      if (rowNumber < headerRowNumber || !values.some(Boolean) || isEqual(values, headers)) return;
      if (records.length === MAX_BIRTH_COUNT) throw new ChartFileError('tooManyBirths');
      records.push({ rowNumber, values });
    },
  });
  return { headers, records };
}
