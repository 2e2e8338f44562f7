import Papa from 'papaparse';

import { parseChartFile } from '@/lib/domain/chart-files';
import { createChartFile } from '@/test/support/chart-files';

const DELHI_ROW = {
  name: 'Asha',
  date: '1990-06-15',
  time: '06:30',
  lat: '28.61',
  lon: '77.21',
  tz: '5.5',
};
const NEW_YORK = { lat: '40.71', lon: '-74.01' };
const REPEATED_HOUR = { ...NEW_YORK, date: '2021-11-07', time: '01:30', tz: 'America/New_York' };

function parseCells(cells, options) {
  return parseChartFile(
    createChartFile('a.csv', Papa.unparse([{ ...DELHI_ROW, ...cells }])),
    options,
  );
}

test.each([
  '1990,6,15',
  '15/06/1990',
  '6/15/1990',
  '15.6.1990',
  '15-Jun-1990',
  'Friday, June 15th, 1990',
  '19900615',
  '33039',
  '१५-०६-१९९०',
  '15 जून 1990',
  'शुक्रवार, १५ जून १९९०',
  '1990-06-15 00:00:00',
  '="1990-06-15"',
])('the date %s is read', (date) => {
  expect(parseCells({ date }).births).toMatchObject([{ date: '1990-06-15', time: '06:30:00' }]);
});

test.each([
  '18:30',
  '6:30:00 PM',
  '6.30 pm',
  '6:30 PM IST',
  '1830',
  'शाम 6:30',
  'सायं ६:३० बजे',
  'शाम को 6 बजकर 30 मिनट',
  '0.7708333',
  '18:30:00.000',
  '1899-12-30 18:30:00',
])('the time %s is read', (time) => {
  expect(parseCells({ time }).births).toMatchObject([{ time: '18:30:00' }]);
});

test.each([
  '5,5',
  '5.50',
  '+05:30',
  '+0530',
  'GMT+5:30',
  'h5e30',
  '5:30E',
  'IST',
  'asia/calcutta',
  '',
])('the zone "%s" is read', (tz) => {
  expect(parseCells({ tz }).births).toMatchObject([
    { offsetSeconds: 19_800, contradictsZone: false },
  ]);
});

test.each([
  [{ time: 'Unknown' }, { time: null }],
  [{ time: 'अज्ञात' }, { time: null }],
  [{ date: '15 फ़रवरी 1990' }, { date: '1990-02-15' }],
  [{ time: 'लगभग सुबह 6 बजे' }, { time: '06:00:00', warnings: ['approximateTime'] }],
  [
    { time: '', date: '15 जून 1990, शाम 6:30 बजे' },
    { date: '1990-06-15', time: '18:30:00' },
  ],
  [{ time: '', date: '15 जून 1990 6:30 शाम' }, { time: '18:30:00' }],
  [
    { time: '', tz: '', date: '1990-06-15T01:00:00Z' },
    { time: '01:00:00', offsetSeconds: 0, contradictsZone: true },
  ],
  [
    { time: '', date: '33039.25' },
    { time: '06:00:00', warnings: ['serialDate'] },
  ],
  [
    { time: '', date: '1990-06-15 00:00' },
    { time: null, warnings: ['midnight'] },
  ],
  [{ time: '6:30', 'AM/PM': 'PM' }, { time: '18:30:00' }],
  [{ tz: '+00:00' }, { offsetSeconds: 0, zoneOffsets: [19_800], contradictsZone: true }],
  [
    { ...NEW_YORK, tz: '-5', dst: 'yes' },
    { offsetSeconds: -14_400, contradictsZone: false },
  ],
  [
    { lat: '2.861E+01', lon: '7.721E+01' },
    { latitude: 28.61, longitude: 77.21 },
  ],
  [{ lon: '77e12' }, { longitude: 77.2 }],
  [{ lat: '77.21', lon: '28.61' }, { warnings: ['doubtfulPosition'] }],
  [
    { name: 'A'.repeat(41) },
    { name: 'A'.repeat(40), note: 'A'.repeat(41), warnings: ['shortened'] },
  ],
])('%j gives %j', (cells, expected) => {
  expect(parseCells(cells).births).toMatchObject([expected]);
});

test.each([
  [{ name: ' ' }, 'noName'],
  [{ date: '' }, 'noDate'],
  [{ date: '1990' }, 'date'],
  [{ date: '1990-02-30' }, 'date'],
  [{ date: '1990-06-14T18:30:00Z' }, 'date'],
  [{ date: '15/06/90' }, 'twoDigitYear'],
  [{ date: '03/04/1990' }, 'dateOrder'],
  [{ date: '1799-12-31' }, 'dateRange'],
  [{ time: '10:00-11:00' }, 'time'],
  [{ time: '0.25' }, 'time'],
  [{ time: '6.5' }, 'time'],
  [{ tolerance: '500' }, 'tolerance'],
  [{ tz: '5.30' }, 'offset'],
  [{ tz: '330' }, 'offset'],
  [{ tz: 'EST' }, 'offset'],
  [{ tz: 'Asia/Delhi' }, 'offset'],
  [{ tz: '-5.5' }, 'westPositive'],
  [{ lon: '-77.21' }, 'westPositive'],
  [{ lon: '5.00E+43' }, 'scientificNotation'],
  [{ lat: '91' }, 'latitude'],
  [{ lat: '0', lon: '0' }, 'noPlace'],
  [{ lat: '', place: 'Pune' }, 'placeOnly'],
  [REPEATED_HOUR, 'ambiguousOffset'],
])('%j is the problem %s', (cells, code) => {
  expect(parseCells(cells)).toMatchObject({ births: [], problems: [{ code, rowNumber: 2 }] });
});

test.each([
  [{ dateOrder: 'dayFirst' }, { date: '03/04/1990' }, { date: '1990-04-03' }],
  [{ dateOrder: 'monthFirst' }, { date: '03/04/1990' }, { date: '1990-03-04' }],
  [
    { westPositive: 'both' },
    { lon: '-77.21', tz: '-5.5' },
    { longitude: 77.21, offsetSeconds: 19_800 },
  ],
  [
    { westPositive: 'both' },
    { lon: '77E12', tz: 'UTC+5:30' },
    { longitude: 77.2, offsetSeconds: 19_800 },
  ],
  [{ ambiguousOffset: 'coverAll' }, REPEATED_HOUR, { possibleOffsets: [-14_400, -18_000] }],
])('the answer %j reads %j', (options, cells, expected) => {
  expect(parseCells(cells, options).births).toMatchObject([expected]);
});

test('a birth after `now` is rejected', () => {
  const now = new Date('1990-06-15T00:59:00Z');

  expect(parseCells({}, { now }).problems).toMatchObject([{ code: 'dateRange' }]);
});

test('IST after a time is the offset of a birth abroad', () => {
  const { births } = parseCells(
    { ...NEW_YORK, time: '06:30 (IST)', tz: '' },
    { westPositive: 'none' },
  );

  expect(births).toMatchObject([{ offsetSeconds: 19_800, contradictsZone: true }]);
});

test.each(['6:30 approx', '~6:30', 'Around 6.30 am', '6:30 IST (approx.)'])(
  'the time %s is approximate',
  (time) => {
    expect(parseCells({ time }).births).toMatchObject([
      { time: '06:30:00', toleranceMinutes: 30, warnings: ['approximateTime'] },
    ]);
  },
);

test.each(['N.A.', 'NK', 'not available'])('the time %s is unknown', (time) => {
  expect(parseCells({ time }).births).toMatchObject([{ time: null }]);
});

test('the nearest zone decides the offset in Amritsar, near a border', () => {
  const { births } = parseCells(
    { lat: '31.63', lon: '74.87', tz: '' },
    { ambiguousOffset: 'nearestZone' },
  );

  expect(births).toMatchObject([{ zone: 'Asia/Kolkata', possibleOffsets: [19_800] }]);
});
