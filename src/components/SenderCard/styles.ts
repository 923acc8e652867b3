import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  card: {gap: 10, paddingVertical: 14},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  sender: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  fill: {flex: 1},
});
