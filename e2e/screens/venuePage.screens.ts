import type {Page} from '@playwright/test';
import {
  createAccount,
  LONGEST_OPPONENT_NAME,
  openSignedIn,
} from '../support/accounts';
import {createPlayerWithBreak} from '../support/breakBoard';
import {createOpenPlayer, openPlayerPage} from '../support/community';
import {expectVisible} from '../support/expectVisible';
import {expect} from '../support/fixtures';
import {openVenuesTab} from '../support/openVenuesTab';
import {failRequest, suspendRequest} from '../support/requestFaults';
import {defineScreenState} from '../support/screenStates';
import {
  createVenue,
  LONG_VENUE,
  openVenuePage,
  searchPosition,
  searchPostcode,
} from '../support/venues';

const VENUE_URL = /\/venues\/[\w-]{36}$/;

/** Opens a club page through a player's page, as a search would cache the venue. */
async function openUncachedVenue(page: Page) {
  const venue = await createVenue(await createAccount());
  const player = await createOpenPlayer(venue, {
    displayName: 'Jo',
    homeVenueId: venue.id,
  });
  await openSignedIn(page, await createAccount());
  await openPlayerPage(page, venue, player);
  await page.getByTestId('player-home-venue').click();
}

defineScreenState('venue-page-uncached-loading', async page => {
  await page.route(VENUE_URL, suspendRequest);
  await openUncachedVenue(page);
  await expectVisible(page, 'skeleton');
});

defineScreenState('venue-page-uncached-error', async page => {
  await page.route(VENUE_URL, failRequest);
  await openUncachedVenue(page);
  await expectVisible(page, 'error-state');
});

defineScreenState('venue-page-content', async page => {
  const venue = await createVenue(await openVenuesTab(page), {
    tables: 14,
    phone: '406-555-0147',
  });
  await Promise.all([
    createPlayerWithBreak(venue, LONGEST_OPPONENT_NAME, '1 7 '.repeat(13)),
    createPlayerWithBreak(venue, 'Jo', '1 6 '.repeat(6)),
  ]);
  await openVenuePage(page, venue);
  await page.getByTestId('played-here').click();
  await page.getByTestId('toggle-home-venue').click();
  await expectVisible(page, 'toast');
  await expect(page.getByTestId('toast')).toBeHidden();
});

defineScreenState('venue-page-empty', async page => {
  await openVenuePage(
    page,
    await createVenue(await openVenuesTab(page), LONG_VENUE),
  );
  await expectVisible(page, 'break-board');
});

defineScreenState('venue-page-error', async page => {
  await page.route(/\/venues\/[\w-]{36}\//, failRequest);
  await openVenuePage(page, await createVenue(await openVenuesTab(page)));
  await expectVisible(page, 'retry-card');
});

defineScreenState('venue-page-loading', async page => {
  await page.route(/\/venues\/[\w-]{36}\//, suspendRequest);
  await openVenuePage(page, await createVenue(await openVenuesTab(page)));
  await expectVisible(page, 'skeleton');
});

defineScreenState('venue-page-offline', async page => {
  await openVenuePage(page, await createVenue(await openVenuesTab(page)));
  await page.context().setOffline(true);
  await expectVisible(page, 'offline-banner');
});

defineScreenState('venue-page-removed', async page => {
  await page.route(VENUE_URL, route =>
    route.fulfill({status: 404, json: {code: 'not_found', message: ''}}),
  );
  await openVenuesTab(page);
  await searchPostcode(page, 'S1');
  await page.getByTestId('venue-row').first().click();
  await expectVisible(page, 'empty-state');
});

defineScreenState('venue-page-missing-details', async page => {
  await openVenuePage(page, await createVenue(await openVenuesTab(page)));
  await page.getByTestId('add-details').click();
  await page.getByTestId('venue-tables').fill('0');
  await page.getByTestId('save-details').click();
  await expect(page.getByRole('alert')).toBeVisible();
});

defineScreenState('venue-form-errors', async page => {
  await openVenuesTab(page);
  await page.getByTestId('add-venue').click();
  await page.getByTestId('save-venue').click();
  await expect(page.getByRole('alert')).toHaveCount(2);
});

defineScreenState('venue-form-edit', async page => {
  await openVenuePage(
    page,
    await createVenue(await openVenuesTab(page), LONG_VENUE),
  );
  await page.getByTestId('venue-menu').click();
  await page.getByTestId('menu-edit').click();
  await expectVisible(page, 'editable-marker');
});

async function submitVenueForm(page: Page) {
  await page.getByTestId('add-venue').click();
  await page.getByTestId('venue-name').fill('The Green Room');
  await searchPostcode(page, 'S1');
  await page.getByTestId('save-venue').click();
}

defineScreenState('venue-form-submitting', async page => {
  await page.route(/\/venues$/, suspendRequest);
  await openVenuesTab(page);
  await submitVenueForm(page);
  await expect(page.getByTestId('save-venue')).toBeDisabled();
});

defineScreenState('venue-form-offline', async page => {
  await openVenuesTab(page);
  await page.context().setOffline(true);
  await submitVenueForm(page);
  await expectVisible(page, 'submit-error');
});

defineScreenState('venue-form-duplicate', async page => {
  const venue = await createVenue(await openVenuesTab(page), LONG_VENUE);
  await page.getByTestId('add-venue').click();
  await page.getByTestId('venue-name').fill(venue.name);
  await searchPosition(page, venue);
  await expectVisible(page, 'editable-marker');
  await page.getByTestId('save-venue').click();
  await expectVisible(page, 'duplicate-warning');
});
