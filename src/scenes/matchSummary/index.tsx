import type {ReactElement} from 'react';
import {Header} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {
  FrameTable,
  MatchReportScreen,
  MatchResultCard,
  MatchStatistics,
  ShareMatchButton,
} from 'components/MatchReport';
import {MissingContentScreen} from 'components/MissingContentScreen';
import {NotableToggle} from 'components/NotableToggle';
import {PlayedHereOffer} from 'components/PlayedHereOffer';
import {selectActiveMatch, selectMatchState} from 'data/redux/activeMatch';
import {useAppSelector} from 'data/redux/hooks';
import type {SignificantBreak} from 'domain/record/matchReport';
import {getPlayerNames} from 'domain/scoring';
import {useTranslation} from 'i18n';
import type {SceneProps} from 'navigation/routes';
import {EarlyEndChoice} from './parts/EarlyEndChoice';
import {PersonalBestCard} from './parts/PersonalBestCard';
import {SaveActions} from './parts/SaveActions';
import {SaveNotices} from './parts/SaveNotices';
import {
  useMatchSummaryViewModel,
  type MatchSummaryProps,
} from './useMatchSummaryViewModel';

function MatchSummaryContent(props: MatchSummaryProps) {
  const {t} = useTranslation();
  const viewModel = useMatchSummaryViewModel(props);
  const {summary, report, personalBest} = viewModel;
  const {venueId, venueName} = summary;
  const names = getPlayerNames(summary);

  const renderNotableToggle = (matchBreak: SignificantBreak) => (
    <NotableToggle
      testID={`summary-notable-${matchBreak.frameNumber}-${matchBreak.shotIndex}`}
      playerName={names[matchBreak.player]}
      points={matchBreak.points}
      isNotable={matchBreak.notable}
      onToggle={() => viewModel.toggleNotable(matchBreak)}
    />
  );

  const headerActions = (
    <>
      <IconButton
        testID="undo-match-end"
        icon="undo"
        label={t('scoreboard.undo')}
        onPress={viewModel.undoMatchEnd}
      />
      <ShareMatchButton match={summary} report={report} />
    </>
  );

  return (
    <MatchReportScreen
      testID="match-summary"
      header={
        <Header title={t('record.summary.title')} actions={headerActions} />
      }
      footer={
        <SaveActions
          onSave={viewModel.saveResult}
          onDiscard={viewModel.discardResult}
        />
      }
      names={names}
      breaks={viewModel.listedBreaks}
      getBreakRowProps={matchBreak => ({
        action: renderNotableToggle(matchBreak),
      })}>
      <MatchResultCard match={summary} />
      {personalBest !== null && <PersonalBestCard points={personalBest} />}
      {viewModel.hasEndedEarly && (
        <EarlyEndChoice
          status={summary.status}
          onChange={viewModel.setEarlyEndStatus}
        />
      )}
      <SaveNotices match={summary} breaks={report.breaks} />
      {venueId !== null && venueName !== null && (
        <PlayedHereOffer venue={{id: venueId, name: venueName}} />
      )}
      <FrameTable match={summary} breaks={report.breaks} />
      <MatchStatistics match={summary} statistics={report.statistics} />
    </MatchReportScreen>
  );
}

export function MatchSummaryScene({
  navigation,
}: SceneProps<'MatchSummary'>): ReactElement {
  const {t} = useTranslation();
  const match = useAppSelector(selectActiveMatch);
  const matchState = useAppSelector(selectMatchState);
  return match && matchState ? (
    <MatchSummaryContent
      match={match}
      matchState={matchState}
      navigation={navigation}
    />
  ) : (
    <MissingContentScreen
      title={t('record.summary.title')}
      message={t('record.summary.missing')}
    />
  );
}
