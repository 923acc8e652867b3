import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  settingsButton: {marginRight: -10},
  firstMatchButton: {flex: 1, maxWidth: 280, marginTop: spacing.sm},
  resumeCard: {gap: 10},
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  scoreRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 10,
  },
  playerColumn: {flex: 1},
  frameScore: {
    paddingVertical: 2,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.neutralTint,
  },
});
