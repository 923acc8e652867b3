import type {Route} from '@playwright/test';
import {getSampleVenue} from '../../dev/sampleData/venues';
import {createAccount, openAsGuest, openSignedIn} from '../support/accounts';
import {expectVisible} from '../support/expectVisible';
import {openVenuesTab} from '../support/openVenuesTab';
import {failRequest, suspendRequest} from '../support/requestFaults';
import {defineScreenState} from '../support/screenStates';
import {createVenue, LONG_VENUE, searchPostcode} from '../support/venues';

const SEARCH_URL = /\/venues\?/;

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

defineScreenState('venues-offline-uncached', async page => {
  await openVenuesTab(page);
  await page.context().setOffline(true);
  await searchPostcode(page, 'S1');
  await expectVisible(page, 'retry');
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

defineScreenState('venue-picker-empty', async page => {
  await openSignedIn(page, await createAccount());
  await page.getByTestId('new-match').click();
  await page.getByTestId('venue-field').click();
  await searchPostcode(page, 'IV27');
  await expectVisible(page, 'no-venues');
});
