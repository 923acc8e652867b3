import Papa from 'papaparse';
import {toCalendarDate} from './calendar';
import {getMatchOutcome} from './outcomes';
import type {PlayerRecord} from './statistics';
import type {Break, FrameResult, MatchSummary} from './types';

interface CsvFile {
  name: string;
  content: string;
}

type Cell = string | number | boolean | null;
/** Maps each column's header to the function that reads its cell. */
type Columns<Row> = Record<string, (row: Row) => Cell>;

/** Excel decodes a CSV file as UTF-8 only if it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula that has a second line. */
const FORMULA_PREFIX = /^\s*[=+\-@]/;

const MATCH_COLUMNS: Columns<MatchSummary> = {
  date: match => toCalendarDate(match.endedAt),
  player: match => match.ownerName,
  opponent: match => match.opponentName,
  result: getMatchOutcome,
  frames_won: match => match.framesOwner,
  frames_lost: match => match.framesOpponent,
  best_of: match => match.bestOf,
  reds: match => match.redsStart,
  handicap: match =>
    match.handicapPlayer === 'owner' ? match.handicapPoints : 0,
  opponent_handicap: match =>
    match.handicapPlayer === 'opponent' ? match.handicapPoints : 0,
  highest_score: match => match.highestScore,
  highest_break: match => match.highestBreakOwner,
  opponent_highest_break: match => match.highestBreakOpponent,
  venue: match => match.venueName,
  started_at: match => match.startedAt,
  ended_at: match => match.endedAt,
  match_id: match => match.id,
};

function getFrameOutcome({winner}: FrameResult): string {
  if (winner === null) {
    return 'unfinished';
  }
  return winner === 'owner' ? 'won' : 'lost';
}

const FRAME_COLUMNS: Columns<{match: MatchSummary; frame: FrameResult}> = {
  date: ({match}) => toCalendarDate(match.endedAt),
  opponent: ({match}) => match.opponentName,
  frame: ({frame}) => frame.number,
  result: ({frame}) => getFrameOutcome(frame),
  score: ({frame}) => frame.scoreOwner,
  opponent_score: ({frame}) => frame.scoreOpponent,
  match_id: ({match}) => match.id,
};

function createBallColumn(ballIndex: number): (row: Break) => Cell {
  return ({ballCounts}) => ballCounts?.[ballIndex] ?? null;
}

const BREAK_COLUMNS: Columns<Break> = {
  date: row => row.date,
  points: row => row.points,
  opponent: row => row.opponentName,
  venue: row => row.venueName,
  notable: row => row.notable,
  note: row => row.note,
  reds: createBallColumn(0),
  yellows: createBallColumn(1),
  greens: createBallColumn(2),
  browns: createBallColumn(3),
  blues: createBallColumn(4),
  pinks: createBallColumn(5),
  blacks: createBallColumn(6),
  frame: row => row.frameNumber,
  match_id: row => row.matchId,
};

function formatCsv<Row>(columns: Columns<Row>, rows: readonly Row[]): string {
  const cellReaders = Object.values(columns);
  const cells = rows.map(row => cellReaders.map(readCell => readCell(row)));
  const csv = Papa.unparse([Object.keys(columns), ...cells], {
    escapeFormulae: FORMULA_PREFIX,
  });
  return BYTE_ORDER_MARK + csv;
}

/** Returns one file each for matches, frames and breaks, joined by `match_id`. */
export function createCsvFiles({matches, breaks}: PlayerRecord): CsvFile[] {
  const frames = matches.flatMap(match =>
    match.frames.map(frame => ({match, frame})),
  );
  return [
    {name: 'framecall-matches.csv', content: formatCsv(MATCH_COLUMNS, matches)},
    {name: 'framecall-frames.csv', content: formatCsv(FRAME_COLUMNS, frames)},
    {name: 'framecall-breaks.csv', content: formatCsv(BREAK_COLUMNS, breaks)},
  ];
}
