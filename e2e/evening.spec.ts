import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import {createUniqueEmail, submitSignIn} from './support/accounts';
import {expectVisible} from './support/expectVisible';
import {expect, test} from './support/fixtures';
import {
  clickControls,
  clickShots,
  expectScores,
  startGuestMatch,
} from './support/scoring';
import {searchPostcode} from './support/venues';

const CLUB_NAME = 'Northfield Institute';

async function submitSignUp(page: Page, displayName: string) {
  await submitSignIn(page, createUniqueEmail());
  await page.getByTestId('display-name').fill(displayName);
  await clickControls(page, 'save-profile');
}

async function openClubPage(page: Page) {
  await clickControls(page, 'tab-venues');
  await searchPostcode(page, 'S1');
  await page.getByTestId('venue-row').filter({hasText: CLUB_NAME}).click();
  await expect(page.getByTestId('venue-card')).toContainText(CLUB_NAME);
}

test("a new user's evening, from a guest's match to deleting the account", async ({
  page: alexPage,
  openDevice,
}) => {
  test.slow();
  const joPage = await openDevice();
  // The club's page can still list an invite from an interrupted run.
  const inviteText = `Table 4 is booked, reference ${randomUUID().slice(0, 8)}.`;
  const getInviteCard = (page: Page) =>
    page.getByTestId('invite-card').filter({hasText: inviteText});

  await test.step('Alex scores a match as a guest', async () => {
    await startGuestMatch(alexPage, {opponentName: 'Sam', bestOf: 1});
    await clickShots(alexPage, '1 7 1 5 WIN_A');
    await clickControls(alexPage, 'save-match');

    await expect(alexPage.getByTestId('highest-break')).toHaveText('14');
  });

  await test.step('Alex signs in and keeps the record', async () => {
    await clickControls(alexPage, 'tab-venues', 'sign-in');
    await submitSignUp(alexPage, 'Alex');
    await clickControls(alexPage, 'tab-record');

    await expect(alexPage.getByTestId('highest-break')).toHaveText('14');
  });

  await test.step('Alex finds a club', () => openClubPage(alexPage));

  await test.step('Alex posts an invite', async () => {
    await clickControls(alexPage, 'post-invite');
    await alexPage.getByTestId('invite-message').fill(inviteText);
    await clickControls(alexPage, 'send-invite', 'accept-rules');

    await expect(getInviteCard(alexPage)).toContainText('Alex (you)');
  });

  await test.step('Jo accepts it on another phone', async () => {
    await joPage.goto('/');
    await submitSignUp(joPage, 'Jo');
    await openClubPage(joPage);
    await getInviteCard(joPage).getByTestId('accept-invite').click();

    await expect(getInviteCard(joPage)).toBeHidden();
    await expect(getInviteCard(alexPage)).toBeHidden();
  });

  await test.step('Alex starts a best of three with a handicap for Jo', async () => {
    await clickControls(alexPage, 'back', 'tab-inbox', 'start-game');
    await expect(alexPage.getByTestId('venue-field')).toContainText(CLUB_NAME);
    await clickControls(alexPage, 'best-of-3', 'handicap');
    await alexPage.getByTestId('handicap-points').fill('10');
    await clickControls(alexPage, 'save-handicap', 'start-match');

    await expectScores(alexPage, 0, 10);
  });

  await test.step('the first frame has a foul, an undo and a correction', async () => {
    await clickShots(alexPage, '1 7 1 6 - 1 5 F4 1 3');
    await clickControls(alexPage, 'undo');
    await expectScores(alexPage, 20, 16);

    await clickControls(alexPage, 'scoreboard-menu', 'menu-frame-history');
    await clickControls(alexPage, 'shot-1-1', 'correct-to-6', 'back');

    await expectScores(alexPage, 19, 16);
  });

  await test.step('Alex loses the connection, finishes the match and saves it', async () => {
    await alexPage.context().setOffline(true);
    await clickShots(alexPage, 'WIN_A | 1 7 1 7 1 7 WIN_B | F7 1 6 WIN_B');
    await clickControls(alexPage, 'save-match');

    await expect(alexPage.getByTestId('backup-summary')).toContainText(
      'waiting',
    );
    await clickControls(alexPage, 'tab-inbox');
    await expectVisible(alexPage, 'offline-banner');
  });

  await test.step('Jo confirms the result once Alex has reconnected', async () => {
    await clickControls(joPage, 'back', 'tab-inbox');
    await alexPage.context().setOffline(false);

    await expect(joPage.getByTestId('shared-score')).toHaveText('2–1');
    await clickControls(joPage, 'accept-result', 'tab-record');

    await expect(joPage.getByTestId('highest-break')).toHaveText('24');
  });

  await test.step('Alex deletes the account, and Jo keeps the match', async () => {
    await clickControls(alexPage, 'tab-play', 'open-settings');
    await clickControls(alexPage, 'delete-account', 'dialog-confirm');
    await clickControls(alexPage, 'continue-as-guest', 'tab-record');
    await expectVisible(alexPage, 'add-first-break');

    await joPage.goto('/');
    await clickControls(joPage, 'tab-inbox');
    await expectVisible(joPage, 'empty-inbox');
    await clickControls(joPage, 'tab-record', 'match-row');
    await expect(joPage.getByTestId('match-detail')).toContainText('Alex');
  });
});
