import type {ActiveMatch} from 'domain/record/types';
import fc from 'fast-check';
import {
  PROPERTY_SEED,
  matchArbitrary,
} from '../../../dev/testing/scoringArbitraries';
import {MAXIMUM_BREAK} from './balls';
import {listPossibleBreakPoints} from './enteredBreak';
import type {Frame} from './frame';
import {replayMatch} from './match';
import {PLAYERS} from './players';
import {replayFrame} from './replay';
import type {Player, Shot} from './types';

function assertForEveryFrame(
  assertFrame: (match: ActiveMatch, frame: Frame, shots: Shot[]) => void,
) {
  fc.assert(
    fc.property(matchArbitrary, match => {
      for (const frame of replayMatch(match, match.frameShots).frames) {
        assertFrame(match, frame, match.frameShots[frame.number - 1]);
      }
    }),
    {seed: PROPERTY_SEED, numRuns: 200},
  );
}

/** The points that `shot` gives `player`, stated independently of `applyShot`. */
function getShotPoints(frameBefore: Frame, shot: Shot, player: Player): number {
  if (frameBefore.striker !== player) {
    return shot.kind === 'foul' ? shot.value : 0;
  }
  switch (shot.kind) {
    case 'pot':
      return shot.value;
    case 'freeBall':
      return frameBefore.lowestColour ?? 1;
    case 'enteredBreak':
      return shot.points;
    default:
      return 0;
  }
}

test('each score equals pots plus penalties plus handicap', () => {
  assertForEveryFrame((match, frame, shots) => {
    const firstIndex = shots.map(shot => shot.kind).lastIndexOf('rerack') + 1;
    for (const player of PLAYERS) {
      let expectedScore =
        match.handicapPlayer === player ? match.handicapPoints : 0;
      for (let index = firstIndex; index < shots.length; index++) {
        const frameBefore = replayFrame(
          match,
          frame.number,
          shots.slice(0, index),
        );
        expectedScore += getShotPoints(frameBefore, shots[index], player);
      }
      expect(frame.scores[player]).toBe(expectedScore);
    }
  });
});

test('a break is the sum of its pots and entered points', () => {
  assertForEveryFrame((_match, frame) => {
    for (const visit of frame.visits) {
      const potPoints = visit.pots.reduce((sum, pot) => sum + pot.value, 0);
      expect(visit.points).toBe(potPoints + visit.enteredPoints);
    }
  });
});

test('every tapped break could also have been entered', () => {
  assertForEveryFrame((match, frame, shots) => {
    const replayUpTo = (endIndex: number) =>
      replayFrame(match, frame.number, shots.slice(0, endIndex));
    for (const {pots} of frame.visits.filter(visit => visit.pots.length > 0)) {
      const startIndex = pots[0].shotIndex;
      // A table edit during the visit ends the run of consecutive pots.
      const consecutivePots = pots.filter(
        (pot, index) => pot.shotIndex === startIndex + index,
      );
      const points = consecutivePots.reduce((sum, pot) => sum + pot.value, 0);
      const frameAfter = replayUpTo(startIndex + consecutivePots.length);
      if (frameAfter.phase !== 'respot' && points <= MAXIMUM_BREAK) {
        expect(
          listPossibleBreakPoints(replayUpTo(startIndex), frameAfter),
        ).toContain(points);
      }
    }
  });
});
