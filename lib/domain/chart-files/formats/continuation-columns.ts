import type { BirthField, ColumnFields } from '../types';

import type { CsvRecord } from './split-csv';

/** A column after one of `previousFields` belongs to `field` if a value of it matches `pattern`. */
const SUFFIX_RULES: { field: BirthField; previousFields: ColumnFields; pattern: RegExp }[] = [
  {
    field: 'time',
    previousFields: ['time', 'hour', 'minute', 'second'],
    pattern: /^[ap]\.?m\.?$/i,
  },
  { field: 'latitude', previousFields: ['latitude'], pattern: /^(n|s|north|south)$/i },
  { field: 'longitude', previousFields: ['longitude'], pattern: /^(e|w|east|west)$/i },
];
const ARC_MINUTES_PATTERN = /^[0-5]?\d$/;

function findContinuedField(
  previousField: BirthField | null,
  header: string,
  values: string[],
): BirthField | null {
  const hasMatch = (pattern: RegExp): boolean => values.some((value) => pattern.test(value));
  // A spreadsheet saves a header that spans degrees, minutes and seconds in its first column only.
  const followsCoordinate = previousField === 'latitude' || previousField === 'longitude';
  if (followsCoordinate && header === '' && hasMatch(ARC_MINUTES_PATTERN)) return previousField;

  const rule = SUFFIX_RULES.find(({ previousFields }) => previousFields.includes(previousField));
  return rule && hasMatch(rule.pattern) ? rule.field : null;
}

/** Assigns each unrecognised column that completes the one before it, as "pm" or "W" does. */
export function assignContinuationColumns(
  recognizedFields: ColumnFields,
  headers: string[],
  records: CsvRecord[],
): ColumnFields {
  const fields = [...recognizedFields];
  for (let index = 1; index < fields.length; index++) {
    if (fields[index] || !fields[index - 1]) continue;
    const values = records.map((record) => record.values[index] ?? '');
    fields[index] = findContinuedField(fields[index - 1], headers[index], values);
  }
  return fields;
}
