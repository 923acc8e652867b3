import type {Page} from '@playwright/test';
import type {SavedMatch} from 'domain/record/types';
import {uploadMatches} from '../../dev/stack/apiClient';
import {createAccount, openSignedIn} from './accounts';
import {expect} from './fixtures';
import {clickControls} from './scoring';

/** Signs in to a new account that holds `matches`, and opens its Record tab. */
export async function openRecord(page: Page, matches: SavedMatch[]) {
  const account = await createAccount();
  await uploadMatches(account, matches);
  await openSignedIn(page, account);
  await clickControls(page, 'tab-record');
  await expect(page.getByTestId('record-list')).toBeVisible();
}
