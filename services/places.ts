import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { nativeModule } from './nativeModule';
import type { Places } from './types';

interface Found {
  name: string;
  /** Street, town and so on, as the region writes an address, one part a line. */
  address: string;
  lat: number;
  lng: number;
  metres: number;
}

interface NearbyPlaces {
  search(lat: number, lng: number, radius: number): Promise<Found[]>;
}

const RADIUS_METRES = 500;

export const places: Places = {
  isAvailable: true,
  async nearby() {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
    const found = await nativeModule<NearbyPlaces>('NearbyPlaces').search(
      coords.latitude,
      coords.longitude,
      RADIUS_METRES,
    );
    return found
      .filter(({ name }) => name !== '')
      .sort((a, b) => a.metres - b.metres)
      .map(({ name, address, lat, lng }) => ({
        name,
        address: address.split('\n').filter(Boolean).join(', '),
        lat,
        lng,
      }));
  },
};
