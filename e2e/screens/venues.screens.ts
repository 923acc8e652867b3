import type {Page, Route} from '@playwright/test';
import {getSampleVenue} from '../../dev/sampleData/venues';
import {
  createAccount,
  LONGEST_OPPONENT_NAME,
  openAsGuest,
  openSignedIn,
} from '../support/accounts';
import {createPlayerWithBreak} from '../support/breakBoard';
import {createMember} from '../support/community';
import {expectVisible} from '../support/expectVisible';
import {expect} from '../support/fixtures';
import {failRequest, suspendRequest} from '../support/requestFaults';
import {defineScreenState} from '../support/screenStates';
import {
  createVenue,
  openVenuePage,
  searchPosition,
  searchPostcode,
} from '../support/venues';

const SEARCH_URL = /\/venues\?/;
const VENUE_URL = /\/venues\/[\w-]{36}$/;
const LONG_VENUE = {
  name: 'Billard- und Snookerfreunde Mönchengladbach-Rheydt 1987 e. V.',
  address: 'Bürgermeister-Mustermann-Straße 147, Mönchengladbach',
};

async function openVenuesTab(page: Page) {
  const account = await createMember();
  await openSignedIn(page, account);
  await page.getByTestId('tab-venues').click();
  return account;
}

/** Defines the state that a search for `postcode` reaches once `testId` is visible. */
function defineSearchState(
  name: string,
  postcode: string,
  testId: string,
  handleSearch?: (route: Route) => unknown,
) {
  defineScreenState(name, async page => {
    if (handleSearch) {
      await page.route(SEARCH_URL, handleSearch);
    }
    await openVenuesTab(page);
    await searchPostcode(page, postcode);
    await expectVisible(page, testId);
  });
}

defineSearchState('venues-loading', 'S1', 'skeleton', suspendRequest);
defineSearchState('venues-error', 'S1', 'retry', failRequest);
defineSearchState('venues-empty', 'IV27', 'add-first-venue');
defineSearchState('venues-unknown-postcode', 'ZZ99 9ZZ', 'venue-row');
defineSearchState('venues-other-country', '10115', 'use-alternative-district');

defineScreenState('venues-signed-out', async page => {
  await openAsGuest(page);
  await page.getByTestId('tab-venues').click();
  await expectVisible(page, 'signed-out-state');
});

defineScreenState('venues-location-prompt', async page => {
  await openVenuesTab(page);
  await expectVisible(page, 'location-prompt');
});

defineScreenState('venues-location-denied', async page => {
  await page.context().grantPermissions([]);
  await openVenuesTab(page);
  await page.getByTestId('use-my-location').click();
  await expectVisible(page, 'location-failure');
});

defineScreenState('venues-list', async page => {
  const account = await openVenuesTab(page);
  const venue = await getSampleVenue(account, 'Riverside Snooker Club');
  await account.api.post(`/venues/${venue.id}/confirm`);
  await searchPostcode(page, 'S1');
  await expectVisible(page, 'venue-row');
});

defineScreenState('venues-panned', async page => {
  await openVenuesTab(page);
  await searchPostcode(page, 'S1');
  const map = page.getByTestId('map');
  await map.dragTo(map, {targetPosition: {x: 110, y: 140}, steps: 5});
  await expectVisible(page, 'search-this-area');
});

defineScreenState('venues-offline', async page => {
  await openVenuesTab(page);
  await searchPostcode(page, 'S1');
  await expectVisible(page, 'venue-row');
  await page.context().setOffline(true);
  await expectVisible(page, 'map-notice');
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
  await expectVisible(page, 'retry-banner');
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

defineScreenState('venue-form-offline', async page => {
  await openVenuesTab(page);
  await page.context().setOffline(true);
  await page.getByTestId('add-venue').click();
  await page.getByTestId('venue-name').fill('The Green Room');
  await searchPostcode(page, 'S1');
  await page.getByTestId('save-venue').click();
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

defineScreenState('venue-picker-signed-out', async page => {
  await openAsGuest(page);
  await page.getByTestId('new-match').click();
  await page.getByTestId('venue-field').click();
  await expectVisible(page, 'venue-picker');
});

defineScreenState('venue-picker-content', async page => {
  const homeVenue = await createVenue(await createAccount(), LONG_VENUE);
  await openSignedIn(page, await createAccount({homeVenueId: homeVenue.id}));
  await page.getByTestId('new-match').click();
  await page.getByTestId('venue-field').click();
  await searchPostcode(page, 'S1');
  await expectVisible(page, 'venue-row');
});
