import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  brand: {alignItems: 'center', paddingVertical: spacing.lg},
  balls: {flexDirection: 'row', gap: 6, marginBottom: spacing.sm},
});
