import {createTextSchema, MAX_NOTE_LENGTH} from 'domain/text';
import {z} from 'zod';

export const REPORT_REASONS = ['abuse', 'spam', 'incorrect', 'other'] as const;

export const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  comment: createTextSchema({maxLength: MAX_NOTE_LENGTH}),
});
