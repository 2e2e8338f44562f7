import type { Place } from '@/lib/contract/places';
import type { Calendar } from '@/lib/domain/input/date-input';

export interface ChartFile {
  name: string;
  bytes: Uint8Array;
}

export const BIRTH_FIELDS = [
  'name',
  'date',
  'time',
  'place',
  'latitude',
  'longitude',
  'coordinates',
  'zone',
  'offset',
  'daylight',
  'group',
  'note',
  'tolerance',
  'accuracy',
  'day',
  'month',
  'year',
  'hour',
  'minute',
  'second',
] as const;
export type BirthField = (typeof BIRTH_FIELDS)[number];

/** The text of one birth. Every format is read into cells, so all share one validation. */
export type Cells = Partial<Record<BirthField, string>>;

/** The field of each CSV column, or null for a column that is not imported. */
export type ColumnFields = (BirthField | null)[];

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Which numbers without a compass letter count west as positive. */
export const WEST_POSITIVE_CHOICES = ['none', 'longitudes', 'offsets', 'both'] as const;
export type WestPositive = (typeof WEST_POSITIVE_CHOICES)[number];

export const AMBIGUOUS_OFFSET_CHOICES = ['nearestZone', 'coverAll', 'skip'] as const;

export interface SourceRow {
  /** The row in a spreadsheet, or the record of an AAF file, from 1. Null for a .jhd file. */
  rowNumber: number | null;
  cells: Cells;
  /** True if a CSV row has text beyond the last header. */
  hasExtraCells?: boolean;
  /** The order that the file's unambiguous dates agree on. */
  dateOrder?: DateOrder;
  calendar?: Calendar;
  /** The birth instant in UT, if the file also states it. */
  julianDay?: number;
}

/** The user's answers to the problems of the same names, and to `placeOnly`. */
export interface ParseOptions {
  dateOrder?: DateOrder;
  westPositive?: WestPositive;
  ambiguousOffset?: (typeof AMBIGUOUS_OFFSET_CHOICES)[number];
  /** Confirmed places, keyed by the name in the file. */
  places?: ReadonlyMap<string, Place>;
  /** Later births are rejected. */
  now?: Date;
}

export type BirthWarning =
  | 'shortened'
  | 'serialDate'
  | 'midnight'
  | 'approximateTime'
  | 'oldStyle'
  | 'julianDay'
  | 'doubtfulPosition';

export interface FileBirth {
  rowNumber: number | null;
  name: string;
  /** Gregorian `YYYY-MM-DD`. */
  date: string;
  /** `HH:mm:ss`, or null if unknown. */
  time: string | null;
  toleranceMinutes: number | null;
  /** East of UTC. It is the first of `possibleOffsets`. */
  offsetSeconds: number;
  /** More than one if the offset is uncertain. */
  possibleOffsets: number[];
  /** The offsets that clocks in `zone` can have shown at the birth. */
  zoneOffsets: number[];
  contradictsZone: boolean;
  zone: string;
  latitude: number;
  longitude: number;
  isPositionApproximate: boolean;
  placeLabel: string;
  groupName: string | null;
  note: string | null;
  warnings: BirthWarning[];
}
