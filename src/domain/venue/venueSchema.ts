import {COUNTRIES, type Coordinates} from 'domain/geography/types';
import {createNameSchema, type TextErrorCode} from 'domain/text';
import {z} from 'zod';

export const VENUE_LIMITS = {name: 100, address: 200, tables: 200, phone: 30};
const MIN_PHONE_DIGIT_COUNT = 3;

/** The issue messages of a venue's text fields. A form translates them. */
export type VenueErrorCode =
  Exclude<TextErrorCode, 'tooShort'> | 'invalidTableCount' | 'invalidPhone';

function isTableCount(text: string): boolean {
  return (
    /^\d+$/.test(text) &&
    Number(text) >= 1 &&
    Number(text) <= VENUE_LIMITS.tables
  );
}

/** A number copied from Contacts or a web page has direction marks and typographic dashes. */
function normalizePhoneNumber(text: string): string {
  return text
    .replace(/[\u200e\u200f\u202a-\u202e]/g, '')
    .replace(/[\u2010-\u2015]/g, '-');
}

function isPhoneNumber(text: string): boolean {
  return (
    /^\(?\+?[\d ()./-]+$/.test(text) &&
    text.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT
  );
}

/** Converts the texts of the optional fields. An empty text becomes undefined. */
export const venueDetailsSchema = z.object({
  tables: z
    .string()
    .trim()
    .refine(text => text === '' || isTableCount(text), 'invalidTableCount')
    .transform(text => (text === '' ? undefined : Number(text))),
  phone: createNameSchema({maxLength: VENUE_LIMITS.phone})
    .overwrite(normalizePhoneNumber)
    .refine(text => text === '' || isPhoneNumber(text), 'invalidPhone')
    .transform(text => text || undefined),
});

export const venueSchema = venueDetailsSchema.extend({
  name: createNameSchema({minLength: 1, maxLength: VENUE_LIMITS.name}),
  address: createNameSchema({maxLength: VENUE_LIMITS.address}),
  country: z.enum(COUNTRIES),
  position: z
    .custom<Coordinates | null>()
    .pipe(z.object({lat: z.number(), lng: z.number()})),
});

export type VenueFormValues = z.input<typeof venueSchema>;
export type ValidVenue = z.output<typeof venueSchema>;
