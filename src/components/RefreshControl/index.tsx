import type {ReactElement} from 'react';
import {
  RefreshControl as NativeRefreshControl,
  type RefreshControlProps,
} from 'react-native';
import {colors} from 'theme';

export function RefreshControl(props: RefreshControlProps): ReactElement {
  return (
    <NativeRefreshControl
      tintColor={colors.alert}
      colors={[colors.alert]}
      progressBackgroundColor={colors.raised}
      {...props}
    />
  );
}
