import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { location } from '@/lib/platform/device/location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  getCurrentPositionAsync.mockReset();
  requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
});

test('returns the coordinates when permission is granted', async () => {
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 12.97, longitude: 77.59 } });

  expect(await location.getCurrentLocation()).toEqual({
    status: 'found',
    latitude: 12.97,
    longitude: 77.59,
  });
});

test('requests no position when permission is denied', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await location.getCurrentLocation()).toEqual({ status: 'denied' });
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('rejects when location services are off', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  await expect(location.getCurrentLocation()).rejects.toThrow('disabled');
});

test('rejects when no position arrives within 20 seconds', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  await Promise.all([
    expect(location.getCurrentLocation()).rejects.toThrow('No position within 20000 ms'),
    jest.advanceTimersByTimeAsync(20_000),
  ]);
});
