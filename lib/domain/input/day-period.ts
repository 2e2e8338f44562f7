/** Each names the twelve hours from `firstHour`: रात 11 is 23:00, and रात 2 is 02:00. */
const DAY_PERIODS = [
  { pattern: /a\.? ?(m\.?)?$/, firstHour: 0, name: 'am' },
  { pattern: /p\.? ?(m\.?)?$/, firstHour: 12, name: 'pm' },
  { pattern: /सुबह|सवेरे|भोर|प्रात[ः:]?(काल)?|पूर्वाह्न/, firstHour: 0 },
  { pattern: /दिन/, firstHour: 6 },
  { pattern: /दोपहर( बाद)?/, firstHour: 9 },
  { pattern: /शाम|सायं(काल)?|अपराह्न/, firstHour: 12 },
  { pattern: /रात्रि|रात/, firstHour: 18 },
];

interface DayPeriod {
  name: string;
  firstHour: number;
}

/** Separates "6:30 pm" or "शाम 6:30" into its clock reading and its day period, if it has one. */
export function splitDayPeriod(text: string): { digits: string; period?: DayPeriod } {
  for (const { pattern, firstHour, name } of DAY_PERIODS) {
    const match = pattern.exec(text);
    if (!match) continue;
    return {
      digits: text.replace(pattern, '').trim(),
      period: { name: name ?? match[0], firstHour },
    };
  }
  return { digits: text };
}

/** The hour from 0 to 23 within `period` at which a 12-hour clock shows `hour`. */
export function getHourOfDay(hour: number, { firstHour }: DayPeriod): number {
  return (firstHour + ((hour + 24 - firstHour) % 12)) % 24;
}
