import type {RedsStart} from 'domain/scoring/types';
import {
  getMonthRange,
  listMonths,
  toCalendarMonth,
  type CalendarMonth,
} from './calendar';
import {
  countFrames,
  countOutcomes,
  type FrameCounts,
  type OutcomeCounts,
} from './outcomes';
import type {Break, MatchSummary} from './types';

const BREAK_THRESHOLDS = [20, 30, 50, 100];
const TOP_BREAK_COUNT = 10;
const CHART_MONTH_COUNT = 6;

/** A player's saved matches and breaks, without shots. */
export interface PlayerRecord {
  matches: readonly MatchSummary[];
  breaks: readonly Break[];
}

export interface RecordStatistics {
  /** The ten highest breaks, highest first. */
  topBreaks: Break[];
  /** Null without a match. */
  highestMatchScore: number | null;
  outcomes: OutcomeCounts;
  frames: FrameCounts;
  /** From 0 to 1, or null without a completed frame. */
  frameWinRate: number | null;
  /** Cumulative: a break of 55 counts towards 20, 30 and 50. */
  breakCounts: {threshold: number; count: number}[];
}

export interface MonthlyBest {
  month: CalendarMonth;
  /** Null for a month without a break. */
  points: number | null;
}

interface MonthStatistics {
  won: number;
  lost: number;
  highestBreak: number | null;
}

export function isRecordEmpty({matches, breaks}: PlayerRecord): boolean {
  return matches.length === 0 && breaks.length === 0;
}

/**
 * Keeps the matches with `redsStart` reds and their breaks; null keeps all. A
 * break entered by hand has no number of reds, so every filter excludes it.
 */
export function filterByReds(
  record: PlayerRecord,
  redsStart: RedsStart | null,
): PlayerRecord {
  if (redsStart === null) {
    return record;
  }
  const matches = record.matches.filter(match => match.redsStart === redsStart);
  const matchIds = new Set(matches.map(match => match.id));
  const breaks = record.breaks.filter(
    ({matchId}) => matchId !== null && matchIds.has(matchId),
  );
  return {matches, breaks};
}

function compareBreaks(first: Break, second: Break): number {
  if (first.points !== second.points) {
    return second.points - first.points;
  }
  if (first.date !== second.date) {
    return first.date < second.date ? -1 : 1;
  }
  // The ID makes the order the same on every device.
  return first.id < second.id ? -1 : 1;
}

/** Sorts highest first. Of two equal breaks, the earlier ranks higher. */
export function rankBreaks(breaks: readonly Break[]): Break[] {
  return [...breaks].sort(compareBreaks);
}

function findMaximum(values: readonly number[]): number | null {
  return values.length === 0
    ? null
    : values.reduce((maximum, value) => Math.max(maximum, value));
}

export function findHighestPoints(breaks: readonly Break[]): number | null {
  return findMaximum(breaks.map(({points}) => points));
}

export function calculateStatistics({
  matches,
  breaks,
}: PlayerRecord): RecordStatistics {
  const frames = countFrames(matches);
  const frameCount = frames.won + frames.lost;
  return {
    topBreaks: rankBreaks(breaks).slice(0, TOP_BREAK_COUNT),
    highestMatchScore: findMaximum(matches.map(match => match.highestScore)),
    outcomes: countOutcomes(matches),
    frames,
    frameWinRate: frameCount === 0 ? null : frames.won / frameCount,
    breakCounts: BREAK_THRESHOLDS.map(threshold => ({
      threshold,
      count: breaks.filter(({points}) => points >= threshold).length,
    })),
  };
}

function findMonthlyBest(
  breaks: readonly Break[],
  month: CalendarMonth,
): number | null {
  return findHighestPoints(
    breaks.filter(({date}) => toCalendarMonth(date) === month),
  );
}

/** Lists the best break of the six months up to `lastMonth`, oldest first. */
export function listMonthlyBests(
  breaks: readonly Break[],
  lastMonth: CalendarMonth,
): MonthlyBest[] {
  return listMonths(lastMonth, CHART_MONTH_COUNT).map(month => ({
    month,
    points: findMonthlyBest(breaks, month),
  }));
}

export function calculateMonthStatistics(
  {matches, breaks}: PlayerRecord,
  month: CalendarMonth,
): MonthStatistics {
  const {start, end} = getMonthRange(month);
  const {won, lost} = countOutcomes(
    matches.filter(({endedAt}) => endedAt >= start && endedAt < end),
  );
  return {won, lost, highestBreak: findMonthlyBest(breaks, month)};
}
