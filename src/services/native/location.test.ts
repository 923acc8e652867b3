import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';
import {location} from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(onSuccess => onSuccess()),
  getCurrentPosition: jest.fn(),
}));

const getCurrentPosition = Geolocation.getCurrentPosition as jest.Mock;

function answerAndroidPrompt(coarse: string, fine: string): void {
  jest.replaceProperty(Platform, 'OS', 'android');
  const requestMultiple: jest.SpyInstance = jest.spyOn(
    PermissionsAndroid,
    'requestMultiple',
  );
  requestMultiple.mockResolvedValue({
    'android.permission.ACCESS_COARSE_LOCATION': coarse,
    'android.permission.ACCESS_FINE_LOCATION': fine,
  });
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({coords: {latitude: 53.4, longitude: -1.5}}),
  );
});

test('resolves to the coordinates', async () => {
  expect(await location.getPosition()).toEqual({
    status: 'found',
    coordinates: {lat: 53.4, lng: -1.5},
  });
});

test('asks only for access while the app is in use', async () => {
  await location.getPosition();

  expect(Geolocation.setRNConfiguration).toHaveBeenLastCalledWith({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
});

test("waits for iOS's permission prompt once per process", async () => {
  await location.getPosition();
  await location.getPosition();

  expect(Geolocation.requestAuthorization).toHaveBeenCalledTimes(1);
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'timeout'],
])('maps error code %i to "%s"', async (code, status) => {
  getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({code}),
  );

  expect(await location.getPosition()).toEqual({status});
});

test("accepts Android's approximate location", async () => {
  answerAndroidPrompt('granted', 'denied');

  expect((await location.getPosition()).status).toBe('found');
});

test('reports a refused Android permission as denied', async () => {
  answerAndroidPrompt('never_ask_again', 'never_ask_again');

  expect(await location.getPosition()).toEqual({status: 'denied'});
});
