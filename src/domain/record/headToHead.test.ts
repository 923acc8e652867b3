import {buildMatchSummary} from '../../../dev/testing/recordBuilders';
import {getOpponentKey, listHeadToHeads} from './headToHead';

describe('getOpponentKey', () => {
  it.each([
    ['Sam R', ' sam  r '],
    ['Sam R', 'SAMR'],
    ['Jürgen', 'JU\u0308RGEN'],
  ])('gives the typed names "%s" and "%s" one key', (firstName, secondName) => {
    expect(
      getOpponentKey({opponentName: firstName, opponentUserId: null}),
    ).toBe(getOpponentKey({opponentName: secondName, opponentUserId: null}));
  });

  it('separates two contacts with the same name', () => {
    expect(
      getOpponentKey({opponentName: 'Jo', opponentUserId: 'first'}),
    ).not.toBe(getOpponentKey({opponentName: 'Jo', opponentUserId: 'second'}));
  });
});

describe('listHeadToHeads', () => {
  it('lists each opponent once, most recently played first', () => {
    const matches = ['Sam', 'Jo', 'sam'].map(opponentName =>
      buildMatchSummary({opponentName}),
    );

    const names = listHeadToHeads(matches).map(
      ({lastMatch}) => lastMatch.opponentName,
    );

    expect(names).toEqual(['Sam', 'Jo']);
  });

  it('follows a contact through a change of name', () => {
    const matches = ['Joanna', 'Jo'].map(opponentName =>
      buildMatchSummary({opponentName, opponentUserId: 'contact'}),
    );

    expect(listHeadToHeads(matches)).toMatchObject([
      {matchCount: 2, lastMatch: {opponentName: 'Joanna'}},
    ]);
  });

  it('adds up matches and frames', () => {
    const [headToHead] = listHeadToHeads([
      buildMatchSummary({framesOwner: 2, framesOpponent: 1}),
      buildMatchSummary({framesOwner: 0, framesOpponent: 2}),
    ]);

    expect(headToHead).toMatchObject({
      outcomes: {won: 1, lost: 1},
      frames: {won: 2, lost: 3},
    });
  });

  it("keeps each player's highest break separately", () => {
    const [headToHead] = listHeadToHeads([
      buildMatchSummary({highestBreakOwner: 12, highestBreakOpponent: 40}),
      buildMatchSummary({highestBreakOwner: 25, highestBreakOpponent: 8}),
    ]);

    expect(headToHead.highestBreaks).toEqual({owner: 25, opponent: 40});
  });

  it('keeps the last five matches', () => {
    const matches = Array.from({length: 6}, () => buildMatchSummary());

    expect(listHeadToHeads(matches)[0].recentMatches).toEqual(
      matches.slice(0, 5),
    );
  });
});
