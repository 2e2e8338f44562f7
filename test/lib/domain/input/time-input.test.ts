import { parseTimeInput } from '@/lib/domain/input/time-input';
import { describeInputError } from '@/lib/features/pickers/input-errors';
import { locale } from '@/test/support/locale';

test.each([
  ['6:30', '06:30'],
  ['0630', '06:30'],
  ['630pm', '18:30'],
  ['6.30 pm', '18:30'],
  ['6 P.M.', '18:00'],
  ['12:05 AM', '00:05'],
  ['12:05 PM', '12:05'],
  ['18:30 pm', '18:30'],
  ['18h30', '18:30'],
  ['0630 hrs', '06:30'],
  ['18.30 Hrs.', '18:30'],
  ['6-30 p.m.', '18:30'],
  ['06:30:00', '06:30'],
  ['6:30:45 pm', '18:30:45'],
  ['6-15 pm', '18:15'],
  ['6-00', '06:00'],
  ['6:30\u202fPM', '18:30'],
  [' ०६:३० ', '06:30'],
  ['Noon', '12:00'],
  ['सुबह 6:30', '06:30'],
  ['प्रात: ६.३० बजे', '06:30'],
  ['दिन में 11 बजे', '11:00'],
  ['दोपहर 12:15', '12:15'],
  ['दोपहर 1:15', '13:15'],
  ['शाम को 6 बजकर 5 मिनट', '18:05'],
  ['6:30 शाम', '18:30'],
  ['रात 11:00', '23:00'],
  ['रात्रि 22:10', '22:10'],
  ['रात 12:30', '00:30'],
  ['रात 2 बजे', '02:00'],
])('parses %j as %s', (text, value) => {
  expect(parseTimeInput(text)).toEqual({ value });
});

test.each([
  ['', /Enter a time/],
  ['6 बजे', /Add the minutes/],
  ['रात 12 बजे', /Midnight/],
  ['सुबह 18:30', /18 does not go with सुबह/],
  ['6', /Add the minutes/],
  ['6:3', /two digits/],
  ['24:00', /between two dates/],
  ['2400 hrs', /between two dates/],
  ['12 midnight', /between two dates/],
  ['25:00', /0 to 23/],
  ['6:60', /0 to 59/],
  ['6:30:60', /0 to 59/],
  ['10-11 pm', /reads as a range/],
  ['9-17', /reads as a range/],
  ['13:00 am', /13 does not go with am/],
  ['0:30 pm', /0 does not go with pm/],
  ['dawn', /Write the time like/],
])('rejects %j and names the cause', (text, expectedMessage) => {
  expect(describeInputError(parseTimeInput(text).error, locale)).toMatch(expectedMessage);
});
