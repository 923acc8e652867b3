import type {Control} from 'react-hook-form';
import {z} from 'zod';
import type {NewMatch} from 'data/redux/activeMatch';
import {
  PLAYERS,
  REDS_START_VALUES,
  type PerPlayer,
  type Player,
} from 'domain/scoring';
import {playerNameSchema} from 'domain/text';
import {venueReferenceSchema} from 'domain/venue/venueReference';

export const matchFormSchema = z.object({
  ownerName: playerNameSchema,
  opponent: z.object({name: playerNameSchema, userId: z.string().nullable()}),
  bestOf: z.number(),
  redsStart: z.literal(REDS_START_VALUES),
  firstBreaker: z.enum(['owner', 'opponent', 'toss']),
  voiceEnabled: z.boolean(),
  venue: venueReferenceSchema.nullable(),
  handicap: z.object({player: z.enum(PLAYERS), points: z.number()}).nullable(),
});

export type MatchFormValues = z.infer<typeof matchFormSchema>;
export type Handicap = MatchFormValues['handicap'];

export interface MatchFieldsProps {
  control: Control<MatchFormValues>;
  playerNames: PerPlayer<string>;
}

function tossCoin(): Player {
  return Math.random() < 0.5 ? 'owner' : 'opponent';
}

export function createNewMatch({
  opponent,
  firstBreaker,
  venue,
  handicap,
  ...values
}: MatchFormValues): NewMatch {
  return {
    ...values,
    opponentName: opponent.name,
    opponentUserId: opponent.userId,
    firstBreaker: firstBreaker === 'toss' ? tossCoin() : firstBreaker,
    venueId: venue?.id ?? null,
    venueName: venue?.name ?? null,
    handicapPlayer: handicap?.player ?? null,
    handicapPoints: handicap?.points ?? 0,
  };
}
