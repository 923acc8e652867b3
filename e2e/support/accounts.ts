import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import type {ProfileInput} from 'data/api/generated';
import {
  registerAccount,
  waitForSignInCode,
  type Account,
} from '../../dev/stack/apiClient';
import {e2eConfig} from './config';
import {expect} from './fixtures';

/** Two names of the maximum length, 30 characters. */
export const LONGEST_OWNER_NAME = 'Maximilian Wolfgang Oberhauser';
export const LONGEST_OPPONENT_NAME = "Wilhelmina O'Callaghan-Günther";
export const LONGEST_NAMES = {
  ownerName: LONGEST_OWNER_NAME,
  opponentName: LONGEST_OPPONENT_NAME,
};

export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

export function createAccount(profile: Partial<ProfileInput> = {}) {
  return registerAccount(e2eConfig, createUniqueEmail(), {
    displayName: 'Alex',
    country: 'UK',
    skill: 'club',
    openToPlay: false,
    ...profile,
  });
}

export async function openAsGuest(page: Page) {
  await page.goto('/');
  await page.getByTestId('continue-as-guest').click();
  await expect(page.getByTestId('new-match')).toBeVisible();
}

/** Completes the Sign-in screen, which must be open, with the emailed code. */
export async function submitSignIn(page: Page, email: string) {
  await page.getByTestId('email').fill(email);
  await page.getByTestId('send-code').click();
  await page
    .getByTestId('code')
    .fill(await waitForSignInCode(e2eConfig, email));
}

export async function openSignedIn(page: Page, account: Account) {
  await page.goto('/');
  await submitSignIn(page, account.email);
  await expect(page.getByTestId('new-match')).toBeVisible();
}
