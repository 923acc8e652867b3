import {toggleNotableBreak} from 'data/redux/activeMatch';
import {useAppDispatch} from 'data/redux/hooks';
import type {ActiveMatch} from 'domain/record/types';
import {getPlayerNames, isBreakNotable, type MatchBreak} from 'domain/scoring';

/** A break of the active match that can be marked notable. */
export interface MarkableBreak {
  playerName: string;
  points: number;
  isNotable: boolean;
  onToggle: () => void;
}

export function useMarkableBreak(
  match: ActiveMatch,
  matchBreak: MatchBreak | null,
): MarkableBreak | null {
  const dispatch = useAppDispatch();
  return (
    matchBreak && {
      playerName: getPlayerNames(match)[matchBreak.player],
      points: matchBreak.points,
      isNotable: isBreakNotable(match.notableMarks, matchBreak),
      onToggle: () => dispatch(toggleNotableBreak(matchBreak)),
    }
  );
}
