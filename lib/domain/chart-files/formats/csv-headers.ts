import { splitSearchWords } from '@/lib/contract/search-text';

import { MAX_VALUE_LENGTH } from '../limits';
import { BIRTH_FIELDS, type BirthField, type ColumnFields } from '../types';

/** Headers in lower case, without spaces, punctuation or the words "of" and "birth". */
const HEADER_PATTERNS: Record<BirthField, RegExp> = {
  name: /^((full|first|given|middle|last|sur|family|persons?|client|candidate|native|chart)?name(of(the)?(person|native))?|person|native|naam|नाम)$/,
  date: /^((local)?date(time)?|dob|born|bday|janma?(tithi|tarikh)|(जन्म)?(तिथि|तारीख|दिनांक))([dmy]{6,9})?$/,
  time: /^((local)?time|tob|ampm|janma?samay|(जन्म)?समय)(hhmm(ss)?|ist)?$/,
  place:
    /^(place(name)?|pob|location|city(town)?|town|janma?sthan|village|district|state|country|(जन्म)?स्थान)$/,
  latitude: /^(lat(t?itude)?(deg|min|sec|dir)?|ns|अक्षांश)$/,
  longitude: /^((lon|long|lng|longt?itude)(deg|min|sec|dir)?|ew|देशांतर)$/,
  coordinates: /^(coord(inate)?s|lat(itude)?(lon|long|lng|longitude))$/,
  zone: /^(iana)?(timezone|t?zone|tz)(id|name)?$/,
  offset: /^((utc|gmt|tz|timezone|zone)?offset(hours)?|gmt|(utc|gmt|time)diff(erence)?)$/,
  daylight: /^(dst|daylight(savings?)?(time)?|summertime)$/,
  group: /^(group|category|folder|relation(ship)?|समूह)$/,
  note: /^(note|comment|remark)s?$/,
  tolerance: /^(time)?tolerance(min|minutes)?$/,
  accuracy: /^positionaccuracy$/,
  day: /^(day|dd)$/,
  month: /^month$/,
  year: /^(year|yyyy)$/,
  hour: /^(hours?|hrs?|hh)$/,
  minute: /^(minute|min)s?$/,
  second: /^(second|sec)s?$/,
};
const BIRTH_HEADER_PATTERN = /birth|born|^[dt]\.?o\.?b|janm|जन्म/i;
const GENERIC_HEADER_PATTERN = /^(date|time)$/i;

/** The field that a header such as "Date of Birth (DD/MM/YYYY)" or "birthTime" names. */
function recognizeHeader(header: string): BirthField | null {
  if (header.length > MAX_VALUE_LENGTH) return null;
  const key = splitSearchWords(header.replace(/[([].*/s, ''))
    .join('')
    .replace(/^birthday$/, 'date')
    .replace(/(of)?birth/, '');
  const field = BIRTH_FIELDS.find((name) => HEADER_PATTERNS[name].test(key)) ?? null;
  // "Time (UTC)" is not the clock time at the birthplace.
  const isUniversalTime = (field === 'time' || field === 'date') && /\b(utc?|gmt)\b/i.test(header);
  return isUniversalTime ? null : field;
}

export function recognizeHeaders(headers: string[]): ColumnFields {
  const fields = headers.map(recognizeHeader);
  // Beside "Month" and "Year", a column named "Date" or "Birth day" holds the day.
  const lacksDay = fields.includes('month') && fields.includes('year') && !fields.includes('day');
  const birthFields = fields.filter((_, index) => BIRTH_HEADER_PATTERN.test(headers[index]));
  return fields.map((field, index) => {
    // Beside "Date of birth", a column named "Date" is that of another event, such as a visit.
    if (birthFields.includes(field) && GENERIC_HEADER_PATTERN.test(headers[index])) return null;
    return lacksDay && field === 'date' ? 'day' : field;
  });
}
