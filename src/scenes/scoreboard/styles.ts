import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from 'theme';
import {ROW_HEIGHTS} from './layout';

export const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  portrait: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
  },
  flexibleRow: {flex: 1, flexDirection: 'row', gap: spacing.sm},
  flexible: {flex: 1},
  statusRow: {height: ROW_HEIGHTS.status, justifyContent: 'center'},
  actionRow: {
    height: ROW_HEIGHTS.actions,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  landscapeAction: {height: ROW_HEIGHTS.fouls, paddingHorizontal: spacing.xs},
});
