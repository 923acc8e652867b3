import {z} from 'zod';
import {
  createNameSchema,
  createTextSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from 'domain/text';
import {getToday} from './calendar';

export const MIN_BREAK_POINTS = 1;
export const MAX_BREAK_POINTS = 147;

const pointsSchema = z
  .string()
  .trim()
  .min(1, {error: 'required', abort: true})
  .regex(/^\d+$/, 'notInteger')
  .transform(Number)
  .refine(
    points => points >= MIN_BREAK_POINTS && points <= MAX_BREAK_POINTS,
    'outOfRange',
  );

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
