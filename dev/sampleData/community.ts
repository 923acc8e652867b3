import {randomUUID} from 'node:crypto';
import dayjs from 'dayjs';
import {sendMessage, uploadMatches} from '../stack/apiClient';
import {generateSampleMatch, type SampleAccount} from './records';

const SHARED_MATCH_SEED = 1000;

function getFutureTime(daysAhead: number, hour: number): string {
  return dayjs().add(daysAhead, 'day').startOf('day').hour(hour).toISOString();
}

/** Fills the first account's inbox and its home venue's page. */
export async function createSampleActivity([
  alex,
  jo,
  sam,
  mika,
]: SampleAccount[]): Promise<void> {
  await jo.api.post(`/venues/${jo.homeVenue.id}/confirm`);
  await mika.api.post(`/venues/${mika.homeVenue.id}/confirm`);

  await sendMessage(alex, sam, 'Good game, same time next week?');
  await sendMessage(alex, jo, 'Still on for tomorrow?');
  await sendMessage(jo, alex, 'Yes, table 4 is booked.');
  await sendMessage(jo, alex, 'I might be ten minutes late');

  const acceptedInviteId = randomUUID();
  await alex.api.post('/invites', {
    id: acceptedInviteId,
    toId: jo.id,
    venueId: jo.homeVenue.id,
    start: getFutureTime(1, 19),
  });
  await jo.api.post(`/invites/${acceptedInviteId}/accept`);
  await mika.api.post('/invites', {
    id: randomUUID(),
    toId: alex.id,
    venueId: mika.homeVenue.id,
    start: getFutureTime(7, 14),
    message: 'Fancy a rematch? Fifteen reds this time.',
  });
  await sam.api.post('/invites', {
    id: randomUUID(),
    venueId: sam.homeVenue.id,
    start: getFutureTime(5, 19),
    end: getFutureTime(5, 22),
    message: 'Table 4 is booked. Best of 5, any standard.',
  });

  // Jo and Alex are contacts by now, so this result goes to Alex's inbox.
  await uploadMatches(jo, [
    generateSampleMatch(SHARED_MATCH_SEED, jo, alex, 1),
  ]);
}
