import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {BallCounts} from 'components/BallCounts';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {Break} from 'domain/record/types';
import {useTranslation} from 'i18n';
import {formatDate, joinDetails} from 'i18n/format';
import {spacing} from 'theme';

interface BreakCardProps {
  label: string;
  value: Break;
  onPress?: () => void;
  /** Identifies the element that holds only the points. */
  testID?: string;
}

/** Presents one break with its date, venue and balls. */
export function BreakCard({
  label,
  value,
  onPress,
  testID,
}: BreakCardProps): ReactElement {
  const {language} = useTranslation();
  const hasThreeDigits = value.points >= 100;
  return (
    <Card variant="gold" onPress={onPress} style={styles.card}>
      <Text
        testID={testID}
        variant={hasThreeDigits ? 'scoreCompact' : 'score'}
        color="gold"
        allowFontScaling={false}>
        {value.points}
      </Text>
      <View style={styles.details}>
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        <Text variant="caption" numberOfLines={3}>
          {joinDetails([formatDate(value.date, language), value.venueName])}
        </Text>
        {value.ballCounts && (
          <BallCounts counts={value.ballCounts} ballSize={20} />
        )}
      </View>
      {onPress && <Icon name="chevron-right" color="textSecondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 108,
    paddingVertical: spacing.sm,
    paddingRight: spacing.md,
  },
  details: {
    flex: 1,
    gap: spacing.xs,
    marginLeft: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
