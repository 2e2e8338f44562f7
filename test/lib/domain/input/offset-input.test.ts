import { parseOffsetInput } from '@/lib/domain/input/offset-input';
import { describeInputError } from '@/lib/features/pickers/input-errors';
import { locale } from '@/test/support/locale';

test.each([
  ['', null],
  ['+5:30', 19_800],
  ['GMT +0530', 19_800],
  ['+५:४५', 20_700],
  ['−8', -28_800],
  ['-0:30', -1800],
  ['UTC', 0],
  ['UTC + 5 30', 19_800],
])('parses %j as %j', (text, value) => {
  expect(parseOffsetInput(text)).toEqual({ value });
});

test.each([
  ['5:30', /east of Greenwich/],
  ['+5.30', /minutes or part of an hour/],
  ['+17', /Offsets run from/],
  ['+1 0', /Write the offset like/],
  ['+5:3 0', /Write the offset like/],
  ['IST', /Write the offset like/],
])('rejects %j and names the cause', (text, expectedMessage) => {
  expect(describeInputError(parseOffsetInput(text).error, locale)).toMatch(expectedMessage);
});
