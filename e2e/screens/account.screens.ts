import type {Page} from '@playwright/test';
import {
  createAccount,
  createUniqueEmail,
  LONGEST_OWNER_NAME,
  openAsGuest,
  openSignedIn,
  submitSignIn,
} from '../support/accounts';
import {expect} from '../support/fixtures';
import {suspendRequest} from '../support/requestFaults';
import {defineScreenState} from '../support/screenStates';

async function requestCode(page: Page, email = createUniqueEmail()) {
  await page.goto('/');
  await page.getByTestId('email').fill(email);
  await page.getByTestId('send-code').click();
}

async function openProfileSetup(page: Page) {
  await page.goto('/');
  await submitSignIn(page, createUniqueEmail());
  await page.getByTestId('display-name').waitFor();
}

async function openGuestSettings(page: Page) {
  await openAsGuest(page);
  await page.getByTestId('open-settings').click();
}

async function openAccountSettings(page: Page) {
  const account = await createAccount({displayName: LONGEST_OWNER_NAME});
  await openSignedIn(page, account);
  await page.getByTestId('open-settings').click();
  return account;
}

defineScreenState('sign-in', async page => {
  await page.goto('/');
  await page.getByTestId('email').waitFor();
});

defineScreenState('sign-in-invalid-email', async page => {
  await requestCode(page, 'alex@');
  await page.getByRole('alert').first().waitFor();
});

defineScreenState('sign-in-offline', async page => {
  await page.goto('/');
  await page.getByTestId('email').waitFor();
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await page.getByTestId('offline-banner').waitFor();
});

defineScreenState('sign-in-submitting', async page => {
  await page.route('**/auth/code', suspendRequest);
  await requestCode(page, 'alex@example.com');
  await expect(page.getByTestId('send-code')).toBeDisabled();
});

defineScreenState('sign-in-from-guest', async page => {
  await openGuestSettings(page);
  await page.getByTestId('settings-sign-in').click();
  await page.getByTestId('email').waitFor();
});

defineScreenState('sign-in-expired', async page => {
  const account = await openAccountSettings(page);
  await page.context().setOffline(true);
  await account.api.delete('/me');
  await page.context().setOffline(false);
  await page.getByTestId('session-expired').waitFor();
});

defineScreenState('sign-in-code', async page => {
  await requestCode(page);
  await page.getByTestId('code').fill('147');
});

defineScreenState('sign-in-code-wrong', async page => {
  await requestCode(page);
  await page.getByTestId('code').fill('000000');
  await page.getByRole('alert').waitFor();
});

defineScreenState('profile-setup', openProfileSetup);

defineScreenState('profile-setup-invalid', async page => {
  await openProfileSetup(page);
  await page.getByTestId('display-name').fill('A');
  await page.getByTestId('open-to-play').click();
  await page.getByTestId('save-profile').click();
  await page.getByRole('alert').first().waitFor();
});

defineScreenState('profile-setup-submitting', async page => {
  await openProfileSetup(page);
  await page.route('**/me', suspendRequest);
  await page.getByTestId('display-name').fill(LONGEST_OWNER_NAME);
  await page.getByTestId('save-profile').click();
  await expect(page.getByTestId('save-profile')).toBeDisabled();
});

defineScreenState('profile-area-denied', async page => {
  await page.context().grantPermissions([]);
  await openProfileSetup(page);
  await page.getByTestId('area').click();
  await page.getByTestId('locate-area').click();
  await page.getByTestId('location-failure').waitFor();
});

defineScreenState('profile-area-ambiguous', async page => {
  await openProfileSetup(page);
  await page.getByTestId('area').click();
  await page.getByTestId('area-postcode').fill('10115');
  await page.getByTestId('find-area').click();
  await page.getByTestId('area-DE').waitFor();
});

defineScreenState('profile-edit-offline', async page => {
  await openAccountSettings(page);
  await page.getByTestId('edit-profile').click();
  await page.context().setOffline(true);
  await page.getByTestId('save-profile').click();
  await page.getByTestId('save-error').waitFor();
});

defineScreenState('settings-guest', openGuestSettings);

defineScreenState('settings-guest-name', async page => {
  await openGuestSettings(page);
  await page.getByTestId('edit-guest-name').click();
  await page.getByTestId('save-guest-name').click();
  await page.getByRole('alert').first().waitFor();
});

defineScreenState('settings', openAccountSettings);

defineScreenState('settings-end', async page => {
  await openAccountSettings(page);
  await page.getByTestId('delete-account').scrollIntoViewIfNeeded();
});

defineScreenState('settings-delete-account', async page => {
  await openAccountSettings(page);
  await page.getByTestId('delete-account').click();
  await page.getByTestId('dialog').waitFor();
});

defineScreenState('about', async page => {
  await openGuestSettings(page);
  await page.getByTestId('open-about').click();
});
