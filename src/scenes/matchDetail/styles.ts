import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  loading: {gap: spacing.md},
  delete: {marginTop: spacing.sm},
});
