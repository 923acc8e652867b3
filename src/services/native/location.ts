import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';
import {readPosition, type LocationService} from 'services/location';

/** Android 12 lets the user grant only the approximate location, which suffices. */
async function requestAndroidPermission(): Promise<boolean> {
  const {PERMISSIONS, RESULTS} = PermissionsAndroid;
  const results = await PermissionsAndroid.requestMultiple([
    PERMISSIONS.ACCESS_COARSE_LOCATION,
    PERMISSIONS.ACCESS_FINE_LOCATION,
  ]);
  return Object.values(results).includes(RESULTS.GRANTED);
}

let iosAuthorization: Promise<void> | undefined;

/**
 * Waits for the permission prompt, which would otherwise count towards the position's
 * timeout. The library answers only a process's first request, so the promise is reused.
 */
function waitForIosAuthorization(): Promise<void> {
  iosAuthorization ??= new Promise(resolve =>
    Geolocation.requestAuthorization(resolve, () => resolve()),
  );
  return iosAuthorization;
}

export const location: LocationService = {
  async getPosition() {
    const isAndroid = Platform.OS === 'android';
    Geolocation.setRNConfiguration({
      skipPermissionRequests: isAndroid,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    });
    try {
      if (!isAndroid) {
        await waitForIosAuthorization();
      } else if (!(await requestAndroidPermission())) {
        return {status: 'denied'};
      }
      return await readPosition(Geolocation);
    } catch {
      return {status: 'unavailable'};
    }
  },
};
