import {applyOffset} from 'domain/geography/offset';
import {createPlayerWithBreak} from './support/breakBoard';
import {expect, test} from './support/fixtures';
import {openVenuesTab} from './support/openVenuesTab';
import {
  createRandomPosition,
  createVenue,
  openVenuePage,
  searchPosition,
  searchPostcode,
} from './support/venues';

test('with location denied, a postcode centers the map and lists venues', async ({
  page,
}) => {
  await page.context().grantPermissions([]);
  await openVenuesTab(page);
  await page.getByTestId('use-my-location').click();
  await expect(page.getByTestId('postcode')).toBeFocused();

  await searchPostcode(page, 's1');

  await expect(page.getByTestId('postcode')).toHaveValue('S1 · Sheffield');
  await expect(page.getByTestId('map')).toHaveAttribute('data-lat', /^53\.3/);
  await expect(
    page.getByTestId('venue-row').filter({hasText: 'Riverside Snooker Club'}),
  ).toContainText('14 tables');
});

test('the same name 50 m away gives a duplicate warning', async ({page}) => {
  const venue = await createVenue(await openVenuesTab(page));
  await page.getByTestId('add-venue').click();
  await page.getByTestId('venue-name').fill(venue.name);
  await searchPosition(page, applyOffset(venue, {eastKm: 0.05, northKm: 0}));
  await expect(page.getByTestId('editable-marker')).toBeVisible();

  await page.getByTestId('save-venue').click();

  await expect(page.getByTestId('duplicate-warning')).toContainText(
    venue.address,
  );
});

test('Played here confirms a venue once a day', async ({page}) => {
  await openVenuePage(page, await createVenue(await openVenuesTab(page)));

  await page.getByTestId('played-here').click();
  await expect(page.getByTestId('venue-card')).toContainText(
    'Confirmed recently',
  );

  await page.getByTestId('played-here').click();
  await expect(page.getByTestId('toast')).toContainText(
    'already confirmed this venue today',
  );
});

test('a new venue is saved where its pin is dragged', async ({page}) => {
  const position = createRandomPosition();
  await openVenuesTab(page);
  await page.getByTestId('add-venue').click();
  await page.getByTestId('venue-name').fill('Canyon Cue Club');
  await searchPosition(page, position);

  await page.getByTestId('editable-marker').dragTo(page.getByTestId('map'), {
    targetPosition: {x: 60, y: 40},
    steps: 20,
  });
  const request = page.waitForRequest(/\/venues$/);
  await page.getByTestId('save-venue').click();

  await expect(page.getByTestId('venue-card')).toContainText('Canyon Cue Club');
  expect((await request).postDataJSON().lat).toBeGreaterThan(position.lat);
});

test('"Search this area" searches where the map is panned to', async ({
  page,
}) => {
  const venue = await createVenue(await openVenuesTab(page), {
    name: 'Eastern Baize',
  });
  await searchPosition(page, applyOffset(venue, {eastKm: -16, northKm: 0}));
  const map = page.getByTestId('map');

  await map.dragTo(map, {targetPosition: {x: 30, y: 100}, steps: 5});
  await page.getByTestId('search-this-area').click();

  await expect(page.getByText(venue.name).first()).toBeVisible();
});

test("the break board ranks the best break of each of the club's players", async ({
  page,
}) => {
  const venue = await createVenue(await openVenuesTab(page));
  await createPlayerWithBreak(venue, 'Jo', '1 7 1 7 1 7');
  await createPlayerWithBreak(venue, 'Mika', '1 7 1 7 1 7 1 7');

  await openVenuePage(page, venue);

  await expect(page.getByTestId('break-board-entry')).toHaveText([
    /^1Mika.*32$/,
    /^2Jo.*24$/,
  ]);
});
