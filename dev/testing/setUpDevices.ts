import type {FakeApi} from '../fake-api';
import {createHeadlessServices} from './fakeServices/headless';
import {setUpFakeApi} from './setUpFakeApi';
import {TestDevice} from './TestDevice';

interface DeviceFixture {
  api: FakeApi;
  launchGuest(): Promise<TestDevice>;
  /** Launches another of Alex's phones, which syncs automatically. */
  launchSignedIn(): Promise<TestDevice>;
  /** Launches another of Alex's phones, which syncs only on `sync()`. */
  launchOffline(): Promise<TestDevice>;
}

/** Call at the top of a test file, to launch phones against one fake API. */
export function setUpDevices(): DeviceFixture {
  afterEach(TestDevice.closeAll);
  const api = setUpFakeApi();
  const launchSignedIn = () =>
    TestDevice.launchSignedIn(api.url, api.createSession());
  return {
    api,
    launchSignedIn,
    async launchGuest() {
      const device = await TestDevice.launch(createHeadlessServices(api.url));
      await device.accounts.continueAsGuest();
      return device;
    },
    async launchOffline() {
      const device = await launchSignedIn();
      device.services.network.setOnline(false);
      return device;
    },
  };
}
