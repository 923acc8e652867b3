import type {Page} from '@playwright/test';
import {listControlTestIds} from '../../dev/testing/shotControls';
import {openAsGuest} from './accounts';
import {expect} from './fixtures';

interface MatchOptions {
  /** New Match asks for this only in a guest's first match. */
  ownerName?: string;
  opponentName?: string;
  bestOf?: 1 | 3 | 5 | 7 | 9;
  redsStart?: 6 | 10 | 15;
}

export async function clickControls(page: Page, ...testIds: string[]) {
  for (const testId of testIds) {
    // The screens below the top of the stack stay in the DOM, hidden.
    await page.getByTestId(testId).filter({visible: true}).click();
  }
}

/** Scores `notation`, such as `1 7 - F4 WIN_A | 1`, on the open Scoreboard. */
export function clickShots(page: Page, notation: string) {
  return clickControls(page, ...listControlTestIds(notation));
}

/** Starts a match from the Play tab. */
export async function startMatch(
  page: Page,
  {ownerName, opponentName = 'Jo', bestOf, redsStart}: MatchOptions = {},
) {
  await clickControls(page, 'new-match');
  if (ownerName) {
    await page.getByTestId('owner-name').fill(ownerName);
  }
  await page.getByTestId('opponent-name').fill(opponentName);
  if (bestOf) {
    await clickControls(page, `best-of-${bestOf}`);
  }
  if (redsStart) {
    await clickControls(page, `reds-${redsStart}`);
  }
  await clickControls(page, 'start-match');
  await expect(page.getByTestId('scoreboard')).toBeVisible();
}

export async function startGuestMatch(page: Page, options: MatchOptions = {}) {
  await openAsGuest(page);
  await startMatch(page, {ownerName: 'Alex', ...options});
}

export async function expectScores(
  page: Page,
  ownerScore: number,
  opponentScore: number,
) {
  await expect(page.getByTestId('score-owner')).toHaveText(`${ownerScore}`);
  await expect(page.getByTestId('score-opponent')).toHaveText(
    `${opponentScore}`,
  );
}
