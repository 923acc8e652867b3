import {StyleSheet} from 'react-native';
import {colors, fonts, spacing} from 'theme';

export const styles = StyleSheet.create({
  points: {
    paddingVertical: spacing.sm,
    color: colors.gold,
    fontFamily: fonts.black,
    fontSize: 40,
    textAlign: 'center',
  },
  section: {marginTop: spacing.xs},
});
