import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii} from 'theme';

interface SplitBarProps {
  /** Drawn from the left in the accent colour. */
  value: number;
  remainder: number;
}

/** A bar divided in the ratio of two amounts. The text beside it states them. */
export function SplitBar({value, remainder}: SplitBarProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.bar, value + remainder === 0 && styles.empty]}>
      {value > 0 && <View style={[styles.value, {flex: value}]} />}
      {remainder > 0 && <View style={[styles.remainder, {flex: remainder}]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 3, height: 6, borderRadius: radii.pill},
  empty: {backgroundColor: colors.neutralTint},
  value: {borderRadius: radii.pill, backgroundColor: colors.activeBorder},
  remainder: {borderRadius: radii.pill, backgroundColor: colors.chartNeutral},
});
