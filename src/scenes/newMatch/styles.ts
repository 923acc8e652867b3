import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  stepperCard: {padding: spacing.sm},
  options: {marginTop: spacing.xs},
});
