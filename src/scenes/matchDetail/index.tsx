import type {ReactElement} from 'react';
import {Avatar} from 'components/Avatar';
import {Banner} from 'components/Banner';
import {EditBreakButton} from 'components/BreakRow/EditBreakButton';
import {Header} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {ListGroup} from 'components/ListGroup';
import {ListRow} from 'components/ListRow';
import {
  FrameTable,
  MatchReportScreen,
  MatchResultCard,
  MatchStatistics,
  ShareMatchButton,
} from 'components/MatchReport';
import {MissingContentScreen} from 'components/MissingContentScreen';
import {Skeleton, SkeletonList} from 'components/Skeleton';
import {useAppSelector} from 'data/redux/hooks';
import {selectMatchById} from 'data/redux/record';
import type {MatchSummary} from 'domain/record/types';
import {getPlayerNames, type NotableMark} from 'domain/scoring';
import {useTranslation} from 'i18n';
import type {SceneProps} from 'navigation/routes';
import {useMatchDetailViewModel} from './useMatchDetailViewModel';

function MatchDetailContent({match}: {match: MatchSummary}) {
  const {t} = useTranslation();
  const viewModel = useMatchDetailViewModel(match);
  const {report, shotsStatus} = viewModel;

  function getBreakRowProps(mark: NotableMark) {
    const savedBreak = viewModel.getSavedBreak(mark);
    return {
      note: savedBreak?.note,
      action: savedBreak && <EditBreakButton savedBreak={savedBreak} />,
    };
  }

  const headerActions = (
    <>
      {report && <ShareMatchButton match={match} report={report} />}
      <IconButton
        testID="delete-match"
        icon="trash-can-outline"
        color="alert"
        label={t('record.match.delete')}
        onPress={viewModel.confirmDeletion}
      />
    </>
  );

  return (
    <MatchReportScreen
      testID="match-detail"
      header={
        <Header title={t('record.match.title')} actions={headerActions} />
      }
      names={getPlayerNames(match)}
      breaks={report?.breaks}
      getBreakRowProps={getBreakRowProps}
      chartFrames={report?.frames}>
      {shotsStatus === 'error' && (
        <Banner
          tone="error"
          message={t('record.match.shotsUnreadable')}
          action={{
            testID: 'retry-shots',
            label: t('common.retry'),
            onPress: viewModel.retryShots,
          }}
        />
      )}
      <MatchResultCard match={match} showSetup />
      <FrameTable match={match} breaks={report?.breaks ?? []} />
      {shotsStatus === 'loading' && <Skeleton height={200} />}
      {report && (
        <MatchStatistics match={match} statistics={report.statistics} />
      )}
      <ListGroup>
        <ListRow
          testID="open-head-to-head"
          leading={<Avatar name={match.opponentName} />}
          title={t('record.headToHead.title')}
          subtitle={t('record.against', {name: match.opponentName})}
          onPress={viewModel.openHeadToHead}
        />
      </ListGroup>
      {shotsStatus === 'loading' && <SkeletonList rowCount={2} />}
    </MatchReportScreen>
  );
}

export function MatchDetailScene({
  route,
}: SceneProps<'MatchDetail'>): ReactElement {
  const {t} = useTranslation();
  const match = useAppSelector(state =>
    selectMatchById(state, route.params.matchId),
  );
  return match ? (
    <MatchDetailContent match={match} />
  ) : (
    <MissingContentScreen
      title={t('record.match.title')}
      message={t('record.match.missing')}
    />
  );
}
