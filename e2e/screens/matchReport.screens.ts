import type {Page} from '@playwright/test';
import dayjs from 'dayjs';
import type {ActiveMatch} from 'domain/record/types';
import {getSampleVenue} from '../../dev/sampleData/venues';
import {generateMatch} from '../../dev/testing/matchGenerator';
import {VISIT_OF_155} from '../../dev/testing/savedMatchBuilder';
import {buildActiveMatch} from '../../dev/testing/shotNotation';
import {createAccount, LONGEST_NAMES, openSignedIn} from '../support/accounts';
import {expect} from '../support/fixtures';
import {openRecord} from '../support/record';
import {clickControls} from '../support/scoring';
import {defineScreenState} from '../support/screenStates';
import {buildCenturyMatch, generateSeason} from './recordSamples';

/** Opens `match` as another phone's backup, which is faster than tapping its shots. */
async function resumeMatch(page: Page, match: ActiveMatch) {
  const account = await createAccount();
  await account.api.put(`/sync/active-matches/${match.id}`, {
    ...match,
    startedAt: dayjs().subtract(102, 'minute').toISOString(),
    updatedAt: dayjs().toISOString(),
  });
  await openSignedIn(page, account);
  await clickControls(page, 'resume-remote-match');
}

async function openSummary(page: Page, decidedMatch: ActiveMatch) {
  await resumeMatch(page, decidedMatch);
  await clickControls(page, 'open-summary');
  await expect(page.getByTestId('save-match')).toBeVisible();
}

async function openLatestMatch(page: Page) {
  await page.getByTestId('match-row').first().click();
  await expect(page.getByTestId('match-detail')).toBeVisible();
}

defineScreenState('match-summary-decided', page =>
  openSummary(
    page,
    generateMatch(
      3,
      {bestOf: 5, venueName: 'Riverside Snooker Club'},
      {owner: 0.7, opponent: 0.6},
    ),
  ),
);

defineScreenState('match-summary-notices', async page => {
  const opponent = await createAccount();
  const venue = await getSampleVenue(opponent, 'Riverside Snooker Club');
  await openSummary(
    page,
    buildActiveMatch(VISIT_OF_155, {
      ...LONGEST_NAMES,
      bestOf: 1,
      opponentUserId: opponent.id,
      venueId: venue.id,
      venueName: venue.name,
    }),
  );
});

defineScreenState('match-summary-early-end', async page => {
  await resumeMatch(
    page,
    buildActiveMatch('1 7 WIN_A | 1 5 WIN_B | 1', LONGEST_NAMES),
  );
  await clickControls(page, 'scoreboard-menu', 'menu-end-match');
  await expect(page.getByTestId('status-finished')).toBeVisible();
});

defineScreenState('match-detail-result', async page => {
  await openRecord(page, [buildCenturyMatch()]);
  await openLatestMatch(page);
});

defineScreenState('match-detail-leads', async page => {
  await openRecord(page, generateSeason());
  await openLatestMatch(page);
  await expect(page.getByTestId('share-match')).toBeVisible();
  // The list is virtualised, so the charts exist only once it has scrolled.
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(page.getByTestId('lead-chart').nth(1)).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
});

defineScreenState('match-detail-delete', async page => {
  await openRecord(page, [buildCenturyMatch()]);
  await clickControls(page, 'match-row', 'delete-match');
  await expect(page.getByTestId('dialog')).toBeVisible();
});

defineScreenState('match-detail-loading', async page => {
  await openRecord(page, [buildCenturyMatch()]);
  await page.evaluate(() => {
    // The preview stores in IndexedDB. This read never completes.
    Object.assign(IDBObjectStore.prototype, {get: () => new Promise(() => {})});
  });
  await openLatestMatch(page);
  await expect(page.getByTestId('skeleton')).toBeVisible();
});

defineScreenState('match-detail-error', async page => {
  await openRecord(page, [buildCenturyMatch()]);
  await page.evaluate(() => {
    IDBObjectStore.prototype.get = () => {
      throw new Error('Simulated read failure');
    };
  });
  await openLatestMatch(page);
  await expect(page.getByTestId('retry-shots')).toBeVisible();
});

defineScreenState('head-to-head-results', async page => {
  await openRecord(page, generateSeason());
  await page.getByTestId('opponent-row').last().click();
  await expect(page.getByTestId('head-to-head')).toBeVisible();
});

defineScreenState('head-to-head-empty', async page => {
  await openRecord(page, [buildCenturyMatch()]);
  await clickControls(
    page,
    'opponent-row',
    'match-row',
    'delete-match',
    'dialog-confirm',
  );
  await expect(page.getByTestId('toast')).toBeVisible();
});
