import * as zones from '@/lib/domain/zones';
import { changeCoordinate, changeLabel } from '@/lib/features/pickers/place-changes';
import { createPlaceInput, EMPTY_PLACE_INPUT } from '@/lib/features/pickers/place-input';
import { formatCoordinates } from '@/lib/platform/i18n/format-place';
import { locale } from '@/test/support/locale';
import { buildProfile } from '@/test/support/records';

test('a pasted pair fills both coordinates', () => {
  const input = changeCoordinate(EMPTY_PLACE_INPUT, 'longitude', '28.61, 77.21', zones);

  expect(input).toMatchObject({ latitude: '28.61', longitude: '77.21' });
});

test('a pair is not split while it is being typed', () => {
  const input = changeCoordinate(
    { ...EMPTY_PLACE_INPUT, latitude: '28.61, ' },
    'latitude',
    '28.61, 7',
    zones,
  );

  expect(input).toMatchObject({ latitude: '28.61, 7', longitude: '' });
});

test('new coordinates drop the zone of a search result', () => {
  const input = changeCoordinate(
    createPlaceInput(buildProfile(), 'search'),
    'longitude',
    '2.35',
    zones,
  );

  expect(input).toMatchObject({ zone: '', zoneSource: 'automatic', source: 'manual' });
});

test('new coordinates drop the label of a search result', () => {
  const input = changeCoordinate(
    createPlaceInput(buildProfile(), 'search'),
    'longitude',
    '2.35',
    zones,
  );

  expect(input.label).toBe('');
});

test('new coordinates keep a label typed over a search result', () => {
  const renamedInput = changeLabel(createPlaceInput(buildProfile(), 'search'), 'Our village');

  expect(changeCoordinate(renamedInput, 'longitude', '77.4', zones).label).toBe('Our village');
});

test('new coordinates keep a typed zone', () => {
  const typedInput = { ...EMPTY_PLACE_INPUT, zone: 'Asia/Dhaka', zoneSource: 'typed' };

  expect(changeCoordinate(typedInput, 'latitude', '23.7', zones).zone).toBe('Asia/Dhaka');
});

describe('a stored place', () => {
  const stored = createPlaceInput(
    buildProfile({ timeZoneId: 'Asia/Karachi', isPositionApproximate: true }),
  );
  const typeLatitudes = (texts) =>
    texts.reduce((input, text) => changeCoordinate(input, 'latitude', text, zones), stored);

  test('keeps its name and zone when the latitude is nudged', () => {
    expect(typeLatitudes(['28.62'])).toMatchObject({ label: 'Delhi', zone: 'Asia/Karachi' });
  });

  test('keeps its name and zone when the latitude is retyped key by key', () => {
    expect(typeLatitudes(['', '2', '28', '28.', '28.7'])).toMatchObject({
      label: 'Delhi',
      zone: 'Asia/Karachi',
    });
  });

  test('loses its name at the coordinates of a distant town', () => {
    expect(typeLatitudes(['-33.87, 151.21']).label).toBe('');
  });

  test('is no longer approximate once coordinates are typed', () => {
    expect(typeLatitudes(['28.62']).isPositionApproximate).toBe(false);
  });
});

test('a short move across a border drops the zone', () => {
  const motihari = createPlaceInput(buildProfile({ latitude: 26.65, longitude: 84.92 }));

  expect(changeCoordinate(motihari, 'latitude', '27.4', zones).zoneSource).toBe('automatic');
});

test('formatted minutes carry into the degree and keep the hemisphere', () => {
  expect(formatCoordinates(-33.999, -0.5, locale)).toBe('34°00′S 0°30′W');
});
