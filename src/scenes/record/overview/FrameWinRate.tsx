import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from 'components/Card';
import {SplitBar} from 'components/SplitBar';
import {Text} from 'components/Text';
import type {FrameCounts} from 'domain/record/outcomes';
import {useTranslation} from 'i18n';
import {spacing} from 'theme';

interface FrameWinRateProps {
  /** From 0 to 1. */
  rate: number;
  frames: FrameCounts;
}

export function FrameWinRate({
  rate,
  frames: {won, lost},
}: FrameWinRateProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card accessible style={styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="label" color="textSecondary">
            {t('record.overview.frameWinRate')}
          </Text>
          <Text variant="caption">
            {t('record.overview.wonAndLost', {won, lost})}
          </Text>
        </View>
        <Text testID="frame-win-rate" variant="figure">
          {t('record.overview.percentage', {value: Math.round(rate * 100)})}
        </Text>
      </View>
      <SplitBar value={won} remainder={lost} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1, gap: 2},
});
