import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

/** Shared by the cards that replace the ball pad. */
export const cardStyles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'space-evenly',
    paddingVertical: 0,
    paddingHorizontal: 14,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  flexible: {flex: 1},
});
