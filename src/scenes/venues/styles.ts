import {StyleSheet} from 'react-native';
import {sizes, spacing} from 'theme';

export const styles = StyleSheet.create({
  listHeader: {gap: spacing.md, paddingBottom: spacing.md},
  listFooter: {paddingVertical: spacing.sm},
  marker: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
