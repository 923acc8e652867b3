import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import type {IconName} from 'components/Icon';
import {ResultCard} from 'components/ResultCard';
import {
  getFramesWon,
  getMatchOutcome,
  type MatchOutcome,
} from 'domain/record/outcomes';
import type {MatchSummary} from 'domain/record/types';
import {getPlayerNames, type Player} from 'domain/scoring';
import {useTranslation, type TranslationKey} from 'i18n';
import {formatDuration, joinDetails} from 'i18n/format';
import {useTimeFormat} from 'i18n/timeFormat';
import {formatMatchSetup} from './formatMatchSetup';

/** A longer match was resumed on another day, so its duration is not playing time. */
const MAX_SHOWN_DURATION_MS = 12 * 60 * 60 * 1000;

const RESULTS: Record<
  MatchOutcome,
  {icon: IconName; headlineKey: TranslationKey; winner: Player | null}
> = {
  won: {icon: 'trophy', headlineKey: 'record.match.winner', winner: 'owner'},
  lost: {
    icon: 'trophy',
    headlineKey: 'record.match.winner',
    winner: 'opponent',
  },
  drawn: {icon: 'handshake', headlineKey: 'record.match.drawn', winner: null},
  unfinished: {
    icon: 'pause-circle',
    headlineKey: 'record.match.unfinished',
    winner: null,
  },
};

interface MatchResultCardProps {
  match: MatchSummary;
  /** Adds the date and the set-up, which a match that just ended does not need. */
  showSetup?: boolean;
}

export function MatchResultCard({
  match,
  showSetup = false,
}: MatchResultCardProps): ReactElement {
  const {t, language} = useTranslation();
  const {formatDateTime} = useTimeFormat();
  const names = getPlayerNames(match);
  const {icon, headlineKey, winner} = RESULTS[getMatchOutcome(match)];
  const durationMs = dayjs(match.endedAt).diff(match.startedAt);
  const duration =
    durationMs <= MAX_SHOWN_DURATION_MS && formatDuration(durationMs, language);
  const details = showSetup
    ? [
        joinDetails([formatDateTime(match.endedAt), duration]),
        match.venueName ?? '',
        formatMatchSetup(match, t),
      ]
    : [joinDetails([match.venueName, duration])];

  return (
    <ResultCard
      icon={icon}
      headline={t(headlineKey, winner ? {name: names[winner]} : undefined)}
      names={names}
      scores={getFramesWon(match)}
      leader={winner}
      details={details.filter(line => line !== '')}
    />
  );
}
