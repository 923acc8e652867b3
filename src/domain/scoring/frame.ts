import {getOtherPlayer} from './players';
import type {
  BallValue,
  FoulValue,
  MatchSetup,
  PerPlayer,
  Player,
  TableState,
} from './types';

/** The balls on the table, and whether the striker has earned a colour. */
export interface Position extends TableState {
  isColourPending: boolean;
}

export interface Pot {
  shotIndex: number;
  value: BallValue;
  isFreeBall: boolean;
}

/** One player's turn at the table. */
export interface Visit {
  player: Player;
  /** The break: the pots plus `enteredPoints`, without penalties or handicap. */
  points: number;
  /** The index of the first scoring shot, or null when `points` is 0. */
  firstShotIndex: number | null;
  pots: Pot[];
  /** The points of the `enteredBreak` shot that ended the visit, or 0. */
  enteredPoints: number;
  /** The foul by `player` that ended the visit. */
  foul: {shotIndex: number; value: FoulValue} | null;
  isFinished: boolean;
}

/** `respot` waits for the choice of who plays first on the respotted black. */
export type FramePhase = 'playing' | 'respot' | 'finished';

/** The state of a frame after a list of shots. */
export interface Frame extends Position {
  /** Counts from 1. */
  number: number;
  phase: FramePhase;
  winner: Player | null;
  striker: Player;
  scores: PerPlayer<number>;
  /** The striker's break so far. */
  breakPoints: number;
  remainingOverride: number | null;
  /** Set only while the follow-ups of a foul are available. */
  positionBeforeFoul: Position | null;
  /** The visits since the last re-rack. The last one may be in progress. */
  visits: Visit[];
  /** The starting scores, then the scores after each shot since the last re-rack. */
  scoreHistory: PerPlayer<number>[];
}

export function getStartingScores(setup: MatchSetup): PerPlayer<number> {
  return {
    owner: setup.handicapPlayer === 'owner' ? setup.handicapPoints : 0,
    opponent: setup.handicapPlayer === 'opponent' ? setup.handicapPoints : 0,
  };
}

function getBreaker(setup: MatchSetup, frameNumber: number): Player {
  return frameNumber % 2 === 1
    ? setup.firstBreaker
    : getOtherPlayer(setup.firstBreaker);
}

export function createFrame(setup: MatchSetup, frameNumber: number): Frame {
  const scores = getStartingScores(setup);
  return {
    number: frameNumber,
    phase: 'playing',
    winner: null,
    striker: getBreaker(setup, frameNumber),
    scores,
    breakPoints: 0,
    redsLeft: setup.redsStart,
    lowestColour: null,
    isColourPending: false,
    remainingOverride: null,
    positionBeforeFoul: null,
    visits: [],
    scoreHistory: [scores],
  };
}
