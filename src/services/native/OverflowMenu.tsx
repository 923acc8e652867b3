import {MenuView, type MenuComponentRef} from '@react-native-menu/menu';
import {useRef, type ReactElement} from 'react';
import {Platform, View} from 'react-native';
import type {OverflowMenuProps} from 'services/components';

export function OverflowMenu({
  label,
  actions,
  children,
  testID,
}: OverflowMenuProps): ReactElement {
  const menuRef = useRef<MenuComponentRef>(null);
  // The Android view opens on touch events only, which TalkBack does not send.
  const talkBackProps = Platform.OS === 'android' && {
    accessibilityActions: [{name: 'activate'}],
    onAccessibilityAction: () => menuRef.current?.show(),
  };
  return (
    <MenuView
      ref={menuRef}
      testID={testID}
      themeVariant="dark"
      isAnchoredToRight
      actions={actions.map(
        ({id, title, destructive = false, disabled = false}) => ({
          id,
          title,
          attributes: {destructive, disabled},
        }),
      )}
      onPressAction={({nativeEvent}) =>
        actions.find(action => action.id === nativeEvent.event)?.onPress()
      }>
      <View accessible role="button" aria-label={label} {...talkBackProps}>
        {children}
      </View>
    </MenuView>
  );
}
