import type {Session} from 'data/api';
import {selectBreaks, selectMatches} from 'data/redux/record';
import type {AppDispatch, RootState} from 'data/redux/store';
import {AccountManager} from 'data/session/AccountManager';
import {syncNow} from 'data/sync';
import type {Break, MatchSummary} from 'domain/record/types';
import {
  createHeadlessServices,
  type FakeServices,
} from './fakeServices/headless';

/** The app's data layer on fake services, without React or React Native. */
export class TestDevice {
  private static readonly runningDevices = new Set<TestDevice>();

  private constructor(
    readonly services: FakeServices,
    readonly accounts: AccountManager,
  ) {}

  static async launch(
    services = createHeadlessServices(),
  ): Promise<TestDevice> {
    const device = new TestDevice(
      services,
      await AccountManager.open(services),
    );
    TestDevice.runningDevices.add(device);
    return device;
  }

  /** Launches a new phone, signs in and completes the first sync. */
  static async launchSignedIn(
    apiUrl: string,
    session: Session,
  ): Promise<TestDevice> {
    const device = await TestDevice.launch(createHeadlessServices(apiUrl));
    await device.signIn(session);
    return device;
  }

  static async closeAll(): Promise<void> {
    await Promise.all(
      [...TestDevice.runningDevices].map(device => device.close()),
    );
  }

  get dispatch(): AppDispatch {
    return this.accounts.store.dispatch;
  }

  get state(): RootState {
    return this.accounts.store.getState();
  }

  get matches(): MatchSummary[] {
    return selectMatches(this.state);
  }

  get breaks(): Break[] {
    return selectBreaks(this.state);
  }

  async signIn(session: Session): Promise<void> {
    await this.accounts.completeSignIn(session);
    await this.sync();
  }

  /** Syncs even while `services.network` is offline, which stops automatic syncs only. */
  sync(): Promise<void> {
    return this.dispatch(syncNow());
  }

  /** Returns fault-free services that hold what is in storage at this moment. */
  copyServices(): FakeServices {
    const copy = createHeadlessServices(this.services.config.apiUrl);
    copy.network.setOnline(this.state.device.isOnline);
    for (const name of ['storage', 'secureStorage'] as const) {
      this.services[name].values.forEach((text, key) =>
        copy[name].values.set(key, text),
      );
    }
    return copy;
  }

  /** Kills the app, losing whatever it has not written, and launches it again. */
  async killAndRelaunch(): Promise<TestDevice> {
    const services = this.copyServices();
    await this.close();
    return TestDevice.launch(services);
  }

  /** Lets the app attempt its writes, and launches it again. */
  async restart(): Promise<TestDevice> {
    await this.accounts.flush();
    return this.killAndRelaunch();
  }

  close(): Promise<void> {
    TestDevice.runningDevices.delete(this);
    return this.accounts.close();
  }
}
