import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useConfirm} from 'components/ConfirmDialog';
import {
  useMarkableBreak,
  type MarkableBreak,
} from 'components/NotableToggle/useMarkableBreak';
import {
  selectCanUndo,
  setVoiceEnabled,
  startNextFrame,
  undoShot,
} from 'data/redux/activeMatch';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import type {ActiveMatch} from 'domain/record/types';
import {
  getPlayerNames,
  isShotLegal,
  listBreaks,
  type Frame,
  type BallCounts,
  type MatchState,
  type PerPlayer,
  type Shot,
} from 'domain/scoring';
import {useTranslation} from 'i18n';
import {formatShotLabel} from 'i18n/shotLabel';
import {useServices} from 'services/context';
import {recordShotWithFeedback, selectNewPersonalBest} from './shotFeedback';
import {useDoubleTapGuard, type PressHandler} from './useDoubleTapGuard';

/** The kinds of shot that a sheet collects details for. */
type SheetKind = 'editTable' | 'enteredBreak' | 'endFrame';

interface ShotControlProps {
  'aria-label': string;
  disabled: boolean;
  onPress: PressHandler;
}

export interface ScoreboardViewModel {
  match: ActiveMatch;
  matchState: MatchState;
  frame: Frame;
  names: PerPlayer<string>;
  /** The break in progress, or else the last finished break of the frame. */
  latestBreak: MarkableBreak | null;
  /** The balls of the break in progress. */
  breakBallCounts: BallCounts | null;
  newPersonalBest: number | null;
  canUndo: boolean;
  visibleSheet: SheetKind | null;
  setVisibleSheet(kind: SheetKind | null): void;
  getShotControlProps(shot: Shot): ShotControlProps;
  playShot(shot: Shot): void;
  undoLastShot(): void;
  confirmRerack(): Promise<void>;
  toggleVoice(): void;
  openNextFrame: PressHandler;
  openHistory(): void;
  openSummary(): void;
}

export interface ViewModelProps {
  viewModel: ScoreboardViewModel;
}

function useKeepAwakeWhileFocused() {
  const {keepAwake} = useServices();
  useFocusEffect(
    useCallback(() => {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }, [keepAwake]),
  );
}

export function useScoreboardViewModel(
  match: ActiveMatch,
  matchState: MatchState,
): ScoreboardViewModel {
  const {t, language} = useTranslation();
  const {haptics} = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const canUndo = useAppSelector(selectCanUndo);
  const newPersonalBest = useAppSelector(selectNewPersonalBest);
  const [visibleSheet, setVisibleSheet] = useState<SheetKind | null>(null);
  useKeepAwakeWhileFocused();

  const frame = matchState.currentFrame;
  const latestBreak = listBreaks(frame).pop() ?? null;
  const markableBreak = useMarkableBreak(match, latestBreak);
  const guardPress = useDoubleTapGuard(frame.phase);

  function openSummary() {
    navigation.navigate('MatchSummary');
  }

  function playShot(shot: Shot) {
    const stateAfterShot = dispatch(recordShotWithFeedback(shot, language));
    if (stateAfterShot?.winner) {
      openSummary();
    }
  }

  async function confirmRerack() {
    const isConfirmed = await confirm({
      title: t('scoreboard.rerack.title'),
      message: t('scoreboard.rerack.message'),
      confirmLabel: t('scoreboard.shots.rerack'),
      destructive: true,
    });
    if (isConfirmed) {
      playShot({kind: 'rerack'});
    }
  }

  return {
    match,
    matchState,
    frame,
    names: getPlayerNames(match),
    latestBreak: markableBreak,
    breakBallCounts:
      latestBreak && !latestBreak.isFinished ? latestBreak.ballCounts : null,
    newPersonalBest,
    canUndo,
    visibleSheet,
    setVisibleSheet,
    getShotControlProps: shot => ({
      'aria-label': formatShotLabel(shot, t),
      disabled: !isShotLegal(match, frame, shot),
      onPress: guardPress(() => playShot(shot)),
    }),
    playShot,
    undoLastShot: () => {
      haptics.trigger('selection');
      dispatch(undoShot());
    },
    confirmRerack,
    toggleVoice: () => dispatch(setVoiceEnabled(!match.voiceEnabled)),
    openNextFrame: guardPress(() => dispatch(startNextFrame())),
    openHistory: () => navigation.navigate('FrameHistory'),
    openSummary,
  };
}
