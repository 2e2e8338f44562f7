import { parseCoordinateInput, splitCoordinatePair } from '@/lib/domain/input/coordinate-input';
import { describeInputError } from '@/lib/features/pickers/input-errors';
import { locale } from '@/test/support/locale';

test.each([
  ['28.61', 'latitude', 28.61],
  ['28,61', 'latitude', 28.61],
  ['२८.६१', 'latitude', 28.61],
  ['28°30′ उत्तर', 'latitude', 28.5],
  ['द० २८.६१', 'latitude', -28.61],
  ['77°15′ पू.', 'longitude', 77.25],
  ['77.21 पश्चिम', 'longitude', -77.21],
  ['28°37′N', 'latitude', 28.616667],
  ['28N37', 'latitude', 28.616667],
  ['N 28 37.5', 'latitude', 28.625],
  [`33°52'12" South`, 'latitude', -33.87],
  ['−33.87', 'latitude', -33.87],
  ['90', 'latitude', 90],
  ['0 30 W', 'longitude', -0.5],
  ['-0:30', 'longitude', -0.5],
  ['-0', 'longitude', 0],
  [`77 E 12' 36"`, 'longitude', 77.21],
])('parses %j as %s %d', (text, axis, value) => {
  expect(parseCoordinateInput(text, axis)).toEqual({ value });
});

test.each([
  ['91', 'latitude', /−90 to 90/],
  ['90 01 N', 'latitude', /−90 to 90/],
  ['-181', 'longitude', /−180 to 180/],
  ['77E13', 'latitude', /mark a longitude/],
  ['-28 S', 'latitude', /not both/],
  ['28 61', 'latitude', /below 60/],
  ['28.37.12', 'latitude', /Write the latitude like/],
  ['28.5 30', 'latitude', /Write the latitude like/],
  ['28d37m12s', 'latitude', /Write the latitude like/],
  ['Infinity', 'longitude', /Write the longitude like/],
])('rejects %j as a %s and names the cause', (text, axis, expectedMessage) => {
  expect(describeInputError(parseCoordinateInput(text, axis).error, locale)).toMatch(
    expectedMessage,
  );
});

test.each([
  ['28.61, 77.21', '28.61', '77.21'],
  ['(28.61,77.21)', '28.61', '77.21'],
  ['-33.87 151.21', '-33.87', '151.21'],
  ['28,61, 77,21', '28,61', '77,21'],
  ['48,85 2,35', '48,85', '2,35'],
  ['28°37′N 77°13′E', '28°37′N', '77°13′E'],
  ['28.61° N, 77.21° E', '28.61° N', '77.21° E'],
  ['N48 51 E2 21', 'N48 51', 'E2 21'],
  ['77E13 28N37', '28N37', '77E13'],
])('splits the pair %j', (text, latitude, longitude) => {
  expect(splitCoordinatePair(text)).toEqual({ latitude, longitude });
});

test.each(['28,61', '28 37', '0 30 W', '28 37 12 N', '28.37 12'])(
  'does not split the coordinate %j',
  (text) => {
    expect(splitCoordinatePair(text)).toBeNull();
  },
);

test.each(['28°30″N', '28°30"', "28°30''", '30′N', '28°30°', '28′30″'])(
  'rejects the misplaced mark in %s',
  (text) => {
    expect(parseCoordinateInput(text, 'latitude')).toEqual({
      error: { code: 'coordinates.marks' },
    });
  },
);

test.each(['28°.61', '28 .61', '28°37′.5'])('rejects the separated fraction in %s', (text) => {
  expect(parseCoordinateInput(text, 'latitude')).toEqual({
    error: { code: 'latitude.unreadable' },
  });
});
