import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {Provider} from 'react-redux';
import {useServices} from 'services/context';
import type {AppStore} from './redux/store';
import {AccountManager} from './session/AccountManager';
import {AccountManagerContext} from './session/useSession';

interface LoadedData {
  manager: AccountManager;
  store: AppStore;
  storeCount: number;
}

/**
 * Renders `children` once storage is read. An account change remounts them with
 * a new store, so no component state crosses from one account to the next.
 */
export function DataProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  const services = useServices();
  const [data, setData] = useState<LoadedData | null>(null);

  useEffect(() => {
    const managerPromise = AccountManager.open(services).then(manager => {
      const showStore = (store: AppStore) =>
        setData(previous => ({
          manager,
          store,
          storeCount: (previous?.storeCount ?? 0) + 1,
        }));
      showStore(manager.store);
      manager.storeChanges.subscribe(showStore);
      return manager;
    });
    return () => {
      void managerPromise.then(manager => manager.close());
    };
  }, [services]);

  return (
    data && (
      <AccountManagerContext value={data.manager}>
        <Provider key={data.storeCount} store={data.store}>
          {children}
        </Provider>
      </AccountManagerContext>
    )
  );
}
