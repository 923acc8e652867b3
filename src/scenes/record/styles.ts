import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  listContainer: {paddingTop: spacing.xs, paddingHorizontal: 0},
  notices: {gap: spacing.sm, marginBottom: spacing.md},
  overview: {gap: spacing.md},
  listFooter: {paddingTop: spacing.lg},
});
