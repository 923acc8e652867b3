import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {IconButton} from 'components/IconButton';
import {NoticeCard} from 'components/NoticeCard';
import {Screen} from 'components/Screen';
import {SectionLabel} from 'components/SectionLabel';
import {TabHeader} from 'components/TabHeader';
import {Wordmark} from 'components/Wordmark';
import {useTranslation} from 'i18n';
import {MonthStatistics} from './sections/MonthStatistics';
import {RecentOpponents} from './sections/RecentOpponents';
import {ResumeCard} from './sections/ResumeCard';
import {styles} from './styles';
import {usePlayViewModel} from './usePlayViewModel';

export function PlayScene(): ReactElement {
  const {t} = useTranslation();
  const {resumableMatches, hasSavedMatches, openNewMatch, openSettings} =
    usePlayViewModel();
  const canResume = resumableMatches.length > 0;
  const isEmpty = !canResume && !hasSavedMatches;

  const header = (
    <TabHeader
      title={<Wordmark variant="title" />}
      actions={
        <IconButton
          testID="open-settings"
          icon="cog-outline"
          label={t('account.settings.title')}
          onPress={openSettings}
          style={styles.settingsButton}
        />
      }
    />
  );
  const newMatchButton = (
    <Button
      testID="new-match"
      variant={canResume ? 'secondary' : 'primary'}
      icon="plus"
      label={t('play.newMatch')}
      onPress={openNewMatch}
      style={isEmpty && styles.firstMatchButton}
    />
  );

  if (isEmpty) {
    return (
      <Screen header={header}>
        <EmptyState
          testID="play-empty"
          title={t('play.empty.title')}
          message={t('play.empty.message')}>
          {newMatchButton}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {resumableMatches.map(resumable => (
        <ResumeCard key={resumable.match.id} {...resumable} />
      ))}
      {newMatchButton}
      <SectionLabel>{t('play.recentOpponents')}</SectionLabel>
      {hasSavedMatches ? (
        <RecentOpponents />
      ) : (
        <NoticeCard
          testID="no-opponents"
          illustration="players"
          title={t('play.noOpponents.title')}
          message={t('play.noOpponents.message')}
        />
      )}
      <MonthStatistics />
    </Screen>
  );
}
