import { listPositionCorrections } from '@/lib/domain/zones';

test.each([
  ['Delhi', [77.21, 28.61], { kind: 'swapped', latitude: 28.61, longitude: 77.21 }],
  ['Bhuj', [69.67, 23.25], { kind: 'swapped', latitude: 23.25, longitude: 69.67 }],
  ['New York', [-74.01, 40.71], { kind: 'swapped', latitude: 40.71, longitude: -74.01 }],
  ['London', [-0.13, 51.51], { kind: 'swapped', latitude: 51.51, longitude: -0.13 }],
  ['Sydney', [33.87, 151.21], { kind: 'latitudeSign', latitude: -33.87, longitude: 151.21 }],
])('%s is offered for %j', (_, [latitude, longitude], expected) => {
  expect(listPositionCorrections({ latitude, longitude })).toContainEqual(expected);
});

test.each([
  ['Delhi', 28.61, 77.21],
  ['Reykjavík', 64.15, -21.94],
  ['Malé', 4.18, 73.51],
  ['Tromsø', 69.65, 18.96],
  ['Murmansk', 68.97, 33.08],
])('%s needs no correction', (_, latitude, longitude) => {
  expect(listPositionCorrections({ latitude, longitude })).toEqual([]);
});
