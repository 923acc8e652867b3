import type {Page} from '@playwright/test';
import {buildSavedMatch} from '../../dev/testing/savedMatchBuilder';
import {
  createAccount,
  LONGEST_OPPONENT_NAME,
  openAsGuest,
  openSignedIn,
} from '../support/accounts';
import {expect} from '../support/fixtures';
import {openRecord} from '../support/record';
import {clickControls} from '../support/scoring';
import {defineScreenState} from '../support/screenStates';
import {buildCenturyMatch, generateSeason} from './recordSamples';

async function openBreakForm(page: Page) {
  await openAsGuest(page);
  await clickControls(page, 'tab-record', 'add-first-break');
  await expect(page.getByTestId('break-form')).toBeVisible();
}

async function saveBreakOf72(page: Page) {
  await page.getByTestId('break-points').fill('72');
  await page
    .getByTestId('break-note')
    .fill('Long red, then blacks until the pack ran out.');
  await clickControls(page, 'save-break');
  await expect(page.getByTestId('toast')).toBeVisible();
  await expect(page.getByTestId('toast')).toBeHidden();
}

async function openRefusedBreak(page: Page) {
  await openRecord(page, [buildCenturyMatch()]);
  await page.route('**/sync/breaks', route => {
    const [{id}] = route.request().postDataJSON().breaks;
    const error = {
      code: 'invalid_request',
      message: 'invalid date',
      field: 'date',
    };
    return route.fulfill({json: {results: [{id, status: 'refused', error}]}});
  });
  await clickControls(page, 'section-breaks', 'add-break');
  await saveBreakOf72(page);
  await expect(page.getByTestId('sync-refusals')).toBeVisible();
}

defineScreenState('record-empty-offline', async page => {
  await openAsGuest(page);
  await clickControls(page, 'tab-record');
  await page.context().setOffline(true);
  await expect(
    page.getByTestId('record').getByTestId('offline-banner'),
  ).toBeVisible();
});

defineScreenState('record-loading', async page => {
  await page.route('**/sync/changes*', () => {});
  await openSignedIn(page, await createAccount());
  await clickControls(page, 'tab-record');
  await expect(
    page.getByTestId('record').getByTestId('skeleton'),
  ).toBeVisible();
});

defineScreenState('record-overview', page =>
  openRecord(page, generateSeason()),
);

defineScreenState('record-overview-end', async page => {
  await openRecord(page, generateSeason());
  await page.getByTestId('backup-summary').scrollIntoViewIfNeeded();
});

defineScreenState('record-first-break', async page => {
  await openBreakForm(page);
  await saveBreakOf72(page);
});

defineScreenState('record-breaks', async page => {
  await openRecord(page, [buildCenturyMatch(), ...generateSeason()]);
  await clickControls(page, 'section-breaks');
});

defineScreenState('record-no-breaks', async page => {
  await openRecord(page, [buildSavedMatch('WIN_B')]);
  await clickControls(page, 'section-breaks');
});

defineScreenState('record-matches', async page => {
  await openRecord(page, generateSeason());
  await clickControls(page, 'section-matches');
});

defineScreenState('record-no-matches', async page => {
  await openBreakForm(page);
  await saveBreakOf72(page);
  await clickControls(page, 'section-matches');
});

defineScreenState('record-filter-empty', async page => {
  await openRecord(page, [buildCenturyMatch()]);
  await clickControls(page, 'filter-reds-6');
});

defineScreenState('record-sync-progress', async page => {
  // The first page announces a second one, which never arrives.
  await page.route('**/sync/changes*', () => {});
  await page.route(
    '**/sync/changes*',
    async route => {
      const changes = await (await route.fetch()).json();
      await route.fulfill({json: {...changes, hasMore: true}});
    },
    {times: 1},
  );
  await openRecord(page, generateSeason());
  await expect(page.getByTestId('sync-progress')).toBeVisible();
});

defineScreenState('record-sync-failed', async page => {
  await openRecord(page, [buildCenturyMatch()]);
  await page.route('**/sync/breaks', route => route.abort());
  await clickControls(page, 'add-break');
  await saveBreakOf72(page);
  await expect(page.getByTestId('sync-failure')).toBeVisible();
});

defineScreenState('record-sync-refused', openRefusedBreak);

defineScreenState('record-sync-reasons', async page => {
  await openRefusedBreak(page);
  await clickControls(page, 'show-refusals');
  await expect(page.getByTestId('retry-refusals')).toBeInViewport();
});

defineScreenState('break-form-new', openBreakForm);

defineScreenState('break-form-errors', async page => {
  await openBreakForm(page);
  await page.getByTestId('break-points').fill('150');
  await page.getByTestId('break-opponent').fill(`${LONGEST_OPPONENT_NAME} II`);
  await page.getByTestId('break-note').fill('Red, black. '.repeat(24));
  await clickControls(page, 'save-break');
  await expect(page.getByRole('alert')).toHaveCount(3);
});

defineScreenState('break-form-match', async page => {
  await openRecord(page, [buildCenturyMatch()]);
  await clickControls(page, 'section-breaks', 'edit-break');
  await expect(page.getByTestId('break-form')).toBeVisible();
});
