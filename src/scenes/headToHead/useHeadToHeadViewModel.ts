import type {Comparison} from 'components/ComparisonCard';
import type {ResultCardProps} from 'components/ResultCard';
import type {HeadToHead} from 'domain/record/headToHead';
import {getLeader, getPlayerNames} from 'domain/scoring';
import {useTranslation} from 'i18n';
import {formatDate, joinDetails} from 'i18n/format';
import {useStartMatch} from 'scenes/newMatch/useStartMatch';

interface HeadToHeadViewModel {
  result: ResultCardProps;
  comparisons: Comparison[];
  startRematch: () => void;
}

export function useHeadToHeadViewModel({
  lastMatch,
  matchCount,
  outcomes,
  frames,
  highestBreaks,
}: HeadToHead): HeadToHeadViewModel {
  const {t, language} = useTranslation();
  const {startRematch} = useStartMatch();
  const names = getPlayerNames(lastMatch);
  const matchesWon = {owner: outcomes.won, opponent: outcomes.lost};
  const leader = getLeader(matchesWon);

  return {
    result: {
      icon: leader ? 'trophy' : 'handshake',
      headline: leader
        ? t('record.headToHead.leads', {name: names[leader]})
        : t('record.headToHead.level'),
      names,
      scores: matchesWon,
      leader,
      details: [
        joinDetails([
          t('record.matchCount', {count: matchCount}),
          outcomes.drawn > 0 &&
            t('record.headToHead.drawnCount', {count: outcomes.drawn}),
          outcomes.unfinished > 0 &&
            t('record.headToHead.unfinishedCount', {
              count: outcomes.unfinished,
            }),
          t('record.headToHead.lastPlayed', {
            date: formatDate(lastMatch.endedAt, language),
          }),
        ]),
      ],
    },
    comparisons: [
      {label: t('record.headToHead.matchesWon'), ...matchesWon},
      {
        label: t('record.headToHead.framesWon'),
        owner: frames.won,
        opponent: frames.lost,
      },
      {label: t('record.highestBreak'), ...highestBreaks},
    ],
    startRematch: () => startRematch(lastMatch),
  };
}
