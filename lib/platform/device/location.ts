import {
  Accuracy,
  getCurrentPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';

import type { LocationService } from '@/lib/platform/services/device';

const POSITION_TIMEOUT_MILLISECONDS = 20_000;

/** expo-location has no timeout option, and indoors a request can stay pending indefinitely. */
function getPositionWithTimeout(): Promise<LocationObject> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MILLISECONDS} ms`)),
      POSITION_TIMEOUT_MILLISECONDS,
    );
    getCurrentPositionAsync({ accuracy: Accuracy.Balanced })
      .finally(() => clearTimeout(timeout))
      .then(resolve, reject);
  });
}

export const location: LocationService = {
  async getCurrentLocation() {
    // On the web `granted` is also false when the user agreed but no position was available.
    const { status } = await requestForegroundPermissionsAsync();
    if (status !== PermissionStatus.GRANTED) return { status: 'denied' };
    const { coords } = await getPositionWithTimeout();
    return { status: 'found', latitude: coords.latitude, longitude: coords.longitude };
  },
};
