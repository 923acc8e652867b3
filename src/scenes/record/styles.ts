import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  // The list pads its own content, so that its scroll bar is at the screen's edge.
  listContainer: {paddingTop: spacing.xs, paddingHorizontal: 0},
  listContent: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  notices: {gap: spacing.sm, marginBottom: spacing.md},
  overview: {gap: spacing.md},
  groupLabel: {paddingBottom: spacing.md},
  laterGroupLabel: {paddingTop: spacing.md},
  listFooter: {paddingTop: spacing.lg},
});
