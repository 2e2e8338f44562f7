import { findMonthNumber } from '@/lib/domain/input/month-names';

test.each(['en', 'hi'])('finds every month by its CLDR name in %s', (language) => {
  const format = new Intl.DateTimeFormat(language, { month: 'long' });
  const names = Array.from({ length: 12 }, (_, index) => format.format(new Date(2000, index)));

  const numbers = names.map((name) => findMonthNumber(name.toLowerCase()));

  expect(numbers).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
});

test.each(['ju', 'जु', 'सावन'])('%s names no month', (word) => {
  expect(findMonthNumber(word)).toBe(0);
});
