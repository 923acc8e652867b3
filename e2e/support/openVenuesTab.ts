import type {Page} from '@playwright/test';
import {openSignedIn} from './accounts';
import {createMember} from './community';

/** Signs in as a new member, opens Venues, and returns the account. */
export async function openVenuesTab(page: Page) {
  const account = await createMember();
  await openSignedIn(page, account);
  await page.getByTestId('tab-venues').click();
  return account;
}
