import type {Frame} from './frame';
import {PLAYERS} from './players';
import {replayFrame} from './replay';
import type {MatchSetup, PerPlayer, Player, Shot} from './types';

export interface MatchState {
  frames: Frame[];
  /** The last entry of `frames`. It may be finished, or have no shots yet. */
  currentFrame: Frame;
  framesWon: PerPlayer<number>;
  /** Set once a player has won more than half of `bestOf`. */
  winner: Player | null;
}

/** Totals `frames`, which must hold at least one frame. */
export function getMatchState(setup: MatchSetup, frames: Frame[]): MatchState {
  const countWins = (player: Player) =>
    frames.filter(frame => frame.winner === player).length;
  const framesWon = {
    owner: countWins('owner'),
    opponent: countWins('opponent'),
  };
  return {
    frames,
    currentFrame: frames[frames.length - 1],
    framesWon,
    winner:
      PLAYERS.find(player => framesWon[player] > setup.bestOf / 2) ?? null,
  };
}

export function replayMatch(
  setup: MatchSetup,
  frameShots: readonly (readonly Shot[])[],
): MatchState {
  return getMatchState(
    setup,
    frameShots.map((shots, index) => replayFrame(setup, index + 1, shots)),
  );
}

export function canStartNextFrame(state: MatchState): boolean {
  return state.currentFrame.phase === 'finished' && state.winner === null;
}
