import type {ReactElement} from 'react';
import {ComparisonCard} from 'components/ComparisonCard';
import type {PlayerStatistics} from 'domain/record/matchReport';
import type {MatchSummary} from 'domain/record/types';
import {getPlayerNames, type PerPlayer} from 'domain/scoring';
import {useTranslation} from 'i18n';
import {formatDecimal} from 'i18n/format';

interface MatchStatisticsProps {
  match: MatchSummary;
  statistics: PerPlayer<PlayerStatistics>;
}

export function MatchStatistics({
  match,
  statistics,
}: MatchStatisticsProps): ReactElement {
  const {t, language} = useTranslation();
  const getValues = (key: keyof PlayerStatistics) => ({
    owner: statistics.owner[key],
    opponent: statistics.opponent[key],
  });
  return (
    <ComparisonCard
      names={getPlayerNames(match)}
      comparisons={[
        {label: t('record.highestBreak'), ...getValues('highestBreak')},
        {label: t('record.match.totalPoints'), ...getValues('totalPoints')},
        {
          label: t('record.match.averageBreak'),
          ...getValues('averageBreak'),
          formatValue: value => formatDecimal(value, language),
        },
        {label: t('record.match.fouls'), ...getValues('foulCount')},
      ]}
    />
  );
}
