import {setUpDevices} from '../../dev/testing/setUpDevices';
import {api as client} from './api';
import {updateSettings} from './redux/settings';
import {runWithStoredAccount} from './runWithStoredAccount';

const {launchGuest, launchSignedIn} = setUpDevices();

test('the task calls the API as the stored user', async () => {
  const services = (await launchSignedIn()).copyServices();

  const user = await runWithStoredAccount(services, store =>
    store.dispatch(client.endpoints.getMe.initiate()).unwrap(),
  );

  expect(user?.email).toBe('alex@example.com');
});

test('the store of the task writes nothing', async () => {
  const services = (await launchSignedIn()).copyServices();

  await runWithStoredAccount(services, async store =>
    store.dispatch(updateSettings({units: 'mi'})),
  );

  expect(services.storage.writtenKeys).toEqual([]);
});

test('the task does not run for a guest', async () => {
  const task = jest.fn();

  await runWithStoredAccount((await launchGuest()).copyServices(), task);

  expect(task).not.toHaveBeenCalled();
});
