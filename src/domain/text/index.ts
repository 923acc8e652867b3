import {z} from 'zod';

export const MAX_NAME_LENGTH = 30;
export const MAX_NOTE_LENGTH = 280;

/** The issue messages of the text schemas. A form translates them. */
export type TextErrorCode = 'required' | 'tooShort' | 'tooLong';

interface LengthLimits {
  /** Defaults to 0, which makes the field optional. */
  minLength?: number;
  maxLength: number;
}

/** Counts as the server does: an emoji is one character, not two UTF-16 units. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

function isAllowedCharacter(character: string): boolean {
  return character >= ' ' || character === '\n' || character === '\t';
}

/** Trims `text` and removes control characters, since PostgreSQL rejects NUL. */
export function cleanText(text: string): string {
  return Array.from(text).filter(isAllowedCharacter).join('').trim();
}

/** Reduces `name` to one line with single spaces. Letters stay unchanged. */
export function cleanName(name: string): string {
  return cleanText(name).replace(/\s+/g, ' ');
}

function createLengthSchema(
  clean: (text: string) => string,
  {minLength = 0, maxLength}: LengthLimits,
): z.ZodString {
  return z
    .string()
    .overwrite(clean)
    .refine(text => minLength === 0 || text !== '', {
      error: 'required',
      abort: true,
    })
    .refine(text => countCodePoints(text) >= minLength, 'tooShort')
    .refine(text => countCodePoints(text) <= maxLength, 'tooLong');
}

/** A single-line field: applies `cleanName`, then checks the length. */
export function createNameSchema(limits: LengthLimits): z.ZodString {
  return createLengthSchema(cleanName, limits);
}

/** A multi-line field: applies `cleanText`, then checks the length. */
export function createTextSchema(limits: LengthLimits): z.ZodString {
  return createLengthSchema(cleanText, limits);
}

/** A name on the scoreboard. */
export const playerNameSchema = createNameSchema({
  minLength: 1,
  maxLength: MAX_NAME_LENGTH,
});
