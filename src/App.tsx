import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {RootNavigator} from 'navigation/RootNavigator';
import type {Services} from 'services/types';
import {AppProviders} from './AppProviders';

export function App({services}: {services: Services}): ReactElement {
  return (
    <AppProviders services={services}>
      <StatusBar barStyle="light-content" />
      <RootNavigator />
    </AppProviders>
  );
}
