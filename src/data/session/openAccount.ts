import {baseApi} from 'data/api/baseApi';
import {loadRecord} from 'data/redux/record/persistence';
import {clearActiveMatchIfSaved} from 'data/redux/record/thunks';
import {createStore, type AppStore} from 'data/redux/store';
import {AccountStorage, getAccountPrefix} from 'data/storage/AccountStorage';
import type {DeviceStorage} from 'data/storage/DeviceStorage';
import {RetryScheduler} from 'data/sync/RetryScheduler';
import {persistStore, type Persistor} from 'redux-persist';
import type {Services} from 'services/types';
import type {SessionState} from './types';

export interface OpenAccount {
  store: AppStore;
  /** Writes the persisted slices now, without redux-persist's timer. */
  flush(): Promise<void>;
  /** Queues the last writes, after which `store` has no effect on storage. */
  close(): void;
}

function rehydrateStore(store: AppStore): Promise<Persistor> {
  return new Promise(resolve => {
    const persistor: Persistor = persistStore(store, null, () =>
      resolve(persistor),
    );
  });
}

/** Creates a store and loads its persisted slices, but not the record. */
export async function openStore(
  services: Services,
  storage: AccountStorage,
  session: SessionState,
): Promise<OpenAccount> {
  const syncScheduler = new RetryScheduler();
  const store = createStore({services, storage, syncScheduler}, session);
  const persistor = await rehydrateStore(store);
  return {
    store,
    async flush() {
      await persistor.flush();
      await storage.flush();
    },
    close() {
      syncScheduler.stop();
      void persistor.flush();
      persistor.pause();
      storage.disableWrites();
      store.dispatch(baseApi.util.resetApiState());
    },
  };
}

/** Loads all data of the session's user, or of the guest if it has no user. */
export async function openAccount(
  services: Services,
  deviceStorage: DeviceStorage,
  session: SessionState,
): Promise<OpenAccount> {
  const prefix = getAccountPrefix(session.user?.id);
  // This runs on every launch, so it also completes an interrupted move.
  if (session.user) {
    await deviceStorage.moveValues(getAccountPrefix(), prefix);
  }
  const storage = new AccountStorage(deviceStorage, prefix);
  const account = await openStore(services, storage, session);
  await account.store.dispatch(loadRecord());
  account.store.dispatch(clearActiveMatchIfSaved());
  return account;
}
