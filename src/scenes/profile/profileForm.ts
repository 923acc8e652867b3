import {z} from 'zod';
import type {ProfileInput, User} from 'data/api';
import {COUNTRIES, type Country} from 'domain/geography/types';
import {createNameSchema, MAX_NAME_LENGTH} from 'domain/text';
import {venueReferenceSchema} from 'domain/venue/venueReference';

export const SKILLS = ['beginner', 'club', 'advanced'] as const;

export const profileFormSchema = z.object({
  displayName: createNameSchema({minLength: 2, maxLength: MAX_NAME_LENGTH}),
  country: z.enum(COUNTRIES),
  skill: z.enum(SKILLS),
  openToPlay: z.boolean(),
  homeVenue: venueReferenceSchema.nullable(),
  // The server stores no postcode, so a stored area has no name.
  area: z
    .object({lat: z.number(), lng: z.number(), name: z.string().nullable()})
    .nullable(),
});

export type ProfileFormValues = z.infer<typeof profileFormSchema>;
export type Area = ProfileFormValues['area'];

/** `defaults` fill the fields that `user` lacks before Profile Setup. */
export function createProfileFormValues(
  user: User,
  defaults: {displayName: string; country: Country},
): ProfileFormValues {
  const {
    homeVenueId: id,
    homeVenueName: name,
    areaLat: lat,
    areaLng: lng,
  } = user;
  return {
    displayName: user.displayName ?? defaults.displayName,
    country: user.country ?? defaults.country,
    skill: user.skill ?? 'club',
    openToPlay: user.openToPlay,
    homeVenue: id && name ? {id, name} : null,
    area:
      lat !== undefined && lng !== undefined ? {lat, lng, name: null} : null,
  };
}

export function createProfileInput({
  homeVenue,
  area,
  ...values
}: ProfileFormValues): ProfileInput {
  return {
    ...values,
    homeVenueId: homeVenue?.id ?? null,
    areaLat: area?.lat ?? null,
    areaLng: area?.lng ?? null,
  };
}
