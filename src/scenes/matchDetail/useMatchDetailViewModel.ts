import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useConfirm} from 'components/ConfirmDialog';
import {useAppSelector} from 'data/redux/hooks';
import {deleteMatch, useMatchShots} from 'data/redux/record';
import {selectBreaksByMatchId} from 'data/redux/statistics';
import {getOpponentKey} from 'domain/record/headToHead';
import type {MatchReport} from 'domain/record/matchReport';
import {createSavedMatchReport, findSavedBreak} from 'domain/record/savedMatch';
import type {Break, MatchSummary} from 'domain/record/types';
import type {NotableMark} from 'domain/scoring';
import {useTranslation} from 'i18n';
import {useRecordEdit} from 'scenes/record/useRecordEdit';

interface MatchDetailViewModel {
  /** Null until the shots are read. */
  report: MatchReport | null;
  shotsStatus: 'loading' | 'ready' | 'error';
  retryShots: () => void;
  getSavedBreak: (mark: NotableMark) => Break | undefined;
  openHeadToHead: () => void;
  confirmDeletion: () => Promise<void>;
}

export function useMatchDetailViewModel(
  match: MatchSummary,
): MatchDetailViewModel {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const editRecord = useRecordEdit();
  const breaks = useAppSelector(state =>
    selectBreaksByMatchId(state, match.id),
  );
  const {status, frameShots, retry} = useMatchShots(match.id);

  const report = useMemo(
    () =>
      frameShots &&
      createSavedMatchReport({summary: match, frameShots, breaks}),
    [match, frameShots, breaks],
  );

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('record.match.deleteTitle'),
      message:
        breaks.length === 0
          ? t('record.match.deleteWithoutBreaks')
          : t('record.match.deleteWithBreaks', {count: breaks.length}),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await editRecord(deleteMatch(match.id), t('record.match.deleted'));
    }
  }

  return {
    report,
    shotsStatus: status,
    retryShots: retry,
    getSavedBreak: mark => findSavedBreak(breaks, match.id, mark),
    // `pop` returns to an open Head to Head instead of stacking another one.
    openHeadToHead: () =>
      navigation.navigate(
        'HeadToHead',
        {opponentKey: getOpponentKey(match)},
        {pop: true},
      ),
    confirmDeletion,
  };
}
