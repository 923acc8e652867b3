import {COLOURS, MAXIMUM_BREAK, RED} from './balls';
import type {Frame} from './frame';
import {sumColoursLeft} from './table';
import type {TableState} from './types';

/** The alternative point values of one step of a break. */
type PointOptions = readonly number[];

const OPTIONAL_COLOUR: PointOptions = [0, ...COLOURS];
const OPTIONAL_FREE_BALL_AS_RED: PointOptions = [
  0,
  ...OPTIONAL_COLOUR.map(colour => RED + colour),
];

function getFreeBallOptions(frame: Frame): PointOptions {
  if (!frame.positionBeforeFoul) {
    return [0];
  }
  return frame.lowestColour === null
    ? OPTIONAL_FREE_BALL_AS_RED
    : [0, frame.lowestColour];
}

/** Returns every distinct sum of one option from each step. */
function listSums(steps: PointOptions[]): number[] {
  let sums = [0];
  for (const options of steps) {
    const nextSums = sums.flatMap(sum => options.map(points => sum + points));
    sums = Array.from(new Set(nextSums));
  }
  return sums;
}

/**
 * Lists, in ascending order, the points that the striker can score from the
 * position in `frame` while leaving `tableAfter`. The list is empty when no
 * break leaves that table.
 */
export function listPossibleBreakPoints(
  frame: Frame,
  tableAfter: TableState,
): number[] {
  const redCount = frame.redsLeft - tableAfter.redsLeft;
  const clearancePoints = sumColoursLeft(frame) - sumColoursLeft(tableAfter);
  if (redCount < 0 || clearancePoints < 0) {
    return [];
  }

  // Each red earns a colour, which is skipped when one stroke pots two reds.
  // The clearance starts only after the last of those colours is potted.
  const colourCount = redCount + (frame.isColourPending ? 1 : 0);
  const colourSteps = Array.from({length: colourCount}, (_, index) =>
    clearancePoints > 0 && index === colourCount - 1
      ? COLOURS
      : OPTIONAL_COLOUR,
  );

  return listSums([
    [redCount * RED + clearancePoints],
    getFreeBallOptions(frame),
    ...colourSteps,
  ])
    .filter(points => points > 0 && points <= MAXIMUM_BREAK)
    .sort((left, right) => left - right);
}
