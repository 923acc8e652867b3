import {MAXIMUM} from '../../../dev/testing/frameFixtures';
import {buildActiveMatch} from '../../../dev/testing/shotNotation';
import {listBreaks} from './breaks';
import {replayMatch} from './match';
import {findNewPersonalBest} from './personalBest';

const BREAK_OF_24 = '1 7 1 7 1 7';

function findPersonalBestAfter(notation: string, savedBest: number | null) {
  const match = buildActiveMatch(notation);
  const {frames, currentFrame} = replayMatch(match, match.frameShots);
  return findNewPersonalBest(
    currentFrame,
    frames.flatMap(listBreaks),
    savedBest,
  );
}

test.each([
  ['beats the saved best', `${BREAK_OF_24} -`, 23],
  ['ends with a foul', `${BREAK_OF_24} F4`, 23],
  ['is the first of 20 or more in an empty record', `${BREAK_OF_24} -`, null],
])('a break that %s is a personal best', (_title, notation, savedBest) => {
  expect(findPersonalBestAfter(notation, savedBest)).toBe(24);
});

test.each([
  ['is still in progress', BREAK_OF_24, 23],
  ['ended before the last visit', `${BREAK_OF_24} - -`, 23],
  ['equals the saved best', `${BREAK_OF_24} -`, 24],
  ["is the opponent's", `- ${BREAK_OF_24} -`, 23],
  [
    'equals one from an earlier frame',
    `${BREAK_OF_24} WIN_A | - ${BREAK_OF_24} -`,
    10,
  ],
  ['is below 20 in an empty record', '1 7 -', null],
  ['is above 147', `- F4 FB 7 ${MAXIMUM}`, 100],
])('a break that %s is not a personal best', (_title, notation, savedBest) => {
  expect(findPersonalBestAfter(notation, savedBest)).toBeNull();
});
