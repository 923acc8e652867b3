import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {setSearchLocation} from 'data/redux/searchArea';
import {COUNTRY_CENTERS} from 'domain/geography/countries';
import type {LocationResult} from 'services/location';
import {pressControls} from '../../../dev/testing/interactions';
import {renderVenues, searchPostcode} from '../../../dev/testing/renderVenues';
import {setUpFakeApi} from '../../../dev/testing/setUpFakeApi';
import {S1_CENTER} from '../../../dev/testing/venueFixtures';

const api = setUpFakeApi();

async function expectSearchCenter({lat, lng}: typeof S1_CENTER) {
  await waitFor(() =>
    expect(api.listRequests('GET /venues').at(-1)?.query).toMatchObject({
      lat: String(lat),
      lng: String(lng),
    }),
  );
  await screen.findByText(/No venues here yet/);
}

test('explains the location permission before asking for it', async () => {
  const {services} = await renderVenues(api);

  expect(
    await screen.findByText(/uses your location to find clubs/),
  ).toBeOnTheScreen();
  expect(services.location.requestCount).toBe(0);
});

test('searches around the GPS position', async () => {
  const {services} = await renderVenues(api);
  services.location.result = {status: 'found', coordinates: S1_CENTER};

  await pressControls('use-my-location');

  await expectSearchCenter(S1_CENTER);
});

test.each(['denied', 'unavailable', 'timeout'] as const)(
  'asks for a postcode after the location failure "%s"',
  async status => {
    const {services} = await renderVenues(api);
    services.location.result = {status};

    await pressControls('use-my-location');

    expect(
      await screen.findByText(/Enter a postcode instead/),
    ).toBeOnTheScreen();
  },
);

test('a late GPS position does not replace a postcode', async () => {
  const {services} = await renderVenues(api);
  let resolvePosition = (_result: LocationResult) => {};
  services.location.getPosition = () =>
    new Promise(resolve => {
      resolvePosition = resolve;
    });
  await pressControls('use-my-location');
  await searchPostcode('S1');

  await act(async () =>
    resolvePosition({status: 'found', coordinates: COUNTRY_CENTERS.DE}),
  );

  await expectSearchCenter(S1_CENTER);
  expect(screen.getByTestId('postcode')).toHaveDisplayValue('S1 · Sheffield');
});

test("an unknown postcode shows the map at the center of the user's country", async () => {
  await renderVenues(api, {country: 'DE'});

  await searchPostcode('ZZ99 9ZZ');

  await expectSearchCenter(COUNTRY_CENTERS.DE);
  expect(screen.getByTestId('map').props.viewport.center).toEqual(
    COUNTRY_CENTERS.DE,
  );
});

test('an unknown postcode stays in the field for correction', async () => {
  await renderVenues(api);
  await searchPostcode('ZZ99 9ZZ');

  await act(async () => fireEvent(screen.getByTestId('postcode'), 'focus'));

  expect(screen.getByTestId('postcode')).toHaveDisplayValue('ZZ99 9ZZ');
});

test("another screen's search replaces an unknown postcode", async () => {
  const {dispatch} = await renderVenues(api);
  await searchPostcode('ZZ99 9ZZ');

  await dispatch(
    setSearchLocation({source: 'postcode', center: S1_CENTER, label: 'S1'}),
  );

  expect(screen.getByTestId('postcode')).toHaveDisplayValue('S1');
  expect(screen.queryByTestId('location-failure')).toBeNull();
});

test("a denied permission links to the phone's settings", async () => {
  const {services} = await renderVenues(api);
  services.location.result = {status: 'denied'};

  await pressControls('use-my-location', 'open-app-settings');

  expect(services.links.opened).toEqual([{kind: 'appSettings'}]);
});

test("five digits can be switched to the other country's district", async () => {
  await renderVenues(api, {country: 'DE'});
  await searchPostcode('10115');
  expect(screen.getByTestId('postcode')).toHaveDisplayValue(/Berlin/);

  await pressControls('use-alternative-district');

  await screen.findByTestId('add-first-venue');
  expect(screen.getByTestId('postcode')).toHaveDisplayValue(/New York/);
});

test('"Search this area" searches around the panned center', async () => {
  await renderVenues(api);
  await searchPostcode('S1');

  fireEvent(screen.getByTestId('map'), 'pan', {lat: 54, lng: -2});
  await pressControls('search-this-area');

  await expectSearchCenter({lat: 54, lng: -2});
  expect(screen.queryByTestId('search-this-area')).toBeNull();
});

test('an old GPS position is refreshed when the app returns to the foreground', async () => {
  const {services, dispatch} = await renderVenues(api);
  await dispatch(
    setSearchLocation({
      source: 'gps',
      center: COUNTRY_CENTERS.UK,
      locatedAtMs: 0,
    }),
  );
  services.location.result = {status: 'found', coordinates: S1_CENTER};

  await act(async () => services.appState.setStatus('background'));
  await act(async () => services.appState.setStatus('active'));

  await expectSearchCenter(S1_CENTER);
});
