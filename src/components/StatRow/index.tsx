import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {colors, spacing, type ColorName} from 'theme';

interface Stat {
  label: string;
  /** Null shows a dash. */
  value: string | number | null;
  color?: ColorName;
  testID?: string;
}

/** A card of labelled figures in equal columns. */
export function StatRow({stats}: {stats: Stat[]}): ReactElement {
  return (
    <Card style={styles.row}>
      {stats.map(({label, value, color, testID}, index) => (
        <View
          key={label}
          accessible
          style={[styles.cell, index > 0 && styles.divided]}>
          <Text variant="label" color="textSecondary" align="center">
            {label}
          </Text>
          <Text
            testID={testID}
            variant="figure"
            color={value === null ? 'textSecondary' : color}
            align="center">
            {value ?? '–'}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', paddingVertical: 10, paddingHorizontal: 0},
  cell: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  divided: {borderLeftWidth: 1, borderColor: colors.border},
});
