import {useMemo, useState} from 'react';
import {useToast} from 'components/Toast';
import {correctShot} from 'data/redux/activeMatch';
import {useAppDispatch} from 'data/redux/hooks';
import type {ActiveMatch} from 'domain/record/types';
import {
  getPlayerNames,
  listCorrectionOptions,
  type CorrectableShot,
  type CorrectionRefusal,
  type Frame,
  type PerPlayer,
  type ShotLocation,
} from 'domain/scoring';
import {useTranslation, type Translate} from 'i18n';
import {formatShotLabel} from 'i18n/shotLabel';
import {listHistoryItems, type HistoryItem} from './historyItems';

export interface CorrectionDraft {
  location: ShotLocation;
  shot: CorrectableShot;
  options: CorrectableShot[];
  error?: string;
}

export interface FrameHistoryViewModel {
  match: ActiveMatch;
  items: HistoryItem[];
  names: PerPlayer<string>;
  /** Outlives `isCorrectionOpen`, so that the sheet keeps its content while it closes. */
  correction: CorrectionDraft | null;
  isCorrectionOpen: boolean;
  isCorrectable(location: ShotLocation): boolean;
  openCorrection(location: ShotLocation, shot: CorrectableShot): void;
  submitCorrection(draft: CorrectionDraft, replacement: CorrectableShot): void;
  closeCorrection(): void;
}

function formatRefusal(
  refusal: CorrectionRefusal,
  names: PerPlayer<string>,
  t: Translate,
): string {
  switch (refusal.reason) {
    case 'notCorrectable':
      return t('scoreboard.correction.notCorrectable');
    case 'illegalLaterShot':
      return t('scoreboard.correction.illegalLaterShot', {
        number: refusal.shotIndex + 1,
        shot: formatShotLabel(refusal.shot, t),
        name: names[refusal.player],
      });
    case 'frameUnfinished':
    case 'matchDecided':
      return t(`scoreboard.correction.${refusal.reason}`, {
        number: refusal.laterFrameNumber,
      });
  }
}

export function useFrameHistoryViewModel(
  match: ActiveMatch,
  frames: Frame[],
): FrameHistoryViewModel {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [correction, setCorrection] = useState<CorrectionDraft | null>(null);
  const [isCorrectionOpen, setIsCorrectionOpen] = useState(false);
  const items = useMemo(() => listHistoryItems(match, frames), [match, frames]);
  const names = getPlayerNames(match);
  const listOptions = (location: ShotLocation) =>
    listCorrectionOptions(match, match.frameShots, location);

  return {
    match,
    items,
    names,
    correction,
    isCorrectionOpen,
    isCorrectable: location => listOptions(location).length > 0,
    openCorrection: (location, shot) => {
      setCorrection({location, shot, options: listOptions(location)});
      setIsCorrectionOpen(true);
    },
    submitCorrection: (draft, replacement) => {
      const refusal = dispatch(correctShot({...draft.location, replacement}));
      if (refusal) {
        setCorrection({...draft, error: formatRefusal(refusal, names, t)});
        return;
      }
      setIsCorrectionOpen(false);
      if (replacement.value !== draft.shot.value) {
        showToast(t('scoreboard.correction.done'));
      }
    },
    closeCorrection: () => setIsCorrectionOpen(false),
  };
}
