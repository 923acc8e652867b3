import {useMemo, useState} from 'react';
import {useConfirm} from 'components/ConfirmDialog';
import {
  clearActiveMatch,
  toggleNotableBreak,
  undoShot,
} from 'data/redux/activeMatch';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {saveMatch} from 'data/redux/record';
import {selectPersonalBest} from 'data/redux/statistics';
import {
  createMatchReport,
  type MatchReport,
  type SignificantBreak,
} from 'domain/record/matchReport';
import {createMatchSummary, createSavedMatch} from 'domain/record/savedMatch';
import type {ActiveMatch, MatchStatus, MatchSummary} from 'domain/record/types';
import {
  findMatchPersonalBest,
  isBreakNotable,
  type MatchState,
  type NotableMark,
} from 'domain/scoring';
import {useTranslation} from 'i18n';
import type {SceneProps} from 'navigation/routes';
import {useRecordEdit} from 'scenes/record/useRecordEdit';

export interface MatchSummaryProps {
  match: ActiveMatch;
  matchState: MatchState;
  navigation: SceneProps<'MatchSummary'>['navigation'];
}

interface MatchSummaryViewModel {
  summary: MatchSummary;
  report: MatchReport;
  /** The significant breaks at opening, so that removing a star removes no row. */
  listedBreaks: SignificantBreak[];
  personalBest: number | null;
  hasEndedEarly: boolean;
  setEarlyEndStatus: (status: MatchStatus) => void;
  toggleNotable: (mark: NotableMark) => void;
  undoMatchEnd: () => void;
  saveResult: () => Promise<void>;
  discardResult: () => Promise<void>;
}

export function useMatchSummaryViewModel({
  match,
  matchState,
  navigation,
}: MatchSummaryProps): MatchSummaryViewModel {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const editRecord = useRecordEdit();
  const savedBest = useAppSelector(selectPersonalBest);

  const hasEndedEarly = matchState.winner === null;
  const hasCompletedFrame = matchState.frames.some(
    frame => frame.winner !== null,
  );
  const [earlyEndStatus, setEarlyEndStatus] = useState<MatchStatus>(
    hasCompletedFrame ? 'finished' : 'abandoned',
  );
  const status = hasEndedEarly ? earlyEndStatus : 'finished';
  const report = useMemo(() => createMatchReport(match), [match]);
  const [breaksAtOpening] = useState(report.breaks);

  // Undo and Save leave the screen, but a second tap can arrive before it unmounts.
  const hasLeftScreen = () => !navigation.isFocused();

  function undoMatchEnd() {
    if (hasLeftScreen()) {
      return;
    }
    // Ending early records no shot, so undoing it must not remove one.
    if (!hasEndedEarly) {
      dispatch(undoShot());
    }
    navigation.popTo('Scoreboard');
  }

  async function saveResult() {
    if (hasLeftScreen()) {
      return;
    }
    const savedMatch = createSavedMatch(
      match,
      status,
      new Date().toISOString(),
    );
    navigation.popTo('Home', {screen: 'Record'});
    await editRecord(saveMatch(savedMatch), t('record.summary.saved'));
  }

  async function discardResult() {
    const isConfirmed = await confirm({
      title: t('record.summary.discardTitle'),
      message: t('record.summary.discardMessage'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (isConfirmed) {
      navigation.popTo('Home', {screen: 'Play'});
      dispatch(clearActiveMatch());
    }
  }

  return {
    summary: createMatchSummary(match, report, status),
    report,
    listedBreaks: breaksAtOpening.map(matchBreak => ({
      ...matchBreak,
      notable: isBreakNotable(match.notableMarks, matchBreak),
    })),
    personalBest: findMatchPersonalBest(report.breaks, savedBest),
    hasEndedEarly,
    setEarlyEndStatus,
    toggleNotable: mark => dispatch(toggleNotableBreak(mark)),
    undoMatchEnd,
    saveResult,
    discardResult,
  };
}
