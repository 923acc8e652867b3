import type {Control} from 'react-hook-form';
import {z} from 'zod';
import type {NewMatch} from 'data/redux/activeMatch';
import type {PerPlayer, Player} from 'domain/scoring/types';
import {createNameSchema, MAX_NAME_LENGTH} from 'domain/text';

export const REDS_OPTIONS = [6, 10, 15] as const;

export const playerNameSchema = createNameSchema({
  minLength: 1,
  maxLength: MAX_NAME_LENGTH,
});

export const matchFormSchema = z.object({
  ownerName: playerNameSchema,
  opponent: z.object({name: playerNameSchema, userId: z.string().nullable()}),
  bestOf: z.number(),
  redsStart: z.literal(REDS_OPTIONS),
  firstBreaker: z.enum(['owner', 'opponent', 'toss']),
  voiceEnabled: z.boolean(),
  venue: z.object({id: z.string(), name: z.string()}).nullable(),
  handicap: z
    .object({player: z.enum(['owner', 'opponent']), points: z.number()})
    .nullable(),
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
