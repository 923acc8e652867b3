import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import {uploadMatches} from '../../dev/stack/apiClient';
import {buildSavedMatch} from '../../dev/testing/savedMatchBuilder';
import {buildActiveMatch} from '../../dev/testing/shotNotation';
import {
  createAccount,
  LONGEST_OPPONENT_NAME,
  LONGEST_OWNER_NAME,
  openAsGuest,
  openSignedIn,
} from '../support/accounts';
import {clickControls, clickShots, startGuestMatch} from '../support/scoring';
import {defineScreenState} from '../support/screenStates';

const WIN = `${'1 7 '.repeat(7)} WIN_A | WIN_A`;
const LOSS = '1 5 WIN_B | WIN_B';

async function openNewMatch(page: Page) {
  await openAsGuest(page);
  await page.getByTestId('new-match').click();
}

async function fillLongestNames(page: Page) {
  await openNewMatch(page);
  await page.getByTestId('owner-name').fill(LONGEST_OWNER_NAME);
  await page.getByTestId('opponent-name').fill(LONGEST_OPPONENT_NAME);
}

async function scoreAndReturnToPlay(page: Page) {
  await page.getByTestId('start-match').click();
  await clickShots(page, '1 7 1 6');
  await page.getByTestId('back').click();
  await page.getByTestId('resume-match').waitFor();
}

defineScreenState('play-empty', openAsGuest);

defineScreenState('play', async page => {
  const account = await createAccount();
  const now = new Date().toISOString();
  const today = {startedAt: now, updatedAt: now};
  await uploadMatches(account, [
    buildSavedMatch(WIN, {...today, id: randomUUID(), opponentName: 'Jo'}),
    buildSavedMatch(WIN, {
      ...today,
      id: randomUUID(),
      opponentName: LONGEST_OPPONENT_NAME,
    }),
    buildSavedMatch(LOSS, {
      ...today,
      id: randomUUID(),
      opponentName: 'Mika K',
      redsStart: 6,
    }),
  ]);
  await openSignedIn(page, account);
  await page.getByTestId('month-won').waitFor();
  await page.getByTestId('new-match').click();
  await page.getByTestId('opponent-name').fill('Jo');
  await scoreAndReturnToPlay(page);
});

defineScreenState('play-first-match', async page => {
  await fillLongestNames(page);
  await scoreAndReturnToPlay(page);
});

defineScreenState('play-unsaved-result', async page => {
  await startGuestMatch(page, {bestOf: 1});
  await clickShots(page, '1 7 WIN_A');
  await page.getByTestId('save-match').waitFor();
  await clickControls(page, 'back', 'back');
  await page.getByTestId('resume-match').waitFor();
});

defineScreenState('play-other-phone', async page => {
  const account = await createAccount();
  await account.api.put(
    `/sync/active-matches/${randomUUID()}`,
    buildActiveMatch(`WIN_A | ${'1 7 '.repeat(13)} F7`, {bestOf: 35}),
  );
  await openSignedIn(page, account);
  await page.getByTestId('resume-remote-match').waitFor();
});

defineScreenState('new-match', async page => {
  await openSignedIn(page, await createAccount());
  await page.getByTestId('new-match').click();
  await page.getByTestId('opponent-name').fill('Jo');
});

defineScreenState('new-match-invalid', async page => {
  await openNewMatch(page);
  await page.getByTestId('start-match').click();
  await page.getByRole('alert').first().waitFor();
});

defineScreenState('new-match-long', async page => {
  await fillLongestNames(page);
  await page.getByTestId('best-of-more').click();
  await page.getByTestId('frame-count').waitFor();
});

defineScreenState('new-match-handicap', async page => {
  await fillLongestNames(page);
  await page.getByTestId('handicap').click();
  await page.getByTestId('handicap-points').fill('101');
  await page.getByTestId('save-handicap').click();
  await page.getByRole('alert').first().waitFor();
});

defineScreenState('new-match-replace', async page => {
  await fillLongestNames(page);
  await scoreAndReturnToPlay(page);
  await page.getByTestId('new-match').click();
  await page.getByTestId('opponent-name').fill('Jo');
  await page.getByTestId('start-match').click();
  await page.getByTestId('dialog').waitFor();
});

defineScreenState('storage-write-failure', async page => {
  await fillLongestNames(page);
  await page.getByTestId('start-match').click();
  await page.evaluate(() => {
    Storage.prototype.setItem = IDBObjectStore.prototype.put = () => {
      throw new DOMException('Storage is full.', 'QuotaExceededError');
    };
  });
  await page.getByTestId('ball-1').click();
  await page.getByTestId('storage-write-failure').waitFor();
});
