import {
  changeCoordinate,
  changeLabel,
  createPlaceInput,
  EMPTY_PLACE_INPUT,
} from '@/lib/features/pickers/place-input';
import { formatCoordinates } from '@/lib/platform/i18n/format-place';
import { locale } from '@/test/support/locale';
import { buildProfile } from '@/test/support/records';

test('a pasted pair fills both coordinates', () => {
  const input = changeCoordinate(EMPTY_PLACE_INPUT, 'longitude', '28.61, 77.21');

  expect(input).toMatchObject({ latitude: '28.61', longitude: '77.21' });
});

test('a pair is not split while it is being typed', () => {
  const input = changeCoordinate(
    { ...EMPTY_PLACE_INPUT, latitude: '28.61, ' },
    'latitude',
    '28.61, 7',
  );

  expect(input).toMatchObject({ latitude: '28.61, 7', longitude: '' });
});

test('new coordinates drop the zone of a search result', () => {
  const input = changeCoordinate(createPlaceInput(buildProfile(), 'search'), 'longitude', '2.35');

  expect(input).toMatchObject({ zone: '', zoneSource: 'automatic', source: 'manual' });
});

test('new coordinates drop the label of a search result', () => {
  const input = changeCoordinate(createPlaceInput(buildProfile(), 'search'), 'longitude', '2.35');

  expect(input.label).toBe('');
});

test('new coordinates keep a label typed over a search result', () => {
  const renamedInput = changeLabel(createPlaceInput(buildProfile(), 'search'), 'Our village');

  expect(changeCoordinate(renamedInput, 'longitude', '77.4').label).toBe('Our village');
});

test('new coordinates keep a typed zone', () => {
  const typedInput = { ...EMPTY_PLACE_INPUT, zone: 'Asia/Dhaka', zoneSource: 'typed' };

  expect(changeCoordinate(typedInput, 'latitude', '23.7').zone).toBe('Asia/Dhaka');
});

test('formatted minutes carry into the degree and keep the hemisphere', () => {
  expect(formatCoordinates(-33.999, -0.5, locale)).toBe('34°00′S 0°30′W');
});
