import {waitFor} from '@testing-library/react-native';
import {saveBreak} from 'data/redux/record';
import {buildBreak} from '../../../dev/testing/recordBuilders';
import {setUpDevices} from '../../../dev/testing/setUpDevices';
import type {TestDevice} from '../../../dev/testing/TestDevice';
import {selectPendingCount, selectSyncStatus} from './index';

const {api, launchOffline, launchSignedIn} = setUpDevices();

function waitUntilUploaded(device: TestDevice): Promise<void> {
  return waitFor(() => expect(selectPendingCount(device.state)).toBe(0));
}

async function uploadBreakFromOtherDevice(): Promise<void> {
  const otherDevice = await launchOffline();
  await otherDevice.dispatch(saveBreak(buildBreak()));
  await otherDevice.sync();
}

test('a save starts a sync', async () => {
  const device = await launchSignedIn();

  await device.dispatch(saveBreak(buildBreak()));

  await waitUntilUploaded(device);
});

test('an offline save stays pending until the phone reconnects', async () => {
  const device = await launchOffline();
  await device.dispatch(saveBreak(buildBreak()));
  expect(selectPendingCount(device.state)).toBe(1);

  device.services.network.setOnline(true);

  await waitUntilUploaded(device);
});

test('returning to the foreground pulls changes', async () => {
  const device = await launchSignedIn();
  device.services.appState.setStatus('background');
  await device.sync();
  await uploadBreakFromOtherDevice();

  device.services.appState.setStatus('active');

  await waitFor(() => expect(device.breaks).toHaveLength(1));
});

test('a launch pulls changes', async () => {
  const device = await launchSignedIn();
  await uploadBreakFromOtherDevice();

  const restartedDevice = await device.restart();

  await waitFor(() => expect(restartedDevice.breaks).toHaveLength(1));
});

test('a failed sync is reported and retried by itself', async () => {
  const device = await launchSignedIn();
  api.stubError('PUT /sync/breaks', 503, 'unavailable');
  await device.dispatch(saveBreak(buildBreak()));
  await device.sync();
  expect(selectSyncStatus(device.state).phase).toBe('failed');

  api.removeStub('PUT /sync/breaks');

  await waitUntilUploaded(device);
});
