import type { Point } from '@hereabouts/contract';
import {
  Accuracy,
  enableNetworkProviderAsync,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  type LocationObject,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Location, LocationAccess } from '../location';

// An older fix may be from another town, and would list the member among the people there.
const LAST_KNOWN_MAX_AGE_MS = 60 * 60_000;

async function toAccess(permission: LocationPermissionResponse): Promise<LocationAccess> {
  if (!permission.granted) return permission.canAskAgain ? 'unasked' : 'denied';
  return (await hasServicesEnabledAsync()) ? 'granted' : 'switched_off';
}

function toPoint({ coords }: LocationObject): Point {
  return { latitude: coords.latitude, longitude: coords.longitude };
}

export const location: Location = {
  access: async () => toAccess(await getForegroundPermissionsAsync()),
  async requestAccess() {
    const permission = await requestForegroundPermissionsAsync();
    const access = await toAccess(permission);
    if (access !== 'switched_off') return access;

    // Android's switch is not in the app's Settings. Its dialog rejects when the member declines.
    await enableNetworkProviderAsync().catch(() => undefined);
    return toAccess(permission);
  },
  async lastKnown() {
    const fix = await getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS });
    return fix && toPoint(fix);
  },
  async current() {
    // This runs every few minutes, so Android must not put up its accuracy dialog each time.
    const options = { accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false };
    return toPoint(await getCurrentPositionAsync(options));
  },
};
