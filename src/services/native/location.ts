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

export const location: LocationService = {
  async getPosition() {
    const isAndroid = Platform.OS === 'android';
    Geolocation.setRNConfiguration({
      skipPermissionRequests: isAndroid,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    });
    try {
      if (isAndroid && !(await requestAndroidPermission())) {
        return {status: 'denied'};
      }
      return await readPosition(Geolocation);
    } catch {
      return {status: 'unavailable'};
    }
  },
};
