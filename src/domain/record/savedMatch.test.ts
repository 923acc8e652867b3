import {MAXIMUM} from '../../../dev/testing/frameFixtures';
import {
  buildSavedMatch,
  VISIT_OF_155,
} from '../../../dev/testing/savedMatchBuilder';
import {buildActiveMatch} from '../../../dev/testing/shotNotation';
import {createSavedMatch, createSavedMatchReport} from './savedMatch';
import type {SavedMatch} from './types';

const BREAK_OF_20 = '1 7 1 7 1 3';
const BREAK_OF_40 = '1 7 1 7 1 7 1 7 1 7';

function listPoints({breaks}: SavedMatch): number[] {
  return breaks.map(({points}) => points);
}

function listIds({breaks}: SavedMatch): string[] {
  return breaks.map(({id}) => id);
}

describe('the breaks of a saved match', () => {
  it("holds the owner's 12 and not the opponent's 40", () => {
    expect(listPoints(buildSavedMatch(`1 7 1 3 - ${BREAK_OF_40} -`))).toEqual([
      12,
    ]);
  });

  it("excludes an opponent's break that is marked notable", () => {
    const notableMarks = [{frameNumber: 1, shotIndex: 1}];

    expect(buildSavedMatch('- 1 7 -', {notableMarks}).breaks).toEqual([]);
  });

  it('holds every break of 20 or more, and not a 19', () => {
    const savedMatch = buildSavedMatch(
      `${BREAK_OF_20} - - 1 7 1 7 1 2 - - ${BREAK_OF_40}`,
    );

    expect(listPoints(savedMatch)).toEqual([20, 40]);
  });

  it('holds a small break that is marked notable', () => {
    const notableMarks = [{frameNumber: 1, shotIndex: 0}];

    expect(
      buildSavedMatch('1 2 - - 1 7 -', {notableMarks}).breaks,
    ).toMatchObject([
      {points: 3, notable: true},
      {points: 8, notable: false},
    ]);
  });

  it('holds only the first of several equal highest breaks below 20', () => {
    expect(listPoints(buildSavedMatch('1 - - 1 - - 1 -'))).toEqual([1]);
  });

  it('excludes breaks made before a re-rack', () => {
    expect(
      listPoints(buildSavedMatch(`${BREAK_OF_40} - RERACK 1 2 -`)),
    ).toEqual([3]);
  });

  it('holds a 147', () => {
    expect(listPoints(buildSavedMatch(MAXIMUM))).toEqual([147]);
  });

  it('excludes a visit above 147', () => {
    expect(buildSavedMatch(VISIT_OF_155).breaks).toEqual([]);
  });

  it('gives a break its balls, frame, venue and match', () => {
    const {summary, breaks} = buildSavedMatch('WIN_A | - 1 7 1 5', {
      venueId: 'venue-id',
      venueName: 'The Cue Room',
    });

    expect(breaks).toMatchObject([
      {
        ballCounts: [2, 0, 0, 0, 1, 0, 1],
        frameNumber: 2,
        venueId: 'venue-id',
        venueName: 'The Cue Room',
        opponentName: 'Jo',
        matchId: summary.id,
      },
    ]);
  });

  it.each([0, 23])('dates a break in local time at hour %i', hour => {
    const updatedAt = new Date(2025, 2, 14, hour, 30).toISOString();

    expect(buildSavedMatch('1', {updatedAt}).breaks[0].date).toBe('2025-03-14');
  });

  it('has the same IDs when the match is saved again', () => {
    const match = buildActiveMatch(BREAK_OF_20);

    const firstSave = createSavedMatch(
      match,
      'finished',
      '2025-03-14T12:00:00.000Z',
    );
    const secondSave = createSavedMatch(
      match,
      'finished',
      '2025-03-14T12:00:01.000Z',
    );

    expect(listIds(secondSave)).toEqual(listIds(firstSave));
  });

  it('has distinct IDs across frames and matches', () => {
    const notation = `- - ${BREAK_OF_20} WIN_A | 1 - ${BREAK_OF_20}`;

    const ids = [buildSavedMatch(notation), buildSavedMatch(notation)].flatMap(
      listIds,
    );

    expect(new Set(ids).size).toBe(4);
  });
});

describe('the summary of a saved match', () => {
  it('includes the pot that ends the match', () => {
    const {summary} = buildSavedMatch(`${'1 7 '.repeat(6)} 2 3 4 5 6 7`, {
      bestOf: 1,
      redsStart: 6,
    });

    expect(summary).toMatchObject({
      framesOwner: 1,
      frames: [{scoreOwner: 75, scoreOpponent: 0, winner: 'owner'}],
    });
  });

  it('counts a visit above 147 in the frame score', () => {
    expect(buildSavedMatch(VISIT_OF_155).summary).toMatchObject({
      highestScore: 159,
      highestBreakOwner: 155,
    });
  });

  it("subtracts the owner's handicap from the highest score", () => {
    const {summary} = buildSavedMatch('1 7 WIN_A | - 1 WIN_A', {
      handicapPlayer: 'owner',
      handicapPoints: 30,
    });

    expect(summary.highestScore).toBe(8);
  });

  it('awards an incomplete frame to nobody', () => {
    expect(buildSavedMatch('WIN_B | - 1 7').summary).toMatchObject({
      framesOwner: 0,
      framesOpponent: 1,
      frames: [{winner: 'opponent'}, {winner: null}],
    });
  });

  it('drops the notable mark of a break that a re-rack cancelled', () => {
    const notableMarks = [{frameNumber: 1, shotIndex: 0}];

    expect(
      buildSavedMatch('1 7 - RERACK', {notableMarks}).summary.notableMarks,
    ).toEqual([]);
  });

  it('ends at the last shot and not at the time of saving', () => {
    const match = buildActiveMatch('1', {
      updatedAt: '2025-03-14T12:00:00.000Z',
    });

    expect(
      createSavedMatch(match, 'finished', '2025-03-20T09:00:00.000Z').summary,
    ).toMatchObject({
      endedAt: '2025-03-14T12:00:00.000Z',
      updatedAt: '2025-03-20T09:00:00.000Z',
    });
  });

  it('has no frames and a highest score of 0 without a shot', () => {
    expect(buildSavedMatch('')).toMatchObject({
      summary: {frames: [], highestScore: 0},
      frameShots: [],
    });
  });
});

describe('createSavedMatchReport', () => {
  it('shows a notable mark that was added to a break after saving', () => {
    const savedMatch = buildSavedMatch('1 7 - 1 5 -');
    const breaks = [{...savedMatch.breaks[0], notable: true}];

    expect(
      createSavedMatchReport({...savedMatch, breaks}).breaks,
    ).toMatchObject([
      {player: 'owner', notable: true},
      {player: 'opponent', notable: false},
    ]);
  });
});
