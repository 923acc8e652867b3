import type {ReactElement} from 'react';
import {View} from 'react-native';
import {BreakCard} from 'components/BreakCard';
import {ListGroup} from 'components/ListGroup';
import {MatchRow} from 'components/MatchRow';
import {SectionLabel} from 'components/SectionLabel';
import {StatRow} from 'components/StatRow';
import type {PlayerRecord, RecordStatistics} from 'domain/record/statistics';
import type {RedsStart} from 'domain/scoring';
import {useTranslation} from 'i18n';
import {styles} from '../styles';
import {useOpenBreak} from '../useOpenBreak';
import {FrameWinRate} from './FrameWinRate';
import {MonthlyBestChart} from './MonthlyBestChart';
import {OpponentList} from './OpponentList';

const RECENT_MATCH_COUNT = 3;

interface OverviewProps {
  record: PlayerRecord;
  statistics: RecordStatistics;
  redsFilter: RedsStart | null;
}

export function Overview({
  record,
  statistics,
  redsFilter,
}: OverviewProps): ReactElement {
  const {t} = useTranslation();
  const openBreak = useOpenBreak();
  const {topBreaks, outcomes, frames, frameWinRate} = statistics;
  const hasBreaks = topBreaks.length > 0;

  return (
    <View style={styles.overview}>
      {hasBreaks && (
        <BreakCard
          testID="highest-break"
          label={t('record.highestBreak')}
          value={topBreaks[0]}
          onPress={() => openBreak(topBreaks[0])}
        />
      )}
      <StatRow
        stats={[
          {
            testID: 'matches-won',
            label: t('record.outcomes.won'),
            value: outcomes.won,
          },
          {
            testID: 'matches-lost',
            label: t('record.outcomes.lost'),
            value: outcomes.lost,
          },
          {
            testID: 'highest-score',
            label: t('record.overview.topScore'),
            value: statistics.highestMatchScore,
          },
        ]}
      />
      {hasBreaks && <MonthlyBestChart redsFilter={redsFilter} />}
      {record.matches.length > 0 && (
        <>
          <SectionLabel>{t('record.overview.recentMatches')}</SectionLabel>
          <ListGroup>
            {record.matches.slice(0, RECENT_MATCH_COUNT).map(match => (
              <MatchRow key={match.id} match={match} />
            ))}
          </ListGroup>
        </>
      )}
      {frameWinRate !== null && (
        <FrameWinRate rate={frameWinRate} frames={frames} />
      )}
      <SectionLabel>{t('record.overview.breakBuilding')}</SectionLabel>
      <StatRow
        stats={statistics.breakCounts.map(({threshold, count}) => ({
          testID: `break-count-${threshold}`,
          label: `${threshold}+`,
          value: count,
          color: count > 0 ? 'gold' : 'textSecondary',
        }))}
      />
      {/* A head to head covers every number of reds, so a filter hides it. */}
      {redsFilter === null && <OpponentList />}
    </View>
  );
}
