import type {Services} from 'services/types';
import type {AppStore} from './redux/store';
import {openStore} from './session/openAccount';
import {SessionStorage} from './session/SessionStorage';
import {AccountStorage, getAccountPrefix} from './storage/AccountStorage';
import {DeviceStorage} from './storage/DeviceStorage';

/**
 * Runs a headless `task` if a user is signed in. Its store has the session, the
 * settings and the API. It writes nothing, because the app may be running too.
 */
export async function runWithStoredAccount<Result>(
  services: Services,
  task: (store: AppStore) => Promise<Result>,
): Promise<Result | undefined> {
  const deviceStorage = await DeviceStorage.open(services.storage);
  const sessionStorage = new SessionStorage(
    deviceStorage,
    services.secureStorage,
  );
  const session = await sessionStorage.readSession();
  if (session.status !== 'signedIn') {
    return undefined;
  }
  const prefix = getAccountPrefix(session.user?.id);
  const storage = new AccountStorage(deviceStorage, prefix);
  storage.disableWrites();
  const account = await openStore(services, storage, session);
  try {
    return await task(account.store);
  } finally {
    account.close();
  }
}
