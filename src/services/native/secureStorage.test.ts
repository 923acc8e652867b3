import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {secureStorage} from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  getGenericPassword: jest.fn(async () => ({password: 'token'})),
  setGenericPassword: jest.fn(async () => ({service: 'session'})),
}));

test('reads the stored password', async () => {
  expect(await secureStorage.getItem('session')).toBe('token');
});

test('reads a missing entry as null', async () => {
  jest.mocked(getGenericPassword).mockResolvedValueOnce(false);

  expect(await secureStorage.getItem('session')).toBeNull();
});

test('stores a value that is readable while the phone is locked', async () => {
  await secureStorage.setItem('session', 'token');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service: 'session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('rejects when the keychain refuses a write', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(secureStorage.setItem('session', 'token')).rejects.toThrow(
    '"session"',
  );
});
