import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {Header} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {
  FrameTable,
  MatchBreakList,
  MatchResultCard,
  MatchStatistics,
  ShareMatchButton,
} from 'components/MatchReport';
import {MissingContentScreen} from 'components/MissingContentScreen';
import {PlayedHereOffer} from 'components/PlayedHereOffer';
import {Screen} from 'components/Screen';
import {selectActiveMatch, selectMatchState} from 'data/redux/activeMatch';
import {useAppSelector} from 'data/redux/hooks';
import type {SignificantBreak} from 'domain/record/matchReport';
import {getPlayerNames} from 'domain/scoring';
import {useTranslation} from 'i18n';
import type {SceneProps} from 'navigation/routes';
import {EarlyEndChoice} from './parts/EarlyEndChoice';
import {SaveNotices} from './parts/SaveNotices';
import {styles} from './styles';
import {
  useMatchSummaryViewModel,
  type MatchSummaryProps,
} from './useMatchSummaryViewModel';

function MatchSummaryContent(props: MatchSummaryProps) {
  const {t} = useTranslation();
  const viewModel = useMatchSummaryViewModel(props);
  const {summary, report} = viewModel;
  const {venueId, venueName} = summary;

  const renderNotableButton = (matchBreak: SignificantBreak) => (
    <IconButton
      role="checkbox"
      aria-checked={matchBreak.notable}
      icon={matchBreak.notable ? 'star' : 'star-outline'}
      color={matchBreak.notable ? 'gold' : 'textSecondary'}
      label={t('record.breaks.markNotable', {
        name: getPlayerNames(summary)[matchBreak.player],
        points: matchBreak.points,
      })}
      onPress={() => viewModel.toggleNotable(matchBreak)}
    />
  );

  return (
    <Screen
      testID="match-summary"
      header={
        <Header
          title={t('record.summary.title')}
          actions={
            <>
              <IconButton
                testID="undo-match-end"
                icon="undo"
                label={t('record.summary.undo')}
                onPress={viewModel.undoMatchEnd}
              />
              <ShareMatchButton match={summary} report={report} />
            </>
          }
        />
      }
      footer={
        <View style={styles.actions}>
          <Button
            testID="discard-match"
            label={t('common.discard')}
            onPress={viewModel.discardResult}
            style={styles.discard}
          />
          <Button
            testID="save-match"
            variant="primary"
            label={t('record.summary.save')}
            onPress={viewModel.saveResult}
            style={styles.save}
          />
        </View>
      }>
      <MatchResultCard match={summary} />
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
      <MatchBreakList
        match={summary}
        breaks={report.breaks}
        getRowProps={matchBreak => ({action: renderNotableButton(matchBreak)})}
      />
    </Screen>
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
