import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';
import {Header} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {MenuButton} from 'components/MenuButton';
import {useTranslation, type Translate} from 'i18n';
import type {MenuAction} from 'services/components';
import {colors, fonts} from 'theme';
import type {
  ScoreboardViewModel,
  ViewModelProps,
} from '../useScoreboardViewModel';
import {FittedText} from './FittedText';

function listMenuActions(
  viewModel: ScoreboardViewModel,
  t: Translate,
): MenuAction[] {
  const {phase} = viewModel.frame;
  return [
    {
      id: 'frame-history',
      title: t('scoreboard.history.title'),
      onPress: viewModel.openHistory,
    },
    {
      id: 'enter-break',
      title: t('scoreboard.shots.enteredBreak'),
      disabled: phase !== 'playing',
      onPress: () => viewModel.setVisibleSheet('enteredBreak'),
    },
    {
      id: 'end-frame',
      title: t('scoreboard.shots.endFrame'),
      disabled: phase === 'finished',
      onPress: () => viewModel.setVisibleSheet('endFrame'),
    },
    {
      id: 'rerack',
      title: t('scoreboard.shots.rerack'),
      disabled: phase !== 'playing',
      onPress: viewModel.confirmRerack,
    },
    {
      id: 'end-match',
      title: t('scoreboard.endMatch'),
      onPress: viewModel.openSummary,
    },
  ];
}

/** `children` replace the title. */
export function ScoreboardHeader({
  viewModel,
  children,
}: PropsWithChildren<ViewModelProps>): ReactElement {
  const {t} = useTranslation();
  const {match, frame} = viewModel;
  const bestOf = t('common.bestOf', {count: match.bestOf});
  const actions = (
    <>
      <IconButton
        testID="toggle-voice"
        role="switch"
        aria-checked={match.voiceEnabled}
        label={t('scoreboard.voice')}
        icon={match.voiceEnabled ? 'volume-high' : 'volume-off'}
        color={match.voiceEnabled ? 'text' : 'textSecondary'}
        onPress={viewModel.toggleVoice}
      />
      <MenuButton
        testID="scoreboard-menu"
        actions={listMenuActions(viewModel, t)}
      />
    </>
  );

  return (
    <Header actions={actions}>
      {children ?? (
        <FittedText role="heading" variant="heading" align="center">
          {t('common.frameNumber', {number: frame.number})}
          <Text style={styles.bestOf}>{` · ${bestOf}`}</Text>
        </FittedText>
      )}
    </Header>
  );
}

const styles = StyleSheet.create({
  bestOf: {color: colors.textSecondary, fontFamily: fonts.semiBold},
});
