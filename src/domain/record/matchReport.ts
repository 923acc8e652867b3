import {
  getHighestBreakPoints,
  getPlayedFrameShots,
  isBreakNotable,
  listBreaks,
  MAXIMUM_BREAK,
  PLAYERS,
  replayFrame,
  type Frame,
  type MatchBreak,
  type MatchLog,
  type MatchSetup,
  type NotableMark,
  type PerPlayer,
  type Player,
} from 'domain/scoring';

const MIN_SIGNIFICANT_POINTS = 20;

/** A break that is notable, 20 or more, or its player's highest in the match. */
export interface SignificantBreak extends MatchBreak {
  notable: boolean;
}

export interface PlayerStatistics {
  framesWon: number;
  highestBreak: number;
  /** The sum of the frame scores, with penalties and any handicap. */
  totalPoints: number;
  /** The mean of the visits that scored, or 0 if none did. */
  averageBreak: number;
  foulCount: number;
}

/** What a replay of the shots shows about a match. */
export interface MatchReport {
  /** Omits a last frame without shots. */
  frames: Frame[];
  /** Both players' significant breaks, in playing order. */
  breaks: SignificantBreak[];
  statistics: PerPlayer<PlayerStatistics>;
}

/** Returns the first of a player's equal highest breaks. */
function findHighestBreak(
  breaks: MatchBreak[],
  player: Player,
): MatchBreak | undefined {
  const highestPoints = getHighestBreakPoints(breaks, player);
  return breaks.find(
    matchBreak =>
      matchBreak.player === player && matchBreak.points === highestPoints,
  );
}

function listSignificantBreaks(
  breaks: MatchBreak[],
  notableMarks: NotableMark[],
): SignificantBreak[] {
  const highestBreaks = PLAYERS.map(player => findHighestBreak(breaks, player));
  return breaks.flatMap(matchBreak => {
    const notable = isBreakNotable(notableMarks, matchBreak);
    const isSignificant =
      notable ||
      matchBreak.points >= MIN_SIGNIFICANT_POINTS ||
      highestBreaks.includes(matchBreak);
    return isSignificant ? {...matchBreak, notable} : [];
  });
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function calculatePlayerStatistics(
  frames: Frame[],
  breaks: MatchBreak[],
  player: Player,
): PlayerStatistics {
  const breakPoints = breaks
    .filter(matchBreak => matchBreak.player === player)
    .map(({points}) => points);
  const fouls = frames
    .flatMap(frame => frame.visits)
    .filter(visit => visit.player === player && visit.foul !== null);
  return {
    framesWon: frames.filter(frame => frame.winner === player).length,
    highestBreak: getHighestBreakPoints(breaks, player),
    totalPoints: sumValues(frames.map(frame => frame.scores[player])),
    averageBreak:
      breakPoints.length === 0
        ? 0
        : sumValues(breakPoints) / breakPoints.length,
    foulCount: fouls.length,
  };
}

export function createMatchReport(match: MatchSetup & MatchLog): MatchReport {
  const frames = getPlayedFrameShots(match.frameShots).map((shots, index) =>
    replayFrame(match, index + 1, shots),
  );
  const breaks = frames.flatMap(listBreaks);
  return {
    frames,
    breaks: listSignificantBreaks(breaks, match.notableMarks),
    statistics: {
      owner: calculatePlayerStatistics(frames, breaks, 'owner'),
      opponent: calculatePlayerStatistics(frames, breaks, 'opponent'),
    },
  };
}

/** A free ball allows a visit above 147. It counts in the match, but is no Break. */
export function exceedsMaximumBreak({points}: MatchBreak): boolean {
  return points > MAXIMUM_BREAK;
}

/**
 * Returns the owner's lead at the start of `frame` and after each change of
 * score. It is negative while the opponent leads.
 */
export function listLeads(frame: Frame): number[] {
  return frame.scoreHistory
    .map(scores => scores.owner - scores.opponent)
    .filter((lead, index, leads) => lead !== leads[index - 1]);
}

/** Returns each player's largest lead, or 0 for a player who never led. */
export function getLargestLeads(leads: number[]): PerPlayer<number> {
  return {
    owner: Math.max(0, ...leads),
    opponent: Math.max(0, ...leads.map(lead => -lead)),
  };
}
