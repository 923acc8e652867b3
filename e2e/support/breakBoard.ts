import {randomUUID} from 'node:crypto';
import type {Venue} from 'data/api/generated';
import {uploadMatches} from '../../dev/stack/apiClient';
import {buildSavedMatch} from '../../dev/testing/savedMatchBuilder';
import {createAccount} from './accounts';

/** Creates a player whose home venue is `venue`, and who has just played `visit` there. */
export async function createPlayerWithBreak(
  venue: Venue,
  displayName: string,
  visit: string,
) {
  const account = await createAccount({displayName, homeVenueId: venue.id});
  const now = new Date().toISOString();
  const match = {
    id: randomUUID(),
    venueId: venue.id,
    venueName: venue.name,
    startedAt: now,
    updatedAt: now,
  };
  await uploadMatches(account, [
    buildSavedMatch(`${visit} -`, match, 'abandoned'),
  ]);
  return account;
}
