import type { Position } from '@lab/core/rules/distance';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

/** `askable`: the system will show its question. `denied`: only the settings can change it. */
export type Access = 'granted' | 'askable' | 'denied' | 'off';

const FRESH_MS = 30_000;
const STILL_USEFUL_MS = 15 * 60_000;
const PATIENCE_MS = 15_000;

const FIX_OPTIONS = {
  accuracy: Location.Accuracy.Balanced,
  // Android's dialog would come back each time that the app returns to the front.
  mayShowUserSettingsDialog: false,
  // For browsers, where the library otherwise accepts a position of any age.
  maximumAge: FRESH_MS,
};

async function accessOf(permission: Location.LocationPermissionResponse): Promise<Access> {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  if (permission.status === Location.PermissionStatus.GRANTED) return 'granted';
  if (permission.status === Location.PermissionStatus.UNDETERMINED) return 'askable';
  // The library says that a browser can be asked again after a refusal, but it can't.
  return permission.canAskAgain && Platform.OS !== 'web' ? 'askable' : 'denied';
}

export const checkAccess = (): Promise<Access> =>
  Location.getForegroundPermissionsAsync().then(accessOf);

export const requestAccess = (): Promise<Access> =>
  Location.requestForegroundPermissionsAsync().then(accessOf);

export const openLocationSettings = (access: Access): Promise<void> =>
  access === 'off' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();

/** Indoors a fix may never come, and the library would wait for ever. */
const newFix = (): Promise<Location.LocationObject | null> =>
  new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), PATIENCE_MS);
    void Location.getCurrentPositionAsync(FIX_OPTIONS)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });

export async function findPosition(): Promise<Position> {
  const fix =
    (await Location.getLastKnownPositionAsync({ maxAge: FRESH_MS })) ??
    (await newFix()) ??
    (await Location.getLastKnownPositionAsync({ maxAge: STILL_USEFUL_MS }));
  if (!fix) throw new Error('The device gave no position');
  return { lat: fix.coords.latitude, lng: fix.coords.longitude };
}
