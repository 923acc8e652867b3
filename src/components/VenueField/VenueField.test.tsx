import {screen} from '@testing-library/react-native';
import {pressControls} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {renderVenues, searchPostcode} from '../../../dev/testing/renderVenues';
import {setUpFakeApi} from '../../../dev/testing/setUpFakeApi';
import {buildVenue, serveVenue} from '../../../dev/testing/venueFixtures';

const api = setUpFakeApi();

const HOME_VENUE = {homeVenueId: buildVenue().id, homeVenueName: 'Riverside'};

function openPicker() {
  return pressControls('tab-play', 'new-match', 'venue-field');
}

function getField() {
  return screen.getByTestId('venue-field', {includeHiddenElements: true});
}

test('a venue that is found by postcode can be chosen', async () => {
  serveVenue(api, buildVenue());
  await renderVenues(api);
  await openPicker();

  await searchPostcode('S1');
  await pressControls('venue-row');

  expect(getField()).toHaveTextContent(/The Cue Room/);
});

test('the home venue is offered without a search', async () => {
  await renderVenues(api, HOME_VENUE);

  await openPicker();

  expect(await screen.findByTestId('recent-venue')).toHaveTextContent(
    /Riverside/,
  );
});

test('a chosen venue can be cleared', async () => {
  await renderVenues(api, HOME_VENUE);
  await openPicker();
  await pressControls('recent-venue');

  await pressControls('venue-field', 'clear-venue');

  expect(getField()).toHaveTextContent(/No venue/);
});

test('a guest is told that choosing a venue needs an account', async () => {
  await renderApp();

  await openPicker();

  expect(
    await screen.findByText(/Sign in to choose a venue/),
  ).toBeOnTheScreen();
});
