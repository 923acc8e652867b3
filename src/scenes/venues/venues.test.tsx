import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {updateSettings} from 'data/redux/settings';
import {pressControls} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {renderVenues, searchPostcode} from '../../../dev/testing/renderVenues';
import {setUpFakeApi} from '../../../dev/testing/setUpFakeApi';
import {buildVenue, serveVenue} from '../../../dev/testing/venueFixtures';

const api = setUpFakeApi();

async function renderSearchResults() {
  const app = await renderVenues(api);
  await searchPostcode('S1');
  return app;
}

test('a guest is asked to sign in', async () => {
  await renderApp();

  await pressControls('tab-venues');

  expect(await screen.findByTestId('signed-out-state')).toBeOnTheScreen();
});

test('a row shows the name, tables, badge and distance', async () => {
  serveVenue(api, buildVenue({tables: 8, confirmedRecently: true}, 6.4));

  await renderSearchResults();

  expect(await screen.findByTestId('venue-row')).toHaveTextContent(
    /The Cue Room8 tables.*Confirmed recently6\.4 km/,
  );
});

test("distances and radii are in the user's units", async () => {
  serveVenue(api, buildVenue({}, 8));
  const app = await renderSearchResults();

  await app.dispatch(updateSettings({units: 'mi'}));

  expect(await screen.findByText('5.0 mi')).toBeOnTheScreen();
  expect(screen.getByTestId('radius-50')).toHaveTextContent('31 mi');
});

test('an area without venues invites the user to add the first', async () => {
  await renderSearchResults();

  expect(
    await screen.findByText('No venues here yet – add the first'),
  ).toBeOnTheScreen();
});

test('a wider radius finds a more distant venue', async () => {
  serveVenue(api, buildVenue({}, 20));
  await renderSearchResults();
  await screen.findByTestId('add-first-venue');

  await pressControls('radius-25');

  expect(await screen.findByText('20.0 km')).toBeOnTheScreen();
});

test('the widest radius does not suggest a wider one', async () => {
  await renderSearchResults();

  await pressControls('radius-50');

  expect(await screen.findByText('Or search another area.')).toBeOnTheScreen();
});

test('the end of the list loads the next page, without repeating a venue', async () => {
  const first = buildVenue({name: 'First Club'});
  const second = buildVenue({name: 'Second Club'});
  api.stubResponse('GET /venues', ({query}) =>
    query.offset === '0'
      ? {venues: [first], nextOffset: 1}
      : {venues: [first, second]},
  );
  await renderSearchResults();
  await screen.findByText('First Club');

  fireEvent(screen.getByTestId('venue-list'), 'endReached');

  await screen.findByText('Second Club');
  expect(screen.getAllByTestId('venue-row')).toHaveLength(2);
});

test('a pin opens its venue', async () => {
  serveVenue(api, buildVenue());
  await renderSearchResults();

  await pressControls('venue-marker');

  expect(await screen.findByTestId('break-board')).toBeOnTheScreen();
});

test('the list works when the map is unavailable', async () => {
  serveVenue(api, buildVenue());
  await renderSearchResults();

  fireEvent(screen.getByTestId('map'), 'unavailable');

  expect(screen.getByTestId('map-notice')).toBeOnTheScreen();
  expect(await screen.findByText('The Cue Room')).toBeOnTheScreen();
});

test('a failed search can be retried', async () => {
  serveVenue(api, buildVenue());
  api.stubError('GET /venues', 500, 'internal_error');
  await renderSearchResults();
  const retryButton = await screen.findByText('Retry');
  api.removeStub('GET /venues');

  fireEvent.press(retryButton);

  expect(await screen.findByText('The Cue Room')).toBeOnTheScreen();
});

test('being offline is shown before the first search', async () => {
  const {services} = await renderVenues(api);

  await act(async () => services.network.setOnline(false));

  expect(screen.getByTestId('offline-banner')).toBeOnTheScreen();
});

test('a search that did not reach the server can be retried', async () => {
  serveVenue(api, buildVenue());
  api.interceptResponse = () => 'drop';
  await renderSearchResults();
  await screen.findByText('No saved venues here');
  api.interceptResponse = null;

  await pressControls('retry');

  expect(await screen.findByText('The Cue Room')).toBeOnTheScreen();
});

test('after a restart without a connection, the cached venues are listed', async () => {
  serveVenue(api, buildVenue());
  const {services} = await renderSearchResults();
  await waitFor(() =>
    expect([...services.storage.values.values()].join()).toContain(
      'The Cue Room',
    ),
  );
  screen.unmount();
  api.interceptResponse = () => 'drop';

  await renderApp({services});
  await pressControls('tab-venues');

  expect(
    await screen.findByText(/from your earlier searches/),
  ).toBeOnTheScreen();
  expect(screen.getByTestId('venue-row')).toHaveTextContent(
    /The Cue Room.*2\.0 km/,
  );
});
