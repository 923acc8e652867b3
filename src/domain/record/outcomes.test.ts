import {buildMatchSummary} from '../../../dev/testing/recordBuilders';
import {countFrames, countOutcomes, getMatchOutcome} from './outcomes';

describe('getMatchOutcome', () => {
  it.each([
    ['finished', 2, 1, 'won'],
    ['finished', 0, 2, 'lost'],
    ['finished', 1, 1, 'drawn'],
    ['abandoned', 1, 0, 'unfinished'],
  ] as const)(
    'treats a %s match at %i–%i as %s',
    (status, framesOwner, framesOpponent, expected) => {
      expect(getMatchOutcome({status, framesOwner, framesOpponent})).toBe(
        expected,
      );
    },
  );
});

describe('countOutcomes', () => {
  it('counts an unfinished match as neither a win nor a loss', () => {
    const matches = [
      buildMatchSummary(),
      buildMatchSummary({status: 'abandoned'}),
    ];

    expect(countOutcomes(matches)).toEqual({
      won: 1,
      lost: 0,
      drawn: 0,
      unfinished: 1,
    });
  });
});

describe('countFrames', () => {
  it('includes the completed frames of an unfinished match', () => {
    const matches = [
      buildMatchSummary({framesOwner: 2, framesOpponent: 1}),
      buildMatchSummary({
        status: 'abandoned',
        framesOwner: 1,
        framesOpponent: 0,
      }),
    ];

    expect(countFrames(matches)).toEqual({won: 3, lost: 1});
  });
});
