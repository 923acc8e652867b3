import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from 'components/Badge';
import {Text} from 'components/Text';
import {formatScore, type Frame, type PerPlayer} from 'domain/scoring';
import {useTranslation} from 'i18n';
import {spacing} from 'theme';

export function FrameHeading({
  frame,
  names,
}: {
  frame: Frame;
  names: PerPlayer<string>;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <Text role="heading" variant="heading">
        {t('common.frameNumber', {number: frame.number})}
      </Text>
      <View style={styles.status}>
        {frame.winner ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {t('scoreboard.history.wonBy', {name: names[frame.winner]})}
          </Text>
        ) : (
          <Badge
            label={t('scoreboard.history.inProgress')}
            style={styles.badge}
          />
        )}
      </View>
      <Text testID={`history-score-${frame.number}`} variant="headline">
        {formatScore(frame.scores)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  status: {flex: 1},
  badge: {alignSelf: 'flex-start'},
});
