import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {colors, radii, spacing, type ColorName} from 'theme';

const TONES = {
  accent: {background: 'accent', text: 'text'},
  success: {background: 'successTint', text: 'success'},
  warning: {background: 'warningTint', text: 'warning'},
  error: {background: 'accentTint', text: 'alert'},
  gold: {background: 'goldTint', text: 'gold'},
  neutral: {background: 'neutralTint', text: 'textMuted'},
} satisfies Record<string, {background: ColorName; text: ColorName}>;

interface BadgeProps extends ViewProps {
  label: string | number;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** Defaults to true for the accent tone only. */
  uppercase?: boolean;
}

export function Badge({
  label,
  tone = 'accent',
  icon,
  uppercase = tone === 'accent',
  style,
  ...props
}: BadgeProps): ReactElement {
  const {background, text} = TONES[tone];
  return (
    <View
      style={[styles.badge, {backgroundColor: colors[background]}, style]}
      {...props}>
      {icon && <Icon name={icon} size={12} color={text} />}
      <Text
        variant="tag"
        color={text}
        numberOfLines={1}
        style={uppercase && styles.uppercase}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 3,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
  },
  uppercase: {textTransform: 'uppercase'},
});
