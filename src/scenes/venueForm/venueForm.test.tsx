import {act, fireEvent, screen} from '@testing-library/react-native';
import type {User} from 'data/api';
import {
  doublePress,
  fillField,
  pressControls,
} from '../../../dev/testing/interactions';
import {renderVenues, searchPostcode} from '../../../dev/testing/renderVenues';
import {setUpFakeApi} from '../../../dev/testing/setUpFakeApi';
import {
  buildVenue,
  S1_CENTER,
  serveVenue,
} from '../../../dev/testing/venueFixtures';

const api = setUpFakeApi();

const TORONTO = {lat: 43.65, lng: -79.38};

async function renderNamedForm(user?: Partial<User>) {
  const app = await renderVenues(api, user);
  await pressControls('add-venue');
  await fillField('venue-name', ' The Cue Room ');
  return app;
}

function tapMap(position: typeof S1_CENTER) {
  return act(async () =>
    fireEvent(screen.getByTestId('map'), 'mapPress', position),
  );
}

async function submitDuplicate() {
  const app = await renderNamedForm();
  serveVenue(api, buildVenue({}, 0.05));
  await tapMap(S1_CENTER);
  await pressControls('save-venue');
  return app;
}

test('a venue is saved with its name and pin', async () => {
  await renderNamedForm();
  await tapMap(S1_CENTER);

  await pressControls('save-venue');

  await screen.findByText('Venue saved.');
  expect(api.state.venues).toMatchObject([
    {name: 'The Cue Room', country: 'UK', ...S1_CENTER},
  ]);
});

test('the first venue waits for the community rules', async () => {
  await renderNamedForm({hasAcceptedRules: false});
  await tapMap(S1_CENTER);

  await pressControls('save-venue');

  await screen.findByTestId('rules-sheet');
  expect(api.state.venues).toEqual([]);
});

test('a venue without a pin is refused', async () => {
  await renderNamedForm();

  await pressControls('save-venue');

  expect(
    await screen.findByText('The pin on the map is still missing.'),
  ).toBeOnTheScreen();
});

test('an invalid table count shows its reason', async () => {
  await renderNamedForm();
  await fillField('venue-tables', '2.5');

  await pressControls('save-venue');

  expect(
    await screen.findByText('Enter a whole number from 1 to 200.'),
  ).toBeOnTheScreen();
});

test('without a map, a postcode sets the pin', async () => {
  await renderNamedForm();
  fireEvent(screen.getByTestId('map'), 'unavailable');

  await searchPostcode('S1');
  await pressControls('save-venue');

  await screen.findByText('Venue saved.');
  expect(api.state.venues).toMatchObject([S1_CENTER]);
});

test('without a map, the hint offers only a postcode and the location', async () => {
  await renderNamedForm();

  fireEvent(screen.getByTestId('map'), 'unavailable');

  expect(
    screen.getByText('Set the pin: enter a postcode or use your location.'),
  ).toBeOnTheScreen();
});

test("a postcode's pin is described as approximate", async () => {
  await renderNamedForm();

  await searchPostcode('S1 2HH');

  expect(screen.getByText(/only the rough area/)).toBeOnTheScreen();
});

test("moving a postcode's pin makes it exact", async () => {
  await renderNamedForm();
  await searchPostcode('S1 2HH');

  await tapMap({lat: 53.38, lng: -1.47});

  expect(screen.getByText(/^Pin set/)).toBeOnTheScreen();
});

test.each([
  [' ', "Enter the venue's name."],
  ['x'.repeat(101), 'Use 100 characters or fewer.'],
])('the name "%s" is refused with its reason', async (name, reason) => {
  await renderNamedForm();
  await fillField('venue-name', name);

  await pressControls('save-venue');

  expect(await screen.findByText(reason)).toBeOnTheScreen();
});

test('being offline is shown before the form is submitted', async () => {
  const {services} = await renderNamedForm();

  await act(async () => services.network.setOnline(false));

  expect(screen.getByText(/Reconnect to save this venue/)).toBeOnTheScreen();
});

test('the country follows the pin', async () => {
  await renderNamedForm();

  await tapMap(TORONTO);

  expect(screen.getByTestId('country-CA')).toBeChecked();
});

test('the pin does not override a country that the user chose', async () => {
  await renderNamedForm();
  await pressControls('country-US');

  await tapMap(TORONTO);

  expect(screen.getByTestId('country-US')).toBeChecked();
});

test('a refused venue shows the reason and keeps what was typed', async () => {
  api.stubError('POST /venues', 400, 'outside_country');
  await renderNamedForm();
  await tapMap(S1_CENTER);

  await pressControls('save-venue');

  expect(
    await screen.findByText(/isn't in the chosen country/),
  ).toBeOnTheScreen();
  expect(screen.getByTestId('venue-name')).toHaveDisplayValue(/The Cue Room/);
});

test('"That\'s it" opens the existing venue', async () => {
  await submitDuplicate();

  await pressControls('open-duplicate');

  expect(await screen.findByTestId('break-board')).toBeOnTheScreen();
  expect(api.state.venues).toHaveLength(1);
});

test('"Add anyway" saves a likely duplicate', async () => {
  await submitDuplicate();

  await pressControls('add-anyway');

  await screen.findByText('Venue saved.');
  expect(api.state.venues).toHaveLength(2);
});

test('a double tap on "Add anyway" adds one venue', async () => {
  await submitDuplicate();

  await doublePress('add-anyway');

  await screen.findByText('Venue saved.');
  expect(api.state.venues).toHaveLength(2);
});

test('a response that arrives after leaving the form keeps the current screen', async () => {
  const app = await renderNamedForm();
  await tapMap(S1_CENTER);
  let releaseResponse = () => {};
  const release = new Promise<void>(resolve => {
    releaseResponse = resolve;
  });
  api.interceptResponse = () => release;
  await pressControls('save-venue', 'back', 'dialog-confirm');

  releaseResponse();

  await screen.findByText('Venue saved.');
  expect(app.getRouteName()).toBe('Venues');
});

test('leaving with unsaved text asks first', async () => {
  await renderNamedForm();

  await pressControls('back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test("the club page shows its author's edit", async () => {
  const venue = serveVenue(api, buildVenue({canEdit: true}));
  api.stubResponse(`PUT /venues/${venue.id}`, ({body}) =>
    Object.assign(venue, body),
  );
  const app = await renderVenues(api);
  await app.navigate('VenuePage', {venueId: venue.id});
  await screen.findByTestId('venue-card');

  await pressControls('venue-menu', 'menu-edit');
  await fillField('venue-name', 'The New Cue Room');
  await pressControls('save-venue');

  expect(await screen.findByText('The New Cue Room')).toBeOnTheScreen();
});
