import {
  DarkTheme,
  NavigationContainer,
  type LinkingOptions,
  type Theme,
} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {colors} from 'theme';
import {navigationRef} from './navigationRef';
import type {RootStackParamList} from './routes';

const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['framecall://'],
  config: {initialRouteName: 'Home', screens: {Thread: 'thread/:playerId'}},
};

const theme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    primary: colors.alert,
  },
};

export function NavigationProvider({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <NavigationContainer ref={navigationRef} linking={linking} theme={theme}>
      {children}
    </NavigationContainer>
  );
}
