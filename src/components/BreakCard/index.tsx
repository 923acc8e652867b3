import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {BallCounts} from 'components/BallCounts';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {Break} from 'domain/record/types';
import {useTranslation} from 'i18n';
import {formatDate, joinDetails} from 'i18n/format';
import {colors, spacing, typography} from 'theme';

/** More colours do not fit beside the points, so they get a row of their own. */
const MAX_INLINE_COLOUR_COUNT = 5;

interface BreakCardProps {
  label: string;
  /** The opponent and frame of a break from a match. */
  origin?: string;
  value: Break;
  onPress?: () => void;
  /** Identifies the element that holds only the points. */
  testID?: string;
}

/** Presents one break with its date, venue and balls. */
export function BreakCard({
  label,
  origin,
  value,
  onPress,
  testID,
}: BreakCardProps): ReactElement {
  const {language} = useTranslation();
  const {points, ballCounts} = value;
  const colourCount = ballCounts?.filter(count => count > 0).length ?? 0;
  const areBallsInline = colourCount <= MAX_INLINE_COLOUR_COUNT;
  return (
    <Card variant="gold" onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <Text
          testID={testID}
          variant={points >= 100 ? 'scoreCompact' : 'score'}
          color="gold"
          allowFontScaling={false}>
          {points}
        </Text>
        <View style={styles.details}>
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
          {origin ? <Text variant="captionStrong">{origin}</Text> : null}
          <Text variant="caption" numberOfLines={3}>
            {joinDetails([formatDate(value.date, language), value.venueName])}
          </Text>
          {ballCounts && areBallsInline && <BallCounts counts={ballCounts} />}
        </View>
        {onPress && <Icon name="chevron-right" color="textSecondary" />}
      </View>
      {ballCounts && !areBallsInline && (
        <BallCounts counts={ballCounts} style={styles.ballRow} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.sm},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: typography.score.lineHeight,
  },
  details: {
    flex: 1,
    gap: spacing.xs,
    marginLeft: spacing.lg,
    paddingVertical: spacing.xs,
  },
  ballRow: {
    justifyContent: 'space-around',
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
