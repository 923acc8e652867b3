import {
  buildBreak,
  buildMatchSummary,
} from '../../../dev/testing/recordBuilders';
import {
  calculateMonthStatistics,
  calculateStatistics,
  filterByReds,
  listMonthlyBests,
  rankBreaks,
} from './statistics';

function calculateForBreaks(pointValues: number[]) {
  const breaks = pointValues.map(points => buildBreak({points}));
  return calculateStatistics({matches: [], breaks});
}

describe('calculateStatistics', () => {
  it('has no highest score or win rate for an empty record', () => {
    expect(calculateStatistics({matches: [], breaks: []})).toMatchObject({
      topBreaks: [],
      highestMatchScore: null,
      frameWinRate: null,
    });
  });

  it('lists the ten highest breaks, highest first', () => {
    const {topBreaks} = calculateForBreaks([
      3, 9, 100, 1, 5, 7, 20, 4, 8, 6, 2,
    ]);

    expect(topBreaks.map(({points}) => points)).toEqual([
      100, 20, 9, 8, 7, 6, 5, 4, 3, 2,
    ]);
  });

  it('counts a break towards every threshold that it reaches', () => {
    expect(calculateForBreaks([19, 20, 49, 50, 100]).breakCounts).toEqual([
      {threshold: 20, count: 4},
      {threshold: 30, count: 3},
      {threshold: 50, count: 2},
      {threshold: 100, count: 1},
    ]);
  });

  it('takes the highest match score over all matches', () => {
    const matches = [61, 96, 74].map(highestScore =>
      buildMatchSummary({highestScore}),
    );

    expect(calculateStatistics({matches, breaks: []}).highestMatchScore).toBe(
      96,
    );
  });

  it('divides the frames won by the frames completed', () => {
    const matches = [buildMatchSummary({framesOwner: 3, framesOpponent: 1})];

    expect(calculateStatistics({matches, breaks: []}).frameWinRate).toBe(0.75);
  });
});

describe('rankBreaks', () => {
  it('ranks the earlier of two equal breaks higher', () => {
    const later = buildBreak({date: '2025-03-02'});
    const earlier = buildBreak({date: '2025-03-01'});

    expect(rankBreaks([later, earlier])).toEqual([earlier, later]);
  });
});

describe('filterByReds', () => {
  const sixRedMatch = buildMatchSummary({redsStart: 6});
  const fifteenRedMatch = buildMatchSummary({redsStart: 15});
  const sixRedBreak = buildBreak({matchId: sixRedMatch.id});
  const record = {
    matches: [sixRedMatch, fifteenRedMatch],
    breaks: [
      sixRedBreak,
      buildBreak({matchId: fifteenRedMatch.id}),
      buildBreak(),
    ],
  };

  it('keeps only the matches with that number of reds and their breaks', () => {
    expect(filterByReds(record, 6)).toEqual({
      matches: [sixRedMatch],
      breaks: [sixRedBreak],
    });
  });

  it('keeps everything without a filter', () => {
    expect(filterByReds(record, null)).toEqual(record);
  });
});

describe('listMonthlyBests', () => {
  it('gives the best break of each of six months across a year end', () => {
    const breaks = [
      buildBreak({date: '2024-08-31', points: 90}),
      buildBreak({date: '2024-09-01', points: 31}),
      buildBreak({date: '2025-01-10', points: 24}),
      buildBreak({date: '2025-01-31', points: 58}),
    ];

    expect(listMonthlyBests(breaks, '2025-02')).toEqual([
      {month: '2024-09', points: 31},
      {month: '2024-10', points: null},
      {month: '2024-11', points: null},
      {month: '2024-12', points: null},
      {month: '2025-01', points: 58},
      {month: '2025-02', points: null},
    ]);
  });
});

describe('calculateMonthStatistics', () => {
  it('assigns a match to the month in which it ended in local time', () => {
    const matches = [
      new Date(2025, 1, 28, 23, 59),
      new Date(2025, 2, 1, 0, 0),
      new Date(2025, 2, 31, 23, 59),
      new Date(2025, 3, 1, 0, 0),
    ].map(endTime => buildMatchSummary({endedAt: endTime.toISOString()}));

    expect(calculateMonthStatistics({matches, breaks: []}, '2025-03').won).toBe(
      2,
    );
  });

  it('ignores the breaks of other months', () => {
    const breaks = [
      buildBreak({date: '2025-02-28', points: 72}),
      buildBreak({date: '2025-03-01', points: 58}),
    ];

    expect(
      calculateMonthStatistics({matches: [], breaks}, '2025-03').highestBreak,
    ).toBe(58);
  });
});
