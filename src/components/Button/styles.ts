import {StyleSheet} from 'react-native';
import {colors, opacities, radii, shadows, sizes, spacing} from 'theme';

export const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radii.sm,
  },
  label: {flexShrink: 1},
  loading: {opacity: opacities.pressed},

  large: {minHeight: sizes.primaryControl, borderRadius: radii.lg},
  regular: {minHeight: sizes.control, borderRadius: radii.md},
  medium: {minHeight: sizes.touchTarget, paddingHorizontal: 14},
  small: {minHeight: sizes.touchTarget, paddingHorizontal: 14},

  primary: {
    borderRadius: radii.lg,
    borderColor: colors.primaryBorder,
    boxShadow: shadows.primary,
  },
  accent: {backgroundColor: colors.accent},
  secondary: {
    backgroundColor: colors.raised,
    borderColor: colors.controlBorder,
  },
  danger: {backgroundColor: colors.accentTint, borderColor: colors.alertBorder},
  text: {backgroundColor: colors.transparent},
});
