import {randomUUID} from 'node:crypto';
import type {Venue} from 'data/api';
import {applyOffset} from 'domain/geography/offset';
import type {FakeApi} from '../fake-api';

/** The center of the postcode district S1, in Sheffield. */
export const S1_CENTER = {lat: 53.383, lng: -1.46};

export function buildVenue(
  overrides: Partial<Venue> = {},
  distanceFromS1Km = 2,
): Venue {
  return {
    id: randomUUID(),
    name: 'The Cue Room',
    address: '8 Example Street',
    country: 'UK',
    ...applyOffset(S1_CENTER, {eastKm: 0, northKm: distanceFromS1Km}),
    confirmedRecently: false,
    canEdit: false,
    createdAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** Adds `venue` to the fake API's directory, with an empty club page. */
export function serveVenue(api: FakeApi, venue: Venue): Venue {
  api.state.venues.push(venue);
  api.stubResponse(`GET /venues/${venue.id}`, () => venue);
  api.stubResponse(`GET /venues/${venue.id}/break-board`, {entries: []});
  api.stubResponse(`GET /venues/${venue.id}/invites`, {invites: []});
  api.stubResponse(`GET /venues/${venue.id}/players`, {players: []});
  return venue;
}
