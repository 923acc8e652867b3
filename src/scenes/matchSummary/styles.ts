import {StyleSheet} from 'react-native';
import {radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: spacing.sm},
  discard: {paddingHorizontal: 22, borderRadius: radii.lg},
  flexible: {flex: 1},
  personalBest: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
