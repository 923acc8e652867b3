import {waitFor} from '@testing-library/react-native';
import {api as client} from 'data/api';
import {selectSettings, updateSettings} from 'data/redux/settings';
import {selectUser} from 'data/session';
import {setUpDevices} from '../../../dev/testing/setUpDevices';
import type {TestDevice} from '../../../dev/testing/TestDevice';

const {api, launchGuest, launchOffline, launchSignedIn} = setUpDevices();
let phone: TestDevice;

beforeEach(async () => {
  phone = await launchOffline();
});

async function renameUser(
  device: TestDevice,
  displayName: string,
): Promise<void> {
  await device.dispatch(
    client.endpoints.updateMe.initiate({
      profileInput: {
        displayName,
        country: 'UK',
        skill: 'club',
        openToPlay: false,
      },
    }),
  );
}

test('a changed setting is uploaded by itself', async () => {
  const device = await launchSignedIn();

  device.dispatch(updateSettings({language: 'de'}));

  await waitFor(() =>
    expect(api.listRequests('PUT /me/settings')).toHaveLength(1),
  );
});

test('settings follow the player to another device', async () => {
  const tablet = await launchOffline();
  phone.dispatch(updateSettings({language: 'de', speechRate: 1.25}));

  await phone.sync();
  await tablet.sync();

  expect(selectSettings(tablet.state)).toMatchObject({
    language: 'de',
    speechRate: 1.25,
  });
});

test('the defaults of a guest do not replace the settings of the account', async () => {
  phone.dispatch(updateSettings({units: 'mi'}));
  await phone.sync();
  const guest = await launchGuest();
  guest.dispatch(updateSettings({guestName: 'Alex'}));

  await guest.signIn(api.createSession());

  expect(selectSettings(guest.state).units).toBe('mi');
});

test('a setting that changes during an upload is kept', async () => {
  phone.dispatch(updateSettings({speechRate: 0.75}));
  api.interceptResponse = ({route}) => {
    if (route === 'PUT /me/settings') {
      phone.dispatch(updateSettings({speechRate: 1.5}));
    }
  };

  await phone.sync();

  expect(selectSettings(phone.state).speechRate).toBe(1.5);
});

test('a profile change reaches another device', async () => {
  await renameUser(await launchOffline(), 'Alexandra');

  await phone.sync();

  expect(selectUser(phone.state)?.displayName).toBe('Alexandra');
});

test('a pull in flight does not revert a profile that was just saved', async () => {
  await renameUser(phone, 'Old name');
  api.interceptResponse = () => {
    api.interceptResponse = null;
    return renameUser(phone, 'New name');
  };

  await phone.sync();

  expect(selectUser(phone.state)?.displayName).toBe('New name');
});
