import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  listContainer: {paddingTop: spacing.xs, paddingHorizontal: 0},
  notices: {gap: spacing.sm, marginBottom: spacing.md},
  overview: {gap: spacing.md},
  emptyActions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  listFooter: {paddingTop: spacing.lg},
});
