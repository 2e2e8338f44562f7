import { parseChartFile } from '@/lib/domain/chart-files';
import { MAX_BIRTH_COUNT } from '@/lib/domain/chart-files/limits';
import { createChartFile } from '@/test/support/chart-files';

const HEADER = 'Name,Date,Time,Lat,Lon';
const ROW = 'Asha Rao,1990-06-15,06:30,28.61,77.21';
const BIRTH = {
  name: 'Asha Rao',
  date: '1990-06-15',
  time: '06:30:00',
  offsetSeconds: 19_800,
  latitude: 28.61,
  longitude: 77.21,
};

const parseCsv = (content, options) => parseChartFile(createChartFile('a.csv', content), options);

test.each([
  ['a byte order mark and mixed line endings', `\ufeff${HEADER}\r\n\n${ROW}\r`],
  [
    'a title, semicolons and decimal commas',
    'Births, 2026\n;;\nName;DOB;TOB;Lat;Lng\nAsha Rao;15.06.1990;6:30;28,61;77,21',
  ],
  ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
  ['a repeated header', `${HEADER}\n${ROW}\n${HEADER}`],
  [
    'decorated headers',
    `FULL_NAME,Date of Birth (yyyy-mm-dd),birthTime,Latitude [°],Long.\n${ROW}`,
  ],
  ['informal headers', `Name of Native,Janm Tithi,Janm Samay,Lattitude,Longtitude\n${ROW}`],
  ['the whole time under "Hour"', `Name,Date,Hour of birth,Lat,Lon\n${ROW}`],
  [
    'split fields',
    'First name,Surname,Date,Month,Year,Hour,Min,Coordinates\nAsha,Rao,15,June,1990,6,30,"28.61, 77.21"',
  ],
])('a file with %s is read', (_, text) => {
  expect(parseCsv(text)).toMatchObject({ births: [BIRTH], problems: [] });
});

test('a compass letter in a header gives the sign of its coordinates', () => {
  const { births } = parseCsv('Name,Date,Lat (S),Long (°W)\nAna,1990-06-15,23.55,46.63');

  expect(births).toMatchObject([{ latitude: -23.55, longitude: -46.63 }]);
});

test.each([
  ['Time,', '6:30,PM'],
  ['Time,AM or PM', '6:30,p.m.'],
  ['Hour,Minute,Meridiem', '6,30,PM'],
])('"pm" in the last of the columns "%s" applies to the time', (headers, values) => {
  const { births } = parseCsv(`Name,Date,${headers},Lat,Lon\nAsha,1990-06-15,${values},28,77`);

  expect(births).toMatchObject([{ time: '18:30:00' }]);
});

test.each([
  ['Lat,Hemisphere,Lon,Direction', '0.25,S,78.5,West'],
  ['Lat,,,Lon,,', '0,15,S,78,30,W'],
])('coordinates that are split over the columns "%s" are joined', (headers, values) => {
  const { births } = parseCsv(`Name,Date,${headers}\nAna,1990-06-15,${values}`);

  expect(births).toMatchObject([{ latitude: -0.25, longitude: -78.5 }]);
});

test.each([
  ['Age', '36'],
  ['', 'ask again'],
])('the column "%s" with "%s" is not part of the longitude before it', (header, value) => {
  expect(parseCsv(`${HEADER},${header}\n${ROW},${value}`).births).toMatchObject([BIRTH]);
});

test.each(['Time (IST)', 'Birth time IST'])('the header "%s" gives the offset', (header) => {
  const { births } = parseCsv(`Name,Date,${header},Lat,Lon\nAsha,1990-06-15,06:30,40N43,74W00`);

  expect(births).toMatchObject([{ offsetSeconds: 19_800, contradictsZone: true }]);
});

test.each(['GMT', 'tzone', 'Time difference'])('the offset under "%s" is kept', (header) => {
  const { births } = parseCsv(`${HEADER},${header}\nAsha,1943-06-15,06:30,28.61,77.21,5.5`);

  expect(births).toMatchObject([{ offsetSeconds: 19_800, zoneOffsets: [23_400] }]);
});

test('"Date" and "Time" are skipped beside the columns of the birth', () => {
  const text = 'Date,Time,Name,D.O.B.,Birth time,Lat,Lon\n2026-01-20,10:00,Asha,1990-06-15,,28,77';

  expect(parseCsv(text).births).toMatchObject([{ date: '1990-06-15', time: null }]);
});

test('decomposed accents give the same name as composed ones', () => {
  const { births } = parseCsv(`${HEADER}\nZoe\u0308,1990-06-15,,28,77`);

  expect(births).toMatchObject([{ name: 'Zo\u00eb' }]);
});

test('assigned columns read a file without a header', () => {
  const columnFields = ['name', 'date', 'time', 'latitude', 'longitude'];

  expect(parseCsv(`${ROW.replaceAll(',', ';')}\n`, { columnFields }).births).toMatchObject([BIRTH]);
});

test('one unambiguous date decides the order for the file', () => {
  const { births } = parseCsv(`${HEADER}\nA,03/04/1990,,28,77\nB,06/15/1990,,28,77`);

  expect(births.map(({ date }) => date)).toEqual(['1990-03-04', '1990-06-15']);
});

test('dates in both orders decide nothing', () => {
  const text = `${HEADER}\nA,03/04/1990,,28,77\nB,06/15/1990,,28,77\nC,15/06/1990,,28,77`;

  expect(parseCsv(text).problems).toMatchObject([{ code: 'dateOrder', name: 'A' }]);
});

test('a problem has the row number that a spreadsheet shows', () => {
  const text = `${HEADER},Note\n${ROW},"two\nlines"\n\nRavi,never,,28,77`;

  expect(parseCsv(text).problems).toMatchObject([{ rowNumber: 4, value: 'never' }]);
});

test.each([
  ['no births', HEADER, 'empty'],
  ['a ZIP signature', 'PK\x03\x04', 'workbook'],
  ['Windows-1252 text', Buffer.from(`${HEADER}\nZoë${ROW}`, 'latin1'), 'encoding'],
  ['UTF-16 text', Buffer.from(`${HEADER}\n${ROW}`, 'utf16le'), 'encoding'],
  ['JSON', '{"format":"taravali"}', 'json'],
  ['no header', ROW, 'columns'],
  ['times under an unknown header', `Name,Date,Uhrzeit,Lat,Lon\n${ROW}`, 'columns'],
  ['times in UTC', `Name,Date,Time (UTC),Lat,Lon\n${ROW}`, 'columns'],
  ['an unclosed quote', `${HEADER}\n"${ROW}\n${ROW}`, 'quotes'],
  ['an unquoted comma', `${HEADER}\nAsha,1990-06-15,06:30,28,61,77,21`, 'extraCells'],
  ['too many rows', HEADER + `\n${ROW}`.repeat(MAX_BIRTH_COUNT + 1), 'tooManyBirths'],
])('a file with %s gives no birth', (_, content, code) => {
  expect(parseCsv(content)).toMatchObject({ births: [], problems: [{ code }] });
});
