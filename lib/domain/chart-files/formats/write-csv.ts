import Papa from 'papaparse';

import type { BirthProfile } from '@/lib/contract/records';
import type { Zones } from '@/lib/domain/zones';

import type { BirthField } from '../types';

import { formatProfileCells } from './profile-cells';
import { CONVERTIBLE_CELL_PATTERN } from './spreadsheet-text';

/** Excel reads a file as UTF-8 only if it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\ufeff';

/** The headers are part of the format, and are not translated. */
const COLUMNS: [BirthField, string][] = [
  ['name', 'Name'],
  ['date', 'Date'],
  ['time', 'Time'],
  ['tolerance', 'Tolerance (minutes)'],
  ['offset', 'UTC offset'],
  ['zone', 'Time zone'],
  ['place', 'Place'],
  ['latitude', 'Latitude'],
  ['longitude', 'Longitude'],
  ['accuracy', 'Position accuracy'],
  ['group', 'Group'],
  ['note', 'Note'],
];

/** Prefixes an apostrophe to each cell that a spreadsheet would not keep as text. */
export function formatCsvFile(profiles: BirthProfile[], zones: Zones): string {
  const fields = COLUMNS.map(([, header]) => header);
  const data = profiles
    .map((profile) => formatProfileCells(profile, zones))
    .map((cells) => COLUMNS.map(([field]) => cells[field]));
  const table = Papa.unparse({ fields, data }, { escapeFormulae: CONVERTIBLE_CELL_PATTERN });
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
