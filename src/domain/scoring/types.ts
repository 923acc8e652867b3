/** `owner` is the player whose record the match joins. */
export type Player = 'owner' | 'opponent';
export type PerPlayer<Value> = Record<Player, Value>;

export type ColourValue = 2 | 3 | 4 | 5 | 6 | 7;
export type BallValue = 1 | ColourValue;
export type FoulValue = 4 | 5 | 6 | 7;
export type RedsStart = 6 | 10 | 15;

/** Seven pot counts, from red (index 0) to black (index 6). */
export type BallCounts = number[];

export interface TableState {
  redsLeft: number;
  /** Null while `redsLeft` is above 0, and once the table is cleared. */
  lowestColour: ColourValue | null;
}

/** The stored form of one action. Its player follows from the replay. */
export type Shot =
  | {kind: 'pot'; value: BallValue}
  | {kind: 'foul'; value: FoulValue}
  | {kind: 'endTurn'}
  | {kind: 'freeBall'}
  | {kind: 'playAgain'}
  | {kind: 'replaceBalls'}
  | {kind: 'removeRed'}
  | ({kind: 'editTable'; remainingOverride: number | null} & TableState)
  | ({kind: 'enteredBreak'; points: number} & TableState)
  | {kind: 'respotBlack'; firstPlayer: Player}
  | {kind: 'rerack'}
  | {kind: 'endFrame'; winner: Player};

export interface MatchSetup {
  bestOf: number;
  redsStart: RedsStart;
  firstBreaker: Player;
  handicapPlayer: Player | null;
  handicapPoints: number;
}

/** Identifies a break by its frame (from 1) and its first scoring shot (from 0). */
export interface NotableMark {
  frameNumber: number;
  shotIndex: number;
}
