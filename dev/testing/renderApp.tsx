import {CommonActions} from '@react-navigation/native';
import type {UnknownAction} from '@reduxjs/toolkit';
import {act, render, waitFor} from '@testing-library/react-native';
import {
  createRef,
  useImperativeHandle,
  type ReactElement,
  type Ref,
} from 'react';
import type {Session} from 'data/api';
import {useAppStore} from 'data/redux/hooks';
import type {AppStore, AppThunk, RootState} from 'data/redux/store';
import {useSession} from 'data/session';
import {navigationRef} from 'navigation/navigationRef';
import {RootNavigator} from 'navigation/RootNavigator';
import type {RootStackParamList} from 'navigation/routes';
import {AppProviders} from '../../src/AppProviders';
import {createFakeServices, type FakeServices} from './fakeServices';

interface RenderOptions {
  services?: FakeServices;
  /** Applies only if `services` holds no session. `stored` leaves the app signed out then. */
  account?: 'guest' | 'stored' | Session;
}

export interface RenderedApp {
  services: FakeServices;
  getState(): RootState;
  getRouteName(): string | undefined;
  dispatch(action: UnknownAction | AppThunk<unknown>): Promise<void>;
  navigate<Name extends keyof RootStackParamList>(
    name: Name,
    params?: RootStackParamList[Name],
  ): Promise<void>;
}

interface DataHandle {
  store: AppStore;
  session: ReturnType<typeof useSession>;
}

function DataProbe({ref}: {ref: Ref<DataHandle>}) {
  const store = useAppStore();
  const session = useSession();
  useImperativeHandle(ref, () => ({store, session}));
  return null;
}

/** Renders `element` inside the app's providers, and resolves once storage is read. */
export async function renderComponent(
  element: ReactElement,
  {services = createFakeServices(), account = 'guest'}: RenderOptions = {},
): Promise<RenderedApp> {
  const dataRef = createRef<DataHandle>();
  function getData(): DataHandle {
    if (!dataRef.current) {
      throw new Error('DataProvider has not rendered its children.');
    }
    return dataRef.current;
  }

  render(
    <AppProviders services={services}>
      <DataProbe ref={dataRef} />
      {element}
    </AppProviders>,
  );
  const {session} = await waitFor(getData);
  if (session.status === 'signedOut' && account !== 'stored') {
    await act(() =>
      account === 'guest'
        ? session.continueAsGuest()
        : session.completeSignIn(account),
    );
    await waitFor(() => expect(getData().session.status).not.toBe('signedOut'));
  }

  return {
    services,
    getState: () => getData().store.getState(),
    getRouteName: () => navigationRef.getCurrentRoute()?.name,
    dispatch: action =>
      act(async () => {
        await getData().store.dispatch(action);
      }),
    navigate: (name, params) =>
      act(async () =>
        navigationRef.dispatch(CommonActions.navigate(name, params)),
      ),
  };
}

/** Renders the whole app, by default for a guest on the Play tab. */
export function renderApp(options?: RenderOptions): Promise<RenderedApp> {
  return renderComponent(<RootNavigator />, options);
}
