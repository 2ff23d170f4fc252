import { openSettings, sendIntent } from 'expo-linking';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
  type LocationPermissionResponse,
} from 'expo-location';
import { Platform } from 'react-native';
import { FIX_TIME_LIMIT_MS, giveUpAfter, type LocationResult, type Locator } from './locationResult';

// On Android, `timeInterval` is the greatest age of a stored fix that may be handed back.
const OPTIONS = { accuracy: Accuracy.High, timeInterval: 0, mayShowUserSettingsDialog: false };

/** iOS can hand back a stored fix. Android stamps a fix with satellite time, which the phone's clock may not match. */
function isOld({ timestamp }: LocationObject): boolean {
  return Platform.OS === 'ios' && Date.now() - timestamp > FIX_TIME_LIMIT_MS;
}

async function takeFix(isApproximate: boolean): Promise<LocationResult> {
  let position = await getCurrentPositionAsync(OPTIONS);
  // An approximate position is renewed only a few times an hour, so no newer one would come.
  if (!isApproximate && isOld(position)) {
    position = await getCurrentPositionAsync(OPTIONS);
    if (isOld(position)) return { problem: 'noFix' };
  }
  const { latitude, longitude, accuracy } = position.coords;
  // For an unknown accuracy, iOS gives a negative number and Android gives zero.
  const accuracyM = accuracy !== null && accuracy > 0 ? accuracy : null;
  return { fix: { lat: latitude, lng: longitude, accuracyM, mocked: position.mocked }, isApproximate };
}

function isCoarse({ ios, android }: LocationPermissionResponse): boolean {
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
}

async function read(): Promise<LocationResult> {
  if (!(await hasServicesEnabledAsync())) return { problem: 'off' };
  // On Android even a needless request puts the app in the background for a moment, which drops the stream.
  const held = await getForegroundPermissionsAsync();
  const permission = held.granted && !isCoarse(held) ? held : await requestForegroundPermissionsAsync();
  if (!permission.granted) return { problem: 'denied' };
  return giveUpAfter(FIX_TIME_LIMIT_MS, takeFix(isCoarse(permission)));
}

export const locator: Locator = {
  read: () => read().catch(() => ({ problem: 'noFix' })),
  openSettings: (problem) =>
    problem === 'off' && Platform.OS === 'android'
      ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings(),
};
