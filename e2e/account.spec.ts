import {
  createAccount,
  createUniqueEmail,
  openAsGuest,
  openSignedIn,
  submitSignIn,
} from './support/accounts';
import {expect, test} from './support/fixtures';

test('a new player signs in with an emailed code and sets up a profile', async ({
  page,
}) => {
  await page.goto('/');
  await submitSignIn(page, createUniqueEmail());
  await page.getByTestId('display-name').fill('Jürgen');
  await page.getByTestId('save-profile').click();

  await page.getByTestId('open-settings').click();
  await expect(page.getByTestId('edit-profile')).toContainText('Jürgen');
});

test('a player stays signed in after a restart', async ({page}) => {
  const account = await createAccount();
  await openSignedIn(page, account);

  await page.reload();

  await page.getByTestId('open-settings').click();
  await expect(page.getByTestId('edit-profile')).toContainText(account.email);
});

test('an edited profile reaches the server', async ({page}) => {
  const account = await createAccount();
  await openSignedIn(page, account);
  await page.getByTestId('open-settings').click();
  await page.getByTestId('edit-profile').click();

  await page.getByTestId('skill-advanced').click();
  await page.getByTestId('area').click();
  await page.getByTestId('area-postcode').fill('s1 2hh');
  await page.getByTestId('find-area').click();
  await page.getByTestId('save-profile').click();

  await expect(page.getByTestId('edit-profile')).toBeVisible();
  expect((await account.api.get('/me')).data).toMatchObject({
    skill: 'advanced',
    areaLat: expect.closeTo(53.38, 1),
  });
});

test('the chosen language survives a restart', async ({page}) => {
  await openAsGuest(page);
  await page.getByTestId('open-settings').click();
  await page.getByTestId('language-de').click();
  await page.getByTestId('back').click();

  await page.reload();

  await expect(page.getByTestId('new-match')).toContainText('Neues Match');
});

test('a sheet opens again after a tap outside has closed it', async ({
  page,
}) => {
  await openAsGuest(page);
  await page.getByTestId('open-settings').click();
  await page.getByTestId('edit-guest-name').click();
  await page.getByTestId('guest-name').click();
  await page.getByRole('button', {name: 'Cancel'}).click();
  await expect(page.getByTestId('guest-name')).toBeHidden();

  await page.getByTestId('edit-guest-name').click();

  await expect(page.getByTestId('guest-name')).toBeInViewport();
});

test("Enter in a guest's name moves on to the opponent", async ({page}) => {
  await openAsGuest(page);
  await page.getByTestId('new-match').click();

  await page.getByTestId('owner-name').press('Enter');

  await expect(page.getByTestId('opponent-name')).toBeFocused();
});

test('signing out returns to Sign-in', async ({page}) => {
  await openSignedIn(page, await createAccount());
  await page.getByTestId('open-settings').click();

  await page.getByTestId('sign-out').click();
  await page.getByTestId('dialog-confirm').click();

  await expect(page.getByTestId('email')).toBeEmpty();
});

test('deleting the account ends its other sessions', async ({page}) => {
  const account = await createAccount();
  await openSignedIn(page, account);
  await page.getByTestId('open-settings').click();

  await page.getByTestId('delete-account').click();
  await page.getByTestId('dialog-confirm').click();

  await expect(page.getByTestId('email')).toBeEmpty();
  await expect(account.api.get('/me')).rejects.toMatchObject({status: 401});
});
