import {z} from 'zod';
import {MAXIMUM_BREAK} from 'domain/scoring';
import {
  createNameSchema,
  createTextSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from 'domain/text';
import {getToday} from './calendar';

const pointsSchema = z
  .string()
  .trim()
  .min(1, {error: 'required', abort: true})
  .regex(/^\d+$/, 'notInteger')
  .transform(Number)
  .refine(points => points >= 1 && points <= MAXIMUM_BREAK, 'outOfRange');

/** Validates Break Form. Each issue's message is a code that the form translates. */
export const breakSchema = z.object({
  points: pointsSchema,
  date: z.iso.date().refine(date => date <= getToday(), 'futureDate'),
  venue: z.object({id: z.string(), name: z.string()}).nullable(),
  opponentName: createNameSchema({maxLength: MAX_NAME_LENGTH}),
  note: createTextSchema({maxLength: MAX_NOTE_LENGTH}),
  notable: z.boolean(),
});

export type BreakFormInput = z.input<typeof breakSchema>;
export type BreakFormValues = z.output<typeof breakSchema>;
