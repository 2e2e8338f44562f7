import { parseDateParts } from '@/lib/domain/input/date-input';
import { describeInputError } from '@/lib/features/pickers/input-errors';
import { locale } from '@/test/support/locale';

test.each([
  ['5', '6', '1990', '1990-06-05'],
  ['१५', '6', '१९९०', '1990-06-15'],
  ['29', '2', '2000', '2000-02-29'],
])('parses day %s, month %s, year %s', (day, month, year, value) => {
  expect(parseDateParts({ day, month, year })).toEqual({ value });
});

test.each([
  ['15', '', '1990', /day, month and year/],
  ['0', '6', '1990', /1 to 31/],
  ['15', '6', '90', /four digits/],
  ['29', '2', '1900', /February 1900 has only 28 days/],
])('rejects day %j, month %j, year %j', (day, month, year, expectedMessage) => {
  expect(describeInputError(parseDateParts({ day, month, year }).error, locale)).toMatch(
    expectedMessage,
  );
});

test.each([
  ['1900-03-10', '1900-03-23'],
  ['1900-02-29', '1900-03-13'],
  // The October Revolution, and Tolstoy's birth.
  ['1917-10-25', '1917-11-07'],
  ['1828-08-28', '1828-09-09'],
])('Julian %s is Gregorian %s', (julianDate, value) => {
  const [year, month, day] = julianDate.split('-');

  expect(parseDateParts({ day, month, year }, 'julian')).toEqual({ value });
});
