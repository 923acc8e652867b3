import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: spacing.sm},
  playedHere: {flex: 1, paddingHorizontal: spacing.sm},
  selectedHome: {
    borderColor: colors.goldBorder,
    backgroundColor: colors.goldTint,
  },
  rank: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.neutralTint,
  },
  firstRank: {backgroundColor: colors.gold},
});
