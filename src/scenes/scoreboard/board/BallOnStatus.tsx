import type {ReactElement} from 'react';
import {RED, type Frame} from 'domain/scoring';
import {useTranslation, type TranslationKey} from 'i18n';
import type {ViewModelProps} from '../useScoreboardViewModel';
import {FittedText} from './FittedText';

function getStatusKey(frame: Frame): TranslationKey {
  const isBeforeBreakOff = frame.scoreHistory.length === 1;
  if (isBeforeBreakOff) {
    return 'scoreboard.ballOn.breakOff';
  }
  return frame.isColourPending
    ? 'scoreboard.ballOn.colour'
    : `scoreboard.ballOn.${frame.lowestColour ?? RED}`;
}

export function BallOnStatus({
  viewModel: {frame, names},
}: ViewModelProps): ReactElement {
  const {t} = useTranslation();
  return (
    <FittedText
      testID="ball-on"
      color="textSecondary"
      align="center"
      numberOfLines={2}>
      {t(getStatusKey(frame), {name: names[frame.striker]})}
    </FittedText>
  );
}
