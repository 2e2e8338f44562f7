import { assert, boolean, constantFrom, integer, oneof, property, string } from 'fast-check';

import { parseCoordinateInput, splitCoordinatePair } from '@/lib/domain/input/coordinate-input';
import { parseDateParts } from '@/lib/domain/input/date-input';
import { parseOffsetInput } from '@/lib/domain/input/offset-input';
import { parseTimeInput } from '@/lib/domain/input/time-input';
import { describeInputError } from '@/lib/features/pickers/input-errors';
import { formatUtcOffset } from '@/lib/platform/i18n/format-place';
import { locale } from '@/test/support/locale';

const RUN_OPTIONS = { seed: 2027, numRuns: 2000 };

const typedTexts = oneof(
  string({ unit: 'binary' }),
  string({ unit: constantFrom(...`00112233456789०५९ :.,+-−°′'"hapmNSEW`), maxLength: 8 }),
);

test.each([
  ['time', parseTimeInput, (time) => /^([01]\d|2[0-3]):[0-5]\d$/.test(time)],
  [
    'latitude',
    (text) => parseCoordinateInput(text, 'latitude'),
    (degrees) => Math.abs(degrees) <= 90,
  ],
  [
    'longitude',
    (text) => parseCoordinateInput(text, 'longitude'),
    (degrees) => Math.abs(degrees) <= 180,
  ],
  ['offset', parseOffsetInput, (seconds) => seconds === null || Math.abs(seconds) <= 57_600],
  [
    'day',
    (day) => parseDateParts({ day, month: '2', year: '1990' }),
    (date) => new Date(date).toISOString().startsWith(date),
  ],
])('any typed %s gives a valid value or a message', (_fieldName, parse, isValid) => {
  assert(
    property(typedTexts, (text) => {
      const result = parse(text);
      return 'value' in result
        ? isValid(result.value)
        : /^[A-Z][^{}]+\.$/.test(describeInputError(result.error, locale));
    }),
    RUN_OPTIONS,
  );
});

test('every time of day parses from the 12-hour form that Intl prints', () => {
  const formatter = new Intl.DateTimeFormat('en-US', { timeStyle: 'short', timeZone: 'UTC' });

  for (let minuteOfDay = 0; minuteOfDay < 1440; minuteOfDay += 1) {
    const instant = new Date(minuteOfDay * 60_000);
    expect(parseTimeInput(formatter.format(instant)).value).toBe(
      instant.toISOString().slice(11, 16),
    );
  }
});

test('the hemisphere applies to the minutes and seconds too', () => {
  const sixtieths = integer({ min: 0, max: 59 });

  assert(
    property(
      integer({ min: 0, max: 179 }),
      sixtieths,
      sixtieths,
      boolean(),
      (degrees, minutes, seconds, isWest) => {
        const text = `${degrees}°${minutes}′${seconds}″${isWest ? 'W' : 'E'}`;
        const expected = (degrees + minutes / 60 + seconds / 3600) * (isWest ? -1 : 1);
        expect(parseCoordinateInput(text, 'longitude').value).toBeCloseTo(expected, 5);
      },
    ),
    RUN_OPTIONS,
  );
});

test('any decimal pair splits into its two numbers', () => {
  const decimals = integer({ min: -9000, max: 9000 }).map((value) => (value / 100).toFixed(2));

  assert(
    property(
      decimals,
      decimals,
      constantFrom(',', ', ', ' ', '; '),
      (latitude, longitude, separator) => {
        expect(splitCoordinatePair(latitude + separator + longitude)).toEqual({
          latitude,
          longitude,
        });
      },
    ),
    RUN_OPTIONS,
  );
});

test('a formatted offset parses back to the same second', () => {
  assert(
    property(
      integer({ min: -57_600, max: 57_600 }),
      (seconds) => parseOffsetInput(formatUtcOffset(seconds)).value === seconds,
    ),
    RUN_OPTIONS,
  );
});
