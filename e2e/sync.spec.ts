import type {Page} from '@playwright/test';
import type {Changes} from 'data/api/generated';
import {uploadMatches, type Account} from '../dev/stack/apiClient';
import {buildSavedMatch} from '../dev/testing/savedMatchBuilder';
import {createAccount, openSignedIn, submitSignIn} from './support/accounts';
import {expect, test} from './support/fixtures';
import {
  clickControls,
  clickShots,
  expectScores,
  startGuestMatch,
  startMatch,
} from './support/scoring';

async function getServerRecord(account: Account): Promise<Changes> {
  return (await account.api.get('/sync/changes')).data;
}

/** A match's breaks are uploaded after it. */
async function waitForUploadedBreak(account: Account, points: number) {
  await expect
    .poll(() => getServerRecord(account))
    .toMatchObject({breaks: [{points}]});
}

async function switchAccount(page: Page, account: Account) {
  await clickControls(
    page,
    'tab-play',
    'open-settings',
    'sign-out',
    'dialog-confirm',
  );
  await expect(page.getByTestId('email')).toBeVisible();
  await page.context().setOffline(false);
  await submitSignIn(page, account.email);
}

test('a match saved offline appears on a second device after reconnecting', async ({
  page,
  openDevice,
}) => {
  const account = await createAccount();
  await openSignedIn(page, account);
  await startMatch(page, {opponentName: 'Jürgen', bestOf: 1});
  await clickShots(page, '1 7');
  await page.context().setOffline(true);
  await clickShots(page, '1 5 WIN_A');
  await clickControls(page, 'save-match', 'tab-record');
  await expect(page.getByTestId('backup-summary')).toContainText('waiting');

  await page.context().setOffline(false);
  await waitForUploadedBreak(account, 14);

  const secondDevice = await openDevice();
  await openSignedIn(secondDevice, account);
  await clickControls(secondDevice, 'tab-record');
  await expect(secondDevice.getByTestId('highest-break')).toHaveText('14');
  await clickControls(secondDevice, 'section-matches', 'match-row');
  await expect(secondDevice.getByTestId('match-detail')).toContainText(
    'Jürgen',
  );
  await expect(secondDevice.getByTestId('lead-chart')).toBeVisible();
});

test("a guest's record joins their account", async ({page}) => {
  const account = await createAccount();
  await startGuestMatch(page, {bestOf: 1});
  await clickShots(page, '1 7 WIN_A');
  await clickControls(page, 'save-match', 'tab-play');

  await clickControls(page, 'open-settings', 'settings-sign-in');
  await submitSignIn(page, account.email);

  await clickControls(page, 'tab-record');
  await expect(page.getByTestId('highest-break')).toHaveText('8');
  await waitForUploadedBreak(account, 8);
});

test.describe('after A signs out with unsynced data and B signs in', () => {
  let accountA: Account;
  let accountB: Account;

  test.beforeEach(async ({page}) => {
    accountA = await createAccount();
    accountB = await createAccount({displayName: 'Sam'});
    await uploadMatches(accountA, [buildSavedMatch('1 7 WIN_A')]);
    await openSignedIn(page, accountA);
    await clickControls(page, 'tab-record');
    await expect(page.getByTestId('highest-break')).toHaveText('8');
    await page.context().setOffline(true);
    await clickControls(page, 'add-break');
    await page.getByTestId('break-points').fill('72');
    await clickControls(page, 'save-break');
    await switchAccount(page, accountB);
  });

  test("B has none of A's data, on the phone or on the server", async ({
    page,
  }) => {
    await expect(page.getByTestId('new-match')).toBeVisible();
    // The sync at launch pulls only after it has uploaded.
    await Promise.all([
      page.waitForResponse('**/sync/changes*'),
      page.reload(),
    ]);
    await clickControls(page, 'tab-record');

    await expect(page.getByTestId('add-first-break')).toBeVisible();
    expect(await getServerRecord(accountB)).toMatchObject({
      matches: [],
      breaks: [],
    });
  });

  test('A finds the unsynced data on signing in again', async ({page}) => {
    await switchAccount(page, accountA);

    await clickControls(page, 'tab-record');
    await expect(page.getByTestId('highest-break')).toHaveText('72');
  });
});

test('a match in progress resumes on another phone', async ({
  page,
  openDevice,
}) => {
  const account = await createAccount();
  await openSignedIn(page, account);
  await startMatch(page);
  await clickShots(page, '1 7 WIN_A');
  await expect
    .poll(
      async () =>
        (await account.api.get('/sync/active-matches')).data.backups[0]?.match
          .frameShots[0].length,
    )
    .toBe(3);

  const secondDevice = await openDevice();
  await openSignedIn(secondDevice, account);
  await clickControls(secondDevice, 'resume-remote-match');

  await expectScores(secondDevice, 8, 0);
});
