import { FIX_TIME_LIMIT_MS, giveUpAfter, type LocationResult, type Locator } from './locationResult';

/** A browser's own limit starts only once its permission question is answered, which may be never. */
const ANSWER_TIME_LIMIT_MS = 3 * FIX_TIME_LIMIT_MS;

function takeFix(): Promise<LocationResult> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          fix: { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy },
          isApproximate: false,
        }),
      (error) => resolve({ problem: error.code === error.PERMISSION_DENIED ? 'denied' : 'noFix' }),
      { enableHighAccuracy: true, maximumAge: 0, timeout: FIX_TIME_LIMIT_MS },
    ),
  );
}

export const locator: Locator = {
  read: async () =>
    window.isSecureContext ? giveUpAfter(ANSWER_TIME_LIMIT_MS, takeFix()) : { problem: 'insecure' },
  openSettings: null,
};
