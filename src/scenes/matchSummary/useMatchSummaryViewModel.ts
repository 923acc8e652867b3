import {useMemo, useRef, useState} from 'react';
import {useConfirm} from 'components/ConfirmDialog';
import {
  clearActiveMatch,
  toggleNotableBreak,
  undoShot,
} from 'data/redux/activeMatch';
import {useAppDispatch} from 'data/redux/hooks';
import {saveMatch} from 'data/redux/record';
import {createMatchReport, type MatchReport} from 'domain/record/matchReport';
import {createMatchSummary, createSavedMatch} from 'domain/record/savedMatch';
import type {ActiveMatch, MatchStatus, MatchSummary} from 'domain/record/types';
import type {MatchState, NotableMark} from 'domain/scoring';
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
  // A ref, because a second tap can arrive before the next render.
  const hasSaved = useRef(false);

  const hasEndedEarly = matchState.winner === null;
  const hasCompletedFrame = matchState.frames.some(
    frame => frame.winner !== null,
  );
  const [earlyEndStatus, setEarlyEndStatus] = useState<MatchStatus>(
    hasCompletedFrame ? 'finished' : 'abandoned',
  );
  const status = hasEndedEarly ? earlyEndStatus : 'finished';
  const report = useMemo(() => createMatchReport(match), [match]);

  function undoMatchEnd() {
    // Ending early records no shot, so undoing it must not remove one.
    if (!hasEndedEarly) {
      dispatch(undoShot());
    }
    navigation.popTo('Scoreboard');
  }

  async function saveResult() {
    if (hasSaved.current) {
      return;
    }
    hasSaved.current = true;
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
    hasEndedEarly,
    setEarlyEndStatus,
    toggleNotable: mark => dispatch(toggleNotableBreak(mark)),
    undoMatchEnd,
    saveResult,
    discardResult,
  };
}
