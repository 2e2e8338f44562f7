import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationService } from '@/lib/services/device';

export const location: LocationService = {
  async getCurrentLocation() {
    const permission = await requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
    return { status: 'found', latitude: coords.latitude, longitude: coords.longitude };
  },
};
