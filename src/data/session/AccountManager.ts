import {api, type Session} from 'data/api';
import {watchDevice} from 'data/redux/device/watchDevice';
import type {AppStore} from 'data/redux/store';
import {watchState} from 'data/redux/watchState';
import {startSignedInTasks} from 'data/signedInTasks';
import {getAccountPrefix} from 'data/storage/AccountStorage';
import {DeviceStorage} from 'data/storage/DeviceStorage';
import {createEmitter, type Unsubscribe} from 'services/subscription';
import type {Services} from 'services/types';
import {openAccount, type OpenAccount} from './openAccount';
import {SessionStorage} from './SessionStorage';
import {SignOutQueue} from './SignOutQueue';
import {createSignedOutSession} from './slice';
import type {SessionState} from './types';

/** Owns the open account, and replaces its store whenever the account changes. */
export class AccountManager {
  readonly storeChanges = createEmitter<AppStore>();
  private readonly signOutQueue: SignOutQueue;
  private stopFunctions: Unsubscribe[] = [];
  private lastSwitch: Promise<void> = Promise.resolve();

  private constructor(
    private readonly services: Services,
    private readonly storage: DeviceStorage,
    private readonly sessionStorage: SessionStorage,
    private account: OpenAccount,
  ) {
    this.signOutQueue = new SignOutQueue(services);
    this.startAccount();
  }

  /** Opens the account of the stored session. */
  static async open(services: Services): Promise<AccountManager> {
    const storage = await DeviceStorage.open(services.storage);
    const sessionStorage = new SessionStorage(storage, services.secureStorage);
    const session = await sessionStorage.readSession();
    const account = await openAccount(services, storage, session);
    return new AccountManager(services, storage, sessionStorage, account);
  }

  get store(): AppStore {
    return this.account.store;
  }

  continueAsGuest(): Promise<void> {
    return this.switchSession({status: 'guest'});
  }

  completeSignIn({token, user}: Session): Promise<void> {
    return this.switchSession({
      status: 'signedIn',
      user,
      token,
      tokenReceivedAt: Date.now(),
    });
  }

  /** Keeps the account's data on the phone for its next sign-in. */
  signOut(): Promise<void> {
    return this.switchSession({status: 'signedOut'});
  }

  /** Rejects with an `ApiError`, and erases nothing, if the server call fails. */
  async deleteAccount(): Promise<void> {
    const prefix = getAccountPrefix(this.store.getState().session.user?.id);
    await this.store.dispatch(api.endpoints.deleteMe.initiate()).unwrap();
    this.stopAccount();
    this.storage.eraseValues(this.storage.listNames(prefix));
    await this.sessionStorage.removeToken();
    await this.switchSession({status: 'signedOut'});
  }

  /** Resolves once the current state is in storage, or a write has failed. */
  flush(): Promise<void> {
    return this.account.flush();
  }

  async close(): Promise<void> {
    this.stopAccount();
    // A switch in progress starts another account.
    await this.lastSwitch;
    this.stopAccount();
    this.signOutQueue.stop();
    await this.storage.close();
  }

  private switchSession(fields: Partial<SessionState>): Promise<void> {
    this.lastSwitch = this.lastSwitch.then(async () => {
      const {deviceId} = this.store.getState().session;
      const session = {...createSignedOutSession(deviceId), ...fields};
      this.stopAccount();
      // The visible notifications belong to the previous account.
      this.services.notifications.dismissAll().catch(() => {});
      const previousToken = await this.sessionStorage.findToken();
      if (previousToken && previousToken !== session.token) {
        await this.signOutQueue.enqueue(previousToken);
      }
      await this.sessionStorage.writeSession(session);
      this.account = await openAccount(this.services, this.storage, session);
      this.startAccount();
      this.storeChanges.emit(this.store);
    });
    return this.lastSwitch;
  }

  private startAccount(): void {
    const {store, services} = this;
    this.stopFunctions = [
      ...watchDevice(store, services, this.storage),
      // Timers stop in the background, and redux-persist writes from a timer.
      services.appState.subscribe(() => this.flush()),
      watchState(
        store,
        state => state.session,
        session => this.sessionStorage.writeSession(session),
      ),
      startSignedInTasks(store, services),
      this.account.close,
    ];
  }

  private stopAccount(): void {
    this.stopFunctions.splice(0).forEach(stop => stop());
  }
}
