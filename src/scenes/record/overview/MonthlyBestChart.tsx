import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {useAppSelector} from 'data/redux/hooks';
import {selectMonthlyBests} from 'data/redux/statistics';
import {getCurrentMonth} from 'domain/record/calendar';
import type {MonthlyBest} from 'domain/record/statistics';
import type {RedsStart} from 'domain/scoring';
import {useTranslation} from 'i18n';
import {formatMonth} from 'i18n/format';
import {colors, spacing} from 'theme';

const MAX_BAR_HEIGHT = 72;

function MonthColumn({
  month,
  points,
  highestPoints,
}: MonthlyBest & {highestPoints: number}) {
  const {t, language} = useTranslation();
  const monthName = formatMonth(month, language);
  const filledStyle = points !== null && [
    points === highestPoints ? styles.highest : styles.filled,
    {height: (points / highestPoints) * MAX_BAR_HEIGHT},
  ];
  return (
    <View
      accessible
      role="img"
      aria-label={`${monthName}: ${points ?? t('record.overview.noBreak')}`}
      style={styles.column}>
      <Text
        variant="captionStrong"
        color={points === null ? 'textSecondary' : 'text'}>
        {points ?? '–'}
      </Text>
      <View style={[styles.bar, filledStyle]} />
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {monthName}
      </Text>
    </View>
  );
}

export function MonthlyBestChart({
  redsFilter,
}: {
  redsFilter: RedsStart | null;
}): ReactElement {
  const {t} = useTranslation();
  const currentMonth = getCurrentMonth();
  const monthlyBests = useAppSelector(state =>
    selectMonthlyBests(state, redsFilter, currentMonth),
  );
  const highestPoints = Math.max(
    ...monthlyBests.map(({points}) => points ?? 0),
  );
  return (
    <Card testID="monthly-best-chart" style={styles.card}>
      <Text role="heading" variant="label" color="textSecondary">
        {t('record.overview.monthlyBest')}
      </Text>
      <View style={styles.columns}>
        {monthlyBests.map(monthlyBest => (
          <MonthColumn
            key={monthlyBest.month}
            {...monthlyBest}
            highestPoints={highestPoints}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingBottom: spacing.md},
  columns: {flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -7},
  column: {flex: 1, alignItems: 'center', gap: 2},
  bar: {
    alignSelf: 'stretch',
    minHeight: 4,
    marginHorizontal: 7,
    borderRadius: 6,
    backgroundColor: colors.neutralTint,
  },
  filled: {backgroundColor: colors.accent},
  highest: {backgroundColor: colors.gold},
});
