import {useRef, useState, type ReactElement} from 'react';
import {
  Modal,
  Pressable,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
} from 'react-native';
import type {MenuAction, OverflowMenuProps} from 'services/components';
import {
  colors,
  opacities,
  radii,
  shadows,
  sizes,
  spacing,
  typography,
} from 'theme';

function MenuItem({
  action,
  onClose,
}: {
  action: MenuAction;
  onClose: () => void;
}) {
  return (
    <Pressable
      role="menuitem"
      testID={`menu-${action.id}`}
      disabled={action.disabled}
      onPress={() => {
        onClose();
        action.onPress();
      }}
      style={({pressed}) => [
        styles.item,
        pressed && styles.pressed,
        action.disabled && styles.disabled,
      ]}>
      <Text style={[styles.title, action.destructive && styles.destructive]}>
        {action.title}
      </Text>
    </Pressable>
  );
}

export function OverflowMenu({
  label,
  actions,
  children,
  testID,
}: OverflowMenuProps): ReactElement {
  const triggerRef = useRef<View>(null);
  const windowSize = useWindowDimensions();
  const [anchor, setAnchor] = useState<{top: number; right: number} | null>(
    null,
  );
  const closeMenu = () => setAnchor(null);

  function openMenu(): void {
    const maxTop =
      windowSize.height - actions.length * sizes.touchTarget - spacing.sm;
    triggerRef.current?.measureInWindow((x, y, width, height) =>
      setAnchor({
        top: Math.min(y + height + spacing.sm, maxTop),
        right: windowSize.width - x - width,
      }),
    );
  }

  return (
    <>
      <Pressable
        ref={triggerRef}
        role="button"
        aria-label={label}
        testID={testID}
        onPress={openMenu}>
        {children}
      </Pressable>
      {anchor && (
        <Modal transparent aria-label={label} onRequestClose={closeMenu}>
          <Pressable
            role="button"
            aria-label="Close"
            onPress={closeMenu}
            style={StyleSheet.absoluteFill}
          />
          <View role="menu" aria-label={label} style={[styles.menu, anchor]}>
            {actions.map(action => (
              <MenuItem key={action.id} action={action} onClose={closeMenu} />
            ))}
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    minWidth: 220,
    maxWidth: 320,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.sm,
    backgroundColor: colors.skeleton,
    boxShadow: shadows.floating,
  },
  item: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  pressed: {backgroundColor: colors.neutralTint},
  disabled: {opacity: opacities.disabled},
  title: {...typography.body, color: colors.text},
  destructive: {color: colors.alert},
});
