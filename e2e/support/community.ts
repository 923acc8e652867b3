import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import type {Invite, InviteInput, ProfileInput} from 'data/api/generated';
import dayjs from 'dayjs';
import type {Coordinates} from 'domain/geography/types';
import type {ActiveMatch} from 'domain/record/types';
import {uploadMatches, type Account} from '../../dev/stack/apiClient';
import {buildSavedMatch} from '../../dev/testing/savedMatchBuilder';
import {createAccount} from './accounts';
import {clickControls} from './scoring';
import {searchPosition} from './venues';

/** Creates an account that has accepted the community rules. */
export async function createMember(profile: Partial<ProfileInput> = {}) {
  const account = await createAccount(profile);
  await account.api.put('/me/community-rules');
  return account;
}

/** Creates a member who is open to play around `position`. */
export function createOpenPlayer(
  {lat, lng}: Coordinates,
  profile: Partial<ProfileInput>,
) {
  return createMember({
    openToPlay: true,
    areaLat: lat,
    areaLng: lng,
    ...profile,
  });
}

/** Creates an invite for an evening in three days. It is open unless `fields` has `toId`. */
export async function createInvite(
  author: Account,
  fields: Partial<InviteInput>,
): Promise<Invite> {
  const start = dayjs().add(3, 'day').startOf('day').hour(19);
  const {data} = await author.api.post<Invite>('/invites', {
    id: randomUUID(),
    start: start.toISOString(),
    end: fields.toId ? undefined : start.add(3, 'hour').toISOString(),
    ...fields,
  });
  return data;
}

/** Uploads a match of `sender` against the contact `recipient`. */
export function shareResult(
  sender: Account,
  recipient: Account,
  notation: string,
  overrides: Partial<ActiveMatch> = {},
) {
  return uploadMatches(sender, [
    buildSavedMatch(notation, {
      id: randomUUID(),
      ownerName: sender.displayName,
      opponentName: recipient.displayName,
      opponentUserId: recipient.id,
      updatedAt: new Date().toISOString(),
      ...overrides,
    }),
  ]);
}

export async function searchPlayers(page: Page, position: Coordinates) {
  await clickControls(page, 'tab-players');
  await searchPosition(page, position);
}

export async function openPlayerPage(
  page: Page,
  position: Coordinates,
  {displayName}: Account,
) {
  await searchPlayers(page, position);
  await page.getByTestId('player-row').filter({hasText: displayName}).click();
}

/** Sends `body` from the open thread. */
export async function submitNote(page: Page, body: string) {
  await page.getByTestId('message-input').fill(body);
  await clickControls(page, 'send-message');
}
