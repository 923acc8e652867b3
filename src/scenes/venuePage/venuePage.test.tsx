import {screen} from '@testing-library/react-native';
import type {Venue} from 'data/api';
import {
  doublePress,
  fillField,
  pressControls,
  waitUntilAbsent,
} from '../../../dev/testing/interactions';
import {renderVenues} from '../../../dev/testing/renderVenues';
import {setUpFakeApi} from '../../../dev/testing/setUpFakeApi';
import {
  buildVenue,
  S1_CENTER,
  serveVenue,
} from '../../../dev/testing/venueFixtures';

const api = setUpFakeApi();

async function renderPage(
  overrides: Partial<Venue> = {},
  arrange?: (path: `/venues/${string}`) => void,
) {
  const venue = serveVenue(api, buildVenue(overrides));
  arrange?.(`/venues/${venue.id}`);
  const app = await renderVenues(api);
  await app.navigate('VenuePage', {venueId: venue.id});
  await waitUntilAbsent('skeleton');
  return {...app, venue};
}

test('Played here shows the badge', async () => {
  await renderPage();

  await pressControls('played-here');

  expect(await screen.findByText('Confirmed recently')).toBeOnTheScreen();
});

test('a second Played here on the same day gives the reason', async () => {
  await renderPage();
  await pressControls('played-here');
  await screen.findByText(/^Thanks/);

  await pressControls('played-here');

  expect(
    await screen.findByText("You've already confirmed this venue today."),
  ).toBeOnTheScreen();
});

test('a double tap on Played here sends one confirmation', async () => {
  const {venue} = await renderPage();

  await doublePress('played-here');

  await screen.findByText('Confirmed recently');
  expect(api.listRequests(`POST /venues/${venue.id}/confirm`)).toHaveLength(1);
});

test('a device that cannot call shows the number', async () => {
  const {services} = await renderPage({phone: '0114 496 0147'});
  services.links.shouldFail = true;

  await pressControls('call-venue');

  expect(await screen.findByText(/0114 496 0147/)).toBeOnTheScreen();
});

test("Call dials the venue's number", async () => {
  const {services} = await renderPage({phone: '0114 496 0147'});

  await pressControls('call-venue');

  expect(services.links.opened).toEqual([
    {kind: 'phone', target: '0114 496 0147'},
  ]);
});

test("Directions opens the maps app at the venue's pin", async () => {
  const {services} = await renderPage(S1_CENTER);

  await pressControls('directions');

  expect(services.links.opened).toEqual([
    {kind: 'directions', target: S1_CENTER},
  ]);
});

test('a link that no app handles is reported', async () => {
  const {services} = await renderPage();
  services.links.shouldFail = true;

  await pressControls('directions');

  expect(
    await screen.findByText('No app on this phone can open that.'),
  ).toBeOnTheScreen();
});

test('the venue can be set as the home venue', async () => {
  await renderPage();

  await pressControls('toggle-home-venue');

  expect(await screen.findByText('Your home venue')).toBeOnTheScreen();
});

test('anyone can fill in a missing table count', async () => {
  const {venue} = await renderPage({phone: '0114 496 0147'});
  api.stubResponse(`PATCH /venues/${venue.id}`, ({body}) =>
    Object.assign(venue, body),
  );

  await pressControls('add-details');
  await fillField('venue-tables', '6');
  await pressControls('save-details');

  expect(await screen.findByText(/6 tables/)).toBeOnTheScreen();
});

test('blank details cannot be saved', async () => {
  await renderPage();
  await pressControls('add-details');

  await fillField('venue-phone', ' ');

  expect(screen.getByTestId('save-details')).toBeDisabled();
});

test('an uncached venue that failed to load can be retried', async () => {
  const {venue} = await renderPage({}, path =>
    api.stubError(`GET ${path}`, 500, 'internal_error'),
  );
  api.stubResponse(`GET /venues/${venue.id}`, venue);

  await pressControls('retry');

  expect(await screen.findByTestId('venue-card')).toBeOnTheScreen();
});

test('one Retry reloads the three sections when all of them failed', async () => {
  const {venue} = await renderPage({}, path =>
    ['invites', 'players', 'break-board'].forEach(section =>
      api.stubError(`GET ${path}/${section}`, 500, 'internal_error'),
    ),
  );
  serveVenue(api, venue);

  await pressControls('retry');

  expect(await screen.findByTestId('no-open-invites')).toBeOnTheScreen();
  expect(await screen.findByTestId('no-home-players')).toBeOnTheScreen();
  expect(await screen.findByTestId('break-board')).toBeOnTheScreen();
});

test('a complete venue asks for no details', async () => {
  await renderPage({tables: 6, phone: '0114 496 0147'});

  expect(screen.queryByTestId('add-details')).toBeNull();
});

test('equal breaks share a rank on the break board', async () => {
  const entries = [70, 52, 52].map((points, index) => ({
    player: {id: `player-${index}`, displayName: 'Jo'},
    points,
    date: '2026-03-01',
  }));

  await renderPage({}, path =>
    api.stubResponse(`GET ${path}/break-board`, {entries}),
  );

  expect(screen.getAllByLabelText(/^Number 2: Jo, break of 52/)).toHaveLength(
    2,
  );
});

test('a removed venue says so', async () => {
  await renderPage({}, path => api.stubError(`GET ${path}`, 404, 'not_found'));

  expect(screen.getByText('This venue is no longer listed')).toBeOnTheScreen();
});
