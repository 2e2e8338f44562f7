import { formatReminderTime, listHourOptions } from '@/lib/features/reminders/reminder-time';
import { loadLanguage } from '@/lib/platform/i18n/language-packs';
import { createLocale } from '@/lib/platform/i18n/locale';
import { locale } from '@/test/support/locale';

const listHourLabels = (clockFormat, hour) =>
  listHourOptions(clockFormat, hour).map(({ label }) => label);

test.each([
  ['00:05', '12-hour', '12:05 AM'],
  ['12:00', '12-hour', '12:00 PM'],
  ['21:15', '12-hour', '9:15 PM'],
  ['21:15', '24-hour', '21:15'],
])('%s on a %s clock is %s', (time, clockFormat, expectedText) => {
  expect(formatReminderTime(time, clockFormat, locale)).toBe(expectedText);
});

test.each([
  ['00:05', 'रात 12:05'],
  ['08:00', 'सुबह 8:00'],
  ['20:59', 'शाम 8:59'],
  ['21:00', 'रात 9:00'],
])('%s on a 12-hour clock is %s in Hindi', async (time, expectedText) => {
  await loadLanguage('hi');

  expect(formatReminderTime(time, '12-hour', createLocale('hi', 'english'))).toBe(expectedText);
});

test('a 12-hour clock lists the hours from 12 to 11', () => {
  expect(listHourLabels('12-hour', 21).join(' ')).toBe('12 1 2 3 4 5 6 7 8 9 10 11');
});

test.each([
  [8, 0],
  [21, 12],
])('with hour %i selected, "12" stands for hour %i', (selectedHour, expectedHour) => {
  expect(listHourOptions('12-hour', selectedHour)[0]).toEqual({ label: '12', value: expectedHour });
});

test('a 24-hour clock lists the hours from 00 to 23', () => {
  const labels = listHourLabels('24-hour', 8);

  expect([labels.length, labels[0], labels[23]]).toEqual([24, '00', '23']);
});
