import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {Ball} from 'components/Ball';
import {Text} from 'components/Text';
import type {BallCounts as Counts, BallValue} from 'domain/scoring/types';
import {useTranslation} from 'i18n';
import {spacing} from 'theme';

interface BallCountsProps extends ViewProps {
  counts: Counts;
  ballSize?: number;
}

/** The balls of a break, each above the number of times that it was potted. */
export function BallCounts({
  counts,
  ballSize = 22,
  style,
  ...props
}: BallCountsProps): ReactElement | null {
  const {t} = useTranslation();
  const pottedBalls = counts
    .map((count, index) => ({value: (index + 1) as BallValue, count}))
    .filter(({count}) => count > 0);
  if (pottedBalls.length === 0) {
    return null;
  }
  const description = pottedBalls
    .map(({value, count}) => `${t(`common.balls.${value}`)} ×${count}`)
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={[styles.row, style]}
      {...props}>
      {pottedBalls.map(({value, count}) => (
        <View key={value} style={styles.ball}>
          <Ball value={value} size={ballSize} />
          <Text variant="caption" allowFontScaling={false}>
            ×{count}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  ball: {alignItems: 'center'},
});
