import {StyleSheet} from 'react-native';
import {sizes, spacing} from 'theme';

export const styles = StyleSheet.create({
  notice: {gap: spacing.md, padding: spacing.md},
  noticeRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  noticeTexts: {flex: 1},
  illustration: {
    width: 96,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{scale: 0.48}],
  },
  marker: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
