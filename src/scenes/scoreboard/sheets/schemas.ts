import {z} from 'zod';
import {
  listPossibleBreakPoints,
  MAXIMUM_BREAK,
  type Frame,
  type TableState,
} from 'domain/scoring';

const tableSchema = z.custom<TableState>();

export const tableEditSchema = z.object({
  table: tableSchema,
  remainingOverride: z
    .string()
    .trim()
    .regex(/^\d*$/)
    .transform(text => (text === '' ? null : Number(text)))
    .pipe(z.number().max(MAXIMUM_BREAK).nullable()),
});

type EnteredBreakSchema = z.ZodType<
  {table: TableState; points: number},
  {table: TableState; points: string}
>;

/** The message of each issue is `required` or `impossible`. */
export function createEnteredBreakSchema(frame: Frame): EnteredBreakSchema {
  return z
    .object({
      table: tableSchema,
      points: z.string().trim().regex(/^\d+$/, 'required').transform(Number),
    })
    .refine(
      ({table, points}) =>
        listPossibleBreakPoints(frame, table).includes(points),
      {path: ['points'], error: 'impossible'},
    );
}
