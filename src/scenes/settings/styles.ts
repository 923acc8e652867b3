import {StyleSheet} from 'react-native';
import {sizes, spacing} from 'theme';

export const styles = StyleSheet.create({
  sliderRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  slider: {flex: 1, height: sizes.touchTarget},
  sessionActions: {gap: spacing.sm, marginTop: spacing.md},
});
