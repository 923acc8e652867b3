import type {Break} from 'domain/record/types';
import type {Translate} from 'i18n';
import {joinDetails} from 'i18n/format';

/** "v Jo · Frame 3", without the parts that the break lacks. */
export function formatBreakOrigin(
  {opponentName, frameNumber}: Break,
  t: Translate,
): string {
  return joinDetails([
    opponentName && t('record.against', {name: opponentName}),
    frameNumber !== null && t('common.frameNumber', {number: frameNumber}),
  ]);
}
