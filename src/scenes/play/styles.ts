import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  settingsButton: {marginRight: -10},
  firstMatchButton: {minWidth: 280, marginTop: spacing.sm},
  resumeCard: {gap: 10},
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  nameRow: {flexDirection: 'row', alignItems: 'flex-end', gap: 10},
  playerName: {flex: 1},
  scoreRow: {flexDirection: 'row', alignItems: 'center', gap: 10},
  side: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  opponentSide: {flexDirection: 'row-reverse'},
  frameScore: {
    paddingVertical: 2,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.neutralTint,
  },
});
