import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  list: {paddingBottom: spacing.lg},
  hint: {paddingHorizontal: spacing.lg},
});
