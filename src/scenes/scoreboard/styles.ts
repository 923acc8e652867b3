import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'theme';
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
    flexDirection: 'row',
    gap: spacing.sm,
  },
  portraitEndTurn: {flex: 1, minHeight: 0, borderRadius: radii.md},
  portraitUndo: {minHeight: 0, maxWidth: '46%'},
  landscapeAction: {height: ROW_HEIGHTS.fouls, paddingHorizontal: spacing.xs},
});
