import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {useAnnouncement} from 'components/Text/useAnnouncement';
import {Touchable} from 'components/Touchable';
import {colors, radii, sizes, spacing, type ColorName} from 'theme';

type BannerTone = 'info' | 'success' | 'warning' | 'error';

const TONES: Record<BannerTone, {color: ColorName; icon: IconName}> = {
  info: {color: 'textMuted', icon: 'information-outline'},
  success: {color: 'success', icon: 'check-circle-outline'},
  warning: {color: 'warning', icon: 'alert-outline'},
  error: {color: 'alert', icon: 'alert-circle-outline'},
};

export interface BannerProps {
  tone?: BannerTone;
  icon?: IconName;
  /** A bold sentence before `message`. */
  title?: string;
  message: string;
  action?: {label: string; onPress: () => void; testID?: string};
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Banner({
  tone = 'info',
  icon = TONES[tone].icon,
  title,
  message,
  action,
  style,
  testID,
}: BannerProps): ReactElement {
  const {color} = TONES[tone];
  useAnnouncement(tone === 'error' ? message : undefined);
  return (
    <View
      testID={testID}
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, styles[tone], style]}>
      <Icon name={icon} color={color} />
      <Text variant="caption" color={color} style={styles.message}>
        {title ? (
          <Text variant="captionStrong" color={color}>
            {title}{' '}
          </Text>
        ) : null}
        {message}
      </Text>
      {action && (
        <Touchable
          testID={action.testID}
          onPress={action.onPress}
          style={styles.action}>
          <Text variant="captionStrong" align="center">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  message: {flex: 1, paddingVertical: spacing.md},
  action: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '30%',
  },
  info: {backgroundColor: colors.raised, borderColor: colors.controlBorder},
  success: {
    backgroundColor: colors.successTint,
    borderColor: colors.successBorder,
  },
  warning: {
    backgroundColor: colors.warningTint,
    borderColor: colors.warningBorder,
  },
  error: {backgroundColor: colors.accentTint, borderColor: colors.alertBorder},
});
