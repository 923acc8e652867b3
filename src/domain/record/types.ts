import type {
  BallCounts,
  MatchSetup,
  NotableMark,
  Player,
  Shot,
  TableState,
} from 'domain/scoring/types';

/** An instant as ISO 8601 text in UTC, with milliseconds. */
export type Timestamp = string;
/** A `YYYY-MM-DD` date that does not shift with the time zone. */
export type CalendarDate = string;

/** The fields that are fixed when a match starts. */
export interface MatchHeader extends MatchSetup {
  id: string;
  ownerName: string;
  opponentName: string;
  opponentUserId: string | null;
  venueId: string | null;
  venueName: string | null;
  startedAt: Timestamp;
}

/** The match on the scoreboard. `frameShots` holds one shot list per frame. */
export interface ActiveMatch extends MatchHeader {
  frameShots: Shot[][];
  notableMarks: NotableMark[];
  voiceEnabled: boolean;
  /** The time of the last shot, plus 1 ms for each later edit. It becomes `endedAt`. */
  updatedAt: Timestamp;
}

export interface FrameResult extends TableState {
  number: number;
  scoreOwner: number;
  scoreOpponent: number;
  winner: Player | null;
  remainingOverride: number | null;
}

export type MatchStatus = 'finished' | 'abandoned';

/** A saved match without its shots. Lists and statistics need nothing else. */
export interface MatchSummary extends MatchHeader {
  status: MatchStatus;
  framesOwner: number;
  framesOpponent: number;
  highestScore: number;
  highestBreakOwner: number;
  highestBreakOpponent: number;
  frames: FrameResult[];
  notableMarks: NotableMark[];
  endedAt: Timestamp;
  updatedAt: Timestamp;
}

export interface Break {
  id: string;
  points: number;
  date: CalendarDate;
  venueId: string | null;
  venueName: string | null;
  opponentName: string | null;
  matchId: string | null;
  frameNumber: number | null;
  ballCounts: BallCounts | null;
  note: string;
  notable: boolean;
  updatedAt: Timestamp;
}

/** Everything that saving one match adds to a record. */
export interface SavedMatch {
  summary: MatchSummary;
  frameShots: Shot[][];
  breaks: Break[];
}
