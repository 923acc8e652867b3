import {v5 as deriveUuid} from 'uuid';
import {
  getPlayedFrameShots,
  getStartingScores,
  type Frame,
  type NotableMark,
} from 'domain/scoring';
import {toCalendarDate} from './calendar';
import {
  createMatchReport,
  exceedsMaximumBreak,
  type MatchReport,
  type SignificantBreak,
} from './matchReport';
import type {
  ActiveMatch,
  Break,
  FrameResult,
  MatchStatus,
  MatchSummary,
  SavedMatch,
  Timestamp,
} from './types';

/** A match to save. Its `updatedAt` is the time at which play ended. */
type PlayedMatch = Omit<ActiveMatch, 'voiceEnabled'>;

/** Derives the ID from the break's position, so that saving twice adds nothing. */
function getMatchBreakId(
  matchId: string,
  {frameNumber, shotIndex}: NotableMark,
): string {
  return deriveUuid(
    `framecall://matches/${matchId}/frames/${frameNumber}/shots/${shotIndex}`,
    deriveUuid.URL,
  );
}

function toFrameResult(frame: Frame): FrameResult {
  return {
    number: frame.number,
    scoreOwner: frame.scores.owner,
    scoreOpponent: frame.scores.opponent,
    winner: frame.winner,
    redsLeft: frame.redsLeft,
    lowestColour: frame.lowestColour,
    remainingOverride: frame.remainingOverride,
  };
}

export function createMatchSummary(
  match: PlayedMatch,
  {frames, breaks, statistics}: MatchReport,
  status: MatchStatus,
): MatchSummary {
  const ownerHandicap = getStartingScores(match).owner;
  return {
    id: match.id,
    ownerName: match.ownerName,
    opponentName: match.opponentName,
    opponentUserId: match.opponentUserId,
    venueId: match.venueId,
    venueName: match.venueName,
    bestOf: match.bestOf,
    redsStart: match.redsStart,
    firstBreaker: match.firstBreaker,
    handicapPlayer: match.handicapPlayer,
    handicapPoints: match.handicapPoints,
    status,
    framesOwner: statistics.owner.framesWon,
    framesOpponent: statistics.opponent.framesWon,
    highestScore: Math.max(
      0,
      ...frames.map(frame => frame.scores.owner - ownerHandicap),
    ),
    highestBreakOwner: statistics.owner.highestBreak,
    highestBreakOpponent: statistics.opponent.highestBreak,
    frames: frames.map(toFrameResult),
    // Reading the marks from the breaks drops those that a re-rack left behind.
    notableMarks: breaks
      .filter(({notable}) => notable)
      .map(({frameNumber, shotIndex}) => ({frameNumber, shotIndex})),
    startedAt: match.startedAt,
    endedAt: match.updatedAt,
    updatedAt: match.updatedAt,
  };
}

function createBreak(
  summary: MatchSummary,
  matchBreak: SignificantBreak,
): Break {
  return {
    id: getMatchBreakId(summary.id, matchBreak),
    points: matchBreak.points,
    date: toCalendarDate(summary.endedAt),
    venueId: summary.venueId,
    venueName: summary.venueName,
    opponentName: summary.opponentName,
    matchId: summary.id,
    frameNumber: matchBreak.frameNumber,
    ballCounts: matchBreak.ballCounts,
    note: '',
    notable: matchBreak.notable,
    updatedAt: summary.updatedAt,
  };
}

/** Replays `match` and returns what it adds to the owner's record. */
export function createSavedMatch(
  match: PlayedMatch,
  status: MatchStatus,
  savedAt: Timestamp,
): SavedMatch {
  const report = createMatchReport(match);
  const summary = {
    ...createMatchSummary(match, report, status),
    updatedAt: savedAt,
  };
  return {
    summary,
    frameShots: getPlayedFrameShots(match.frameShots),
    breaks: report.breaks
      .filter(
        matchBreak =>
          matchBreak.player === 'owner' && !exceedsMaximumBreak(matchBreak),
      )
      .map(matchBreak => createBreak(summary, matchBreak)),
  };
}

export function findSavedBreak(
  savedBreaks: readonly Break[],
  matchId: string,
  mark: NotableMark,
): Break | undefined {
  const breakId = getMatchBreakId(matchId, mark);
  return savedBreaks.find(({id}) => id === breakId);
}

/** Reports a saved match with the notable marks as edited since in Break Form. */
export function createSavedMatchReport({
  summary,
  frameShots,
  breaks,
}: SavedMatch): MatchReport {
  const report = createMatchReport({...summary, frameShots});
  return {
    ...report,
    breaks: report.breaks.map(matchBreak => {
      const {notable} =
        findSavedBreak(breaks, summary.id, matchBreak) ?? matchBreak;
      return {...matchBreak, notable};
    }),
  };
}
