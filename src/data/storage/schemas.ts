import type {ActiveMatch, Break, MatchSummary} from 'domain/record/types';
import {
  BALLS,
  COLOURS,
  FOUL_VALUES,
  PLAYERS,
  REDS_START_VALUES,
  type Shot,
} from 'domain/scoring';
import {z} from 'zod';

// These schemas check shape only. Forms and the server check ranges.

const playerSchema = z.enum(PLAYERS);

const tableFields = {
  redsLeft: z.number(),
  lowestColour: z.literal(COLOURS).nullable(),
};

const shotSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('pot'), value: z.literal(BALLS)}),
  z.object({kind: z.literal('foul'), value: z.literal(FOUL_VALUES)}),
  z.object({
    kind: z.literal([
      'endTurn',
      'freeBall',
      'playAgain',
      'replaceBalls',
      'removeRed',
      'rerack',
    ]),
  }),
  z.object({
    kind: z.literal('editTable'),
    remainingOverride: z.number().nullable(),
    ...tableFields,
  }),
  z.object({
    kind: z.literal('enteredBreak'),
    points: z.number(),
    ...tableFields,
  }),
  z.object({kind: z.literal('respotBlack'), firstPlayer: playerSchema}),
  z.object({kind: z.literal('endFrame'), winner: playerSchema}),
]);

export const frameShotsSchema: z.ZodType<Shot[][]> = z.array(
  z.array(shotSchema),
);

const matchFields = {
  id: z.string(),
  ownerName: z.string(),
  opponentName: z.string(),
  opponentUserId: z.string().nullable(),
  venueId: z.string().nullable(),
  venueName: z.string().nullable(),
  bestOf: z.number(),
  redsStart: z.literal(REDS_START_VALUES),
  firstBreaker: playerSchema,
  handicapPlayer: playerSchema.nullable(),
  handicapPoints: z.number(),
  notableMarks: z.array(
    z.object({frameNumber: z.number(), shotIndex: z.number()}),
  ),
  startedAt: z.string(),
  updatedAt: z.string(),
};

export const activeMatchSchema: z.ZodType<ActiveMatch> = z.object({
  ...matchFields,
  frameShots: frameShotsSchema.refine(frames => frames.length > 0),
  voiceEnabled: z.boolean(),
});

export const matchSummarySchema: z.ZodType<MatchSummary> = z.object({
  ...matchFields,
  status: z.enum(['finished', 'abandoned']),
  framesOwner: z.number(),
  framesOpponent: z.number(),
  highestScore: z.number(),
  highestBreakOwner: z.number(),
  highestBreakOpponent: z.number(),
  frames: z.array(
    z.object({
      number: z.number(),
      scoreOwner: z.number(),
      scoreOpponent: z.number(),
      winner: playerSchema.nullable(),
      remainingOverride: z.number().nullable(),
      ...tableFields,
    }),
  ),
  endedAt: z.string(),
});

export const breakSchema: z.ZodType<Break> = z.object({
  id: z.string(),
  points: z.number(),
  date: z.string(),
  venueId: z.string().nullable(),
  venueName: z.string().nullable(),
  opponentName: z.string().nullable(),
  matchId: z.string().nullable(),
  frameNumber: z.number().nullable(),
  ballCounts: z.array(z.number()).nullable(),
  note: z.string(),
  notable: z.boolean(),
  updatedAt: z.string(),
});
