import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  times: {flexDirection: 'row', gap: spacing.sm},
  time: {flex: 1},
});
