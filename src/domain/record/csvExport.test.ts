import Papa from 'papaparse';
import {
  buildBreak,
  buildMatchSummary,
} from '../../../dev/testing/recordBuilders';
import {createCsvFiles} from './csvExport';
import type {PlayerRecord} from './statistics';

function exportAndParse(record: Partial<PlayerRecord>) {
  const [matches, frames, breaks] = createCsvFiles({
    matches: [],
    breaks: [],
    ...record,
  }).map(
    ({content}) =>
      Papa.parse<Record<string, string>>(content, {header: true}).data,
  );
  return {matches, frames, breaks};
}

describe('createCsvFiles', () => {
  it('writes one row for each match', () => {
    const {matches} = exportAndParse({
      matches: [buildMatchSummary({opponentName: 'Jürgen'})],
    });

    expect(matches).toMatchObject([
      {opponent: 'Jürgen', result: 'won', frames_won: '2', frames_lost: '1'},
    ]);
  });

  it('writes one row for each frame, linked to its match', () => {
    const match = buildMatchSummary();

    expect(exportAndParse({matches: [match]}).frames).toMatchObject([
      {frame: '1', score: '64', result: 'won', match_id: match.id},
      {frame: '2', score: '29', result: 'lost', match_id: match.id},
      {frame: '3', score: '74', result: 'won', match_id: match.id},
    ]);
  });

  it("writes a break's balls in one column for each colour", () => {
    const {breaks} = exportAndParse({
      breaks: [buildBreak({points: 15, ballCounts: [2, 0, 0, 0, 0, 1, 1]})],
    });

    expect(breaks).toMatchObject([
      {points: '15', reds: '2', blues: '0', pinks: '1', blacks: '1'},
    ]);
  });

  it('preserves commas, quotes and line breaks in a note', () => {
    const note = 'Long red, "the shot"\nthen blacks';

    expect(exportAndParse({breaks: [buildBreak({note})]}).breaks[0].note).toBe(
      note,
    );
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1+1', '=1+1\nsecond line'])(
    'escapes the note %j so that a spreadsheet reads it as text',
    note => {
      expect(
        exportAndParse({breaks: [buildBreak({note})]}).breaks[0].note,
      ).toBe(`'${note}`);
    },
  );

  it('starts each file with a byte order mark and its header', () => {
    for (const {content} of createCsvFiles({matches: [], breaks: []})) {
      expect(content).toMatch(/^\uFEFFdate,/);
    }
  });
});
