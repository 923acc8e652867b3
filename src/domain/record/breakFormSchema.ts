import {z} from 'zod';
import {MAXIMUM_BREAK} from 'domain/scoring';
import {
  createNameSchema,
  createTextSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from 'domain/text';
import {venueReferenceSchema} from 'domain/venue/venueReference';
import {getToday} from './calendar';

/** The issue messages of `breakFormSchema`, which Break Form translates. */
export const BREAK_ERROR_CODES = [
  'required',
  'notInteger',
  'outOfRange',
  'futureDate',
  'tooLong',
] as const;

const pointsSchema = z
  .string()
  .trim()
  .min(1, {error: 'required', abort: true})
  .regex(/^\d+$/, 'notInteger')
  .transform(Number)
  .refine(points => points >= 1 && points <= MAXIMUM_BREAK, 'outOfRange');

export const breakFormSchema = z.object({
  points: pointsSchema,
  date: z.iso.date().refine(date => date <= getToday(), 'futureDate'),
  venue: venueReferenceSchema.nullable(),
  opponentName: createNameSchema({maxLength: MAX_NAME_LENGTH}),
  note: createTextSchema({maxLength: MAX_NOTE_LENGTH}),
  notable: z.boolean(),
});

/** A match fixes its break's date, which may lie ahead after travelling west. */
export const matchBreakFormSchema = breakFormSchema.extend({
  date: z.iso.date(),
});

export type BreakFormInput = z.input<typeof breakFormSchema>;
export type BreakFormValues = z.output<typeof breakFormSchema>;
