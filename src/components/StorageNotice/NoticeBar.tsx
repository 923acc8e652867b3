import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {colors, spacing} from 'theme';

export interface Notice {
  message: string;
  actionLabel: string;
  onPress: () => void;
  testID: string;
}

/** A bar slim enough for the scoreboard to fit below it. `hitSlop` completes the touch target. */
export function NoticeBar({
  message,
  actionLabel,
  onPress,
  testID,
}: Notice): ReactElement {
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top + spacing.xs,
    paddingHorizontal: Math.max(insets.left, insets.right, spacing.lg),
  };
  return (
    <Touchable
      testID={testID}
      aria-live="polite"
      hitSlop={spacing.md}
      onPress={onPress}
      style={[styles.bar, safeAreaPadding]}>
      <Icon name="alert-circle-outline" size={16} color="alert" />
      <Text variant="caption" color="alert" style={styles.message}>
        {message}
      </Text>
      <Text variant="captionStrong">{actionLabel}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
    backgroundColor: colors.accentTint,
  },
  message: {flex: 1},
});
