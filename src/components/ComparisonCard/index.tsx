import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from 'components/Card';
import {SplitBar} from 'components/SplitBar';
import {Text} from 'components/Text';
import type {PerPlayer} from 'domain/scoring';
import {spacing} from 'theme';

export interface Comparison extends PerPlayer<number> {
  label: string;
  formatValue?: (value: number) => string;
}

interface ComparisonCardProps {
  names: PerPlayer<string>;
  comparisons: Comparison[];
}

/** Figures of both players side by side, the owner's on the left. */
export function ComparisonCard({
  names,
  comparisons,
}: ComparisonCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      {comparisons.map(({label, owner, opponent, formatValue = String}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${names.owner} ${formatValue(owner)}, ${names.opponent} ${formatValue(opponent)}`}
          style={styles.comparison}>
          <View style={styles.figures}>
            <Text variant="heading" style={styles.value}>
              {formatValue(owner)}
            </Text>
            <Text
              variant="label"
              color="textSecondary"
              align="center"
              style={styles.label}>
              {label}
            </Text>
            <Text variant="heading" align="right" style={styles.value}>
              {formatValue(opponent)}
            </Text>
          </View>
          <SplitBar value={owner} remainder={opponent} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, paddingVertical: 14},
  comparison: {gap: spacing.xs},
  figures: {flexDirection: 'row', alignItems: 'center'},
  value: {minWidth: 48},
  label: {flex: 1},
});
