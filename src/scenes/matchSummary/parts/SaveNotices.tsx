import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {exceedsMaximumBreak} from 'domain/record/matchReport';
import type {MatchSummary} from 'domain/record/types';
import {getPlayerNames, type MatchBreak} from 'domain/scoring';
import {useTranslation} from 'i18n';

interface SaveNoticesProps {
  match: MatchSummary;
  breaks: MatchBreak[];
}

/** Explains the effects of Save that the player might not expect. */
export function SaveNotices({match, breaks}: SaveNoticesProps): ReactElement {
  const {t} = useTranslation();
  const names = getPlayerNames(match);
  return (
    <>
      {breaks
        .filter(exceedsMaximumBreak)
        .map(({frameNumber, shotIndex, player, points}) => (
          <Banner
            key={`${frameNumber}:${shotIndex}`}
            message={t('record.summary.aboveMaximum', {
              name: names[player],
              points,
            })}
          />
        ))}
      {match.opponentUserId !== null && (
        <Banner
          icon="send-outline"
          message={t('record.summary.sentToOpponent', {name: names.opponent})}
        />
      )}
    </>
  );
}
