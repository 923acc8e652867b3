import type {Page} from '@playwright/test';
import type {Venue, VenueInput} from 'data/api/generated';
import type {Coordinates} from 'domain/geography/types';
import type {Account} from '../../dev/stack/apiClient';
import {expect} from './fixtures';

export const LONG_VENUE = {
  name: 'Billard- und Snookerfreunde Mönchengladbach-Rheydt 1987 e. V.',
  address: 'Bürgermeister-Mustermann-Straße 147, Mönchengladbach',
};

/** A position in the western USA, far from the sample venues and from other tests' venues. */
export function createRandomPosition(): Coordinates {
  return {lat: 34 + Math.random() * 14, lng: -117 + Math.random() * 16};
}

export async function createVenue(
  account: Account,
  overrides: Partial<VenueInput> = {},
): Promise<Venue> {
  const {data} = await account.api.post<Venue>('/venues', {
    name: 'Prairie Snooker Hall',
    address: '1 Example Road',
    country: 'US',
    ...createRandomPosition(),
    allowDuplicate: true,
    ...overrides,
  });
  return data;
}

/** Searches by postcode on the visible screen or sheet. */
export async function searchPostcode(page: Page, postcode: string) {
  const field = page.getByTestId('postcode').and(page.getByRole('textbox'));
  await field.click();
  await field.fill(postcode);
  await field.press('Enter');
}

/** Searches by GPS on the visible screen or sheet. */
export async function searchPosition(page: Page, {lat, lng}: Coordinates) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({latitude: lat, longitude: lng});
  await page.getByTestId('locate').and(page.getByRole('button')).click();
}

export async function openVenuePage(page: Page, venue: Venue) {
  await page.getByTestId('tab-venues').click();
  await searchPosition(page, venue);
  await page.getByTestId('venue-row').first().click();
  await expect(page.getByTestId('venue-card')).toContainText(venue.name);
}
