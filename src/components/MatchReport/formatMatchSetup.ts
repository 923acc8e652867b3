import type {MatchHeader} from 'domain/record/types';
import {getPlayerNames} from 'domain/scoring';
import type {Translate} from 'i18n';
import {joinDetails} from 'i18n/format';

/** "Best of 5 · 15 reds · Jo starts on 14". */
export function formatMatchSetup(match: MatchHeader, t: Translate): string {
  return joinDetails([
    t('common.bestOf', {count: match.bestOf}),
    t('record.redCount', {count: match.redsStart}),
    match.handicapPlayer &&
      t('record.match.handicap', {
        name: getPlayerNames(match)[match.handicapPlayer],
        points: match.handicapPoints,
      }),
  ]);
}
