import { detectDateOrder } from '../cells/date-cell';
import { normalizeCells } from '../cells/normalize-cells';
import { splitDateCell } from '../cells/timestamp-cells';
import type { BirthField, Cells, ColumnFields, SourceRow } from '../types';

import { assignContinuationColumns } from './continuation-columns';
import { recognizeHeaders } from './csv-headers';
import { splitCsv } from './split-csv';

export interface CsvColumn {
  /** Empty in a file without a header. */
  header: string;
  /** The column's first value. */
  sample: string;
  field: BirthField | null;
}

/** The "W" of "Longitude (W)" or "Long [° West]". */
const HEADER_DIRECTION_PATTERN = /[([](?:deg)?[° ]*([nsew])(?:orth|outh|ast|est)?[)\]]/i;

/** Appends the header's compass letter to an unsigned coordinate that has none. */
function applyHeaderDirections(
  values: string[],
  headers: string[] | null,
  fields: ColumnFields,
): string[] {
  return values.map((value, index) => {
    if (fields[index] !== 'latitude' && fields[index] !== 'longitude') return value;
    const direction = HEADER_DIRECTION_PATTERN.exec(headers?.[index] ?? '')?.[1];
    return direction && /^\d[^nsew]*$/i.test(value) ? `${value} ${direction}` : value;
  });
}

/** Columns of the same field are joined: a first and last name, a town and country, a time and "pm". */
function collectCells(values: string[], fields: ColumnFields): Cells {
  const cells: Cells = {};
  fields.forEach((field, index) => {
    if (!field || !values[index]) return;
    const separator = field === 'place' || field === 'note' ? ', ' : ' ';
    cells[field] = cells[field] ? cells[field] + separator + values[index] : values[index];
  });
  return normalizeCells(cells);
}

/** True if a required field has no column. */
export function lacksRequiredColumn(columns: CsvColumn[]): boolean {
  const hasFields = (...names: BirthField[]): boolean =>
    names.every((name) => columns.some(({ field }) => field === name));
  const hasDate = hasFields('date') || hasFields('day', 'month', 'year');
  const hasPlace =
    hasFields('place') || hasFields('coordinates') || hasFields('latitude', 'longitude');
  return !hasFields('name') || !hasDate || !hasPlace;
}

/** True if every birth would lose its time because that column's header is not recognised. */
export function hasUnassignedTimes(columns: CsvColumn[]): boolean {
  const holdsTime = ({ sample }: CsvColumn): boolean => /\d:\d\d|\d ?[ap]m\b/i.test(sample);
  const hasTimeColumn = columns.some(
    (column) =>
      column.field === 'time' ||
      column.field === 'hour' ||
      (column.field === 'date' && holdsTime(column)),
  );
  return (
    !hasTimeColumn &&
    columns.some((column) => !column.field && (holdsTime(column) || /time/i.test(column.header)))
  );
}

export function readCsv(
  text: string,
  assignedFields?: ColumnFields,
): { rows: SourceRow[]; columns: CsvColumn[] } {
  // Papa accepts only one kind of line ending in a file.
  const { headers, records } = splitCsv(text.replace(/\r\n?/g, '\n'));
  const fields =
    assignedFields ??
    (headers ? assignContinuationColumns(recognizeHeaders(headers), headers, records) : []);
  const columnCount = headers?.length ?? Math.max(0, ...records.map(({ values }) => values.length));
  const columns = Array.from({ length: columnCount }, (_, index) => ({
    header: headers?.[index] ?? '',
    sample: records.find(({ values }) => values[index])?.values[index] ?? '',
    field: fields[index] ?? null,
  }));

  const hasIstHeader = columns.some(
    ({ field, header }) => field === 'time' && /\bist\b/i.test(header),
  );
  const rows = records.map(({ rowNumber, values }) => {
    const cells = collectCells(applyHeaderDirections(values, headers, fields), fields);
    return {
      rowNumber,
      cells: hasIstHeader && cells.time ? { offset: 'ist', ...cells } : cells,
      hasExtraCells: values.slice(columnCount).some(Boolean),
    };
  });
  const dateOrder = detectDateOrder(rows.map(({ cells }) => splitDateCell(cells).date));
  return { rows: rows.map((row) => ({ ...row, dateOrder })), columns };
}
