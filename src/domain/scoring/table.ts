import {BALLS, BLACK, COLOURS, RED, YELLOW} from './balls';
import type {Position} from './frame';
import type {BallValue, ColourValue, TableState} from './types';

const LOWEST_FOUL_POINTS = 4;

/** Builds a table state. `lowestColour` applies only when `redsLeft` is 0. */
export function createTable(
  redsLeft: number,
  lowestColour: ColourValue | null = YELLOW,
): TableState {
  return {redsLeft, lowestColour: redsLeft > 0 ? null : lowestColour};
}

export function isTableCleared(table: TableState): boolean {
  return table.redsLeft === 0 && table.lowestColour === null;
}

export function isOnlyBlackLeft(table: TableState): boolean {
  return table.lowestColour === BLACK;
}

export function listColoursLeft(table: TableState): ColourValue[] {
  const lowestColour = table.lowestColour ?? YELLOW;
  return isTableCleared(table)
    ? []
    : COLOURS.filter(colour => colour >= lowestColour);
}

/** The total value of the colours on the table: 27 until the yellow is cleared. */
export function sumColoursLeft(table: TableState): number {
  return listColoursLeft(table).reduce((total, colour) => total + colour, 0);
}

export function getBallsOn(position: Position): readonly BallValue[] {
  if (position.isColourPending) {
    // A red stays on because one stroke can pot several reds.
    return position.redsLeft > 0 ? BALLS : COLOURS;
  }
  if (position.redsLeft > 0) {
    return [RED];
  }
  return position.lowestColour === null ? [] : [position.lowestColour];
}

export function getMinimumFoulPoints(table: TableState): number {
  return Math.max(LOWEST_FOUL_POINTS, table.lowestColour ?? RED);
}

/** A pending colour survives an edit unless the yellow is no longer on the table. */
export function getPositionAfterEdit(
  position: Position,
  {redsLeft, lowestColour}: TableState,
): Position {
  const isYellowOnTable = redsLeft > 0 || lowestColour === YELLOW;
  return {
    redsLeft,
    lowestColour,
    isColourPending: position.isColourPending && isYellowOnTable,
  };
}
