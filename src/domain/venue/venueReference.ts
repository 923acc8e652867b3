import {z} from 'zod';

/** The venue that a form has selected. */
export const venueReferenceSchema = z.object({
  id: z.string(),
  name: z.string(),
});
