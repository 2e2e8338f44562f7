import { formatFileName } from '@/lib/platform/i18n/format-file-name';

test.each([
  ['Asha Rao birth chart', 'Asha-Rao-birth-chart.pdf'],
  ['<b>&"x" birth chart', 'b-x-birth-chart.pdf'],
  ['../../a/b birth chart', 'a-b-birth-chart.pdf'],
  ['आरव 🌙 birth chart', 'आरव-birth-chart.pdf'],
  ['प्रिया birth chart', 'प्रिया-birth-chart.pdf'],
  ['❤️ birth chart', 'birth-chart.pdf'],
])('the title %s gives the file name %s', (title, expected) => {
  expect(formatFileName(title, 'pdf')).toBe(expected);
});
