import type { Region } from 'react-native-maps';
import { wrapLongitude } from '../../core/place/longitude';
import { type Camera, degreesPerPoint, type Viewport } from '../maps';

// Regions, unlike the library's cameras, mean the same to Google's map and to Apple's.

/** A flat strip, so that the map's width alone decides the zoom at which it fits. */
export function toRegion({ centre, zoom }: Camera, width: number): Region {
  const longitudeDelta = degreesPerPoint(zoom) * width;
  return { ...centre, longitudeDelta, latitudeDelta: longitudeDelta / 100 };
}

export function toViewport(region: Region, width: number): Viewport {
  const { latitude, latitudeDelta, longitudeDelta } = region;
  // Across longitude 180, Android reports a negative delta and iOS a longitude above 180.
  const span = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  const longitude = wrapLongitude(region.longitude);

  return {
    centre: { latitude, longitude },
    zoom: Math.log2((degreesPerPoint(0) * width) / span),
    bounds: {
      west: longitude - span / 2,
      south: latitude - latitudeDelta / 2,
      east: longitude + span / 2,
      north: latitude + latitudeDelta / 2,
    },
  };
}
