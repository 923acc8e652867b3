import {
  BLACK_ON,
  BLUE_ON,
  LEVEL_AFTER_BLACK,
} from '../../../dev/testing/frameFixtures';
import {buildActiveMatch, parseShots} from '../../../dev/testing/shotNotation';
import {
  applyCorrection,
  listCorrectionOptions,
  type CorrectableShot,
} from './correction';
import {replayMatch} from './match';

/** A wins 31–30. The shot at index 1 is A's black. */
const WON_BY_ONE_POINT = LEVEL_AFTER_BLACK.replace('1 6', '1 7');

function correctFirstFrame(
  notation: string,
  shotIndex: number,
  replacement: CorrectableShot,
) {
  const match = buildActiveMatch(notation, {redsStart: 6});
  const {frameShots, refusal} = applyCorrection(match, match.frameShots, {
    frameNumber: 1,
    shotIndex,
    replacement,
  });
  return {refusal, state: frameShots && replayMatch(match, frameShots)};
}

function listValuesForLastShot(notation: string) {
  const match = buildActiveMatch(notation, {redsStart: 6});
  const location = {frameNumber: 1, shotIndex: parseShots(notation).length - 1};
  return listCorrectionOptions(match, match.frameShots, location).map(
    option => option.value,
  );
}

describe('options', () => {
  test('a colour after a red can become any colour', () => {
    expect(listValuesForLastShot('1 7')).toEqual([2, 3, 4, 5, 6, 7]);
  });

  test('a foul cannot become less than the ball on', () => {
    expect(listValuesForLastShot(`${BLUE_ON} F7`)).toEqual([5, 6, 7]);
  });

  test.each([
    ['a red', '1'],
    ['an end of turn', '1 -'],
    ['a colour potted in order', BLACK_ON],
  ])('%s has no options', (_title, notation) => {
    expect(listValuesForLastShot(notation)).toEqual([]);
  });
});

describe('accepted corrections', () => {
  test('a black corrected to pink replays the rest of the frame', () => {
    const {state} = correctFirstFrame('1 7 - 1 5', 1, {kind: 'pot', value: 6});

    expect(state?.currentFrame).toMatchObject({
      scores: {owner: 7, opponent: 6},
      striker: 'opponent',
    });
  });

  test('a corrected foul changes the penalty', () => {
    const {state} = correctFirstFrame('F4 1', 0, {kind: 'foul', value: 7});

    expect(state?.currentFrame.scores).toEqual({owner: 0, opponent: 8});
  });

  test('a correction can change the winner of an earlier frame', () => {
    const {state} = correctFirstFrame(`${WON_BY_ONE_POINT} | 1`, 1, {
      kind: 'pot',
      value: 5,
    });

    expect(state?.framesWon).toEqual({owner: 0, opponent: 1});
  });

  test('a frame that becomes level reopens if the next frame has no shots', () => {
    const {state} = correctFirstFrame(`${WON_BY_ONE_POINT} |`, 1, {
      kind: 'pot',
      value: 6,
    });

    expect(state?.currentFrame).toMatchObject({number: 1, phase: 'respot'});
  });
});

describe('refused corrections', () => {
  test('a red cannot become a colour', () => {
    const {refusal} = correctFirstFrame('1 1', 1, {kind: 'pot', value: 7});

    expect(refusal).toEqual({reason: 'notCorrectable'});
  });

  test('the refusal names the later shot that would be illegal', () => {
    // One more point makes the gap 8, so the miss on the black ends the frame.
    const notation = `${BLACK_ON} - 7`;

    const {refusal} = correctFirstFrame(notation, 1, {kind: 'pot', value: 7});

    expect(refusal).toEqual({
      reason: 'illegalLaterShot',
      player: 'owner',
      shot: {kind: 'pot', value: 7},
      shotIndex: parseShots(notation).length - 1,
    });
  });

  test('a frame cannot become level once the next frame has shots', () => {
    const {refusal} = correctFirstFrame(`${WON_BY_ONE_POINT} | 1`, 1, {
      kind: 'pot',
      value: 6,
    });

    expect(refusal).toEqual({reason: 'frameUnfinished', laterFrameNumber: 2});
  });

  test('the match cannot be decided before a frame that has shots', () => {
    const {refusal} = correctFirstFrame(`${WON_BY_ONE_POINT} | WIN_B | 1`, 1, {
      kind: 'pot',
      value: 5,
    });

    expect(refusal).toEqual({reason: 'matchDecided', laterFrameNumber: 3});
  });
});
