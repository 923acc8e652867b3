import {act, screen} from '@testing-library/react-native';
import type {User} from 'data/api';
import type {LocationResult} from 'services/location';
import {createFakeServices} from '../../../dev/testing/fakeServices';
import {fillField, pressControls} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {setUpFakeApi} from '../../../dev/testing/setUpFakeApi';

const api = setUpFakeApi();
const GPS_RESULT: LocationResult = {
  status: 'found',
  coordinates: {lat: 54, lng: -2},
};

function openSetup(countryCode = 'GB') {
  const services = createFakeServices(api.url);
  services.locale.countryCode = countryCode;
  return renderApp({
    services,
    account: api.createSession({
      displayName: undefined,
      country: undefined,
      skill: undefined,
      openToPlay: false,
    }),
  });
}

async function openEditor(user: Partial<User> = {}) {
  const app = await renderApp({
    services: createFakeServices(api.url),
    account: api.createSession(user),
  });
  await pressControls('open-settings', 'edit-profile');
  return app;
}

async function searchArea(postcode: string) {
  await pressControls('area');
  await fillField('area-postcode', postcode);
  await pressControls('find-area');
}

test('Profile Setup saves the chosen values and leads to Play', async () => {
  await openSetup();
  await fillField('display-name', ' Jürgen ');
  await pressControls(
    'country-DE',
    'skill-advanced',
    'open-to-play',
    'save-profile',
  );
  await screen.findByTestId('new-match');
  expect(api.listRequests('PUT /me')[0].body).toMatchObject({
    displayName: 'Jürgen',
    country: 'DE',
    skill: 'advanced',
    openToPlay: true,
  });
});

test("the phone's region is the preselected country", async () => {
  await openSetup('CA');
  expect(screen.getByTestId('country-CA')).toBeChecked();
});

test.each([
  ['🎱', 'Use at least 2 characters.'],
  ['x'.repeat(31), 'Use 30 characters or fewer.'],
])('the name "%s" is refused with its reason', async (name, reason) => {
  await openSetup();
  await fillField('display-name', name);
  await pressControls('save-profile');
  expect(await screen.findByText(reason)).toBeOnTheScreen();
});

test('a player who is open to play is asked for a venue or an area', async () => {
  await openSetup();
  await pressControls('open-to-play');
  expect(screen.getByText(/Add a home venue or an area/)).toBeOnTheScreen();
});

test('a postcode sets the area', async () => {
  await openEditor();
  await searchArea('s1 2hh');
  expect(await screen.findByText('S1 · Sheffield')).toBeOnTheScreen();
});

test('a postcode of two countries lets the player choose', async () => {
  await openEditor();
  await searchArea('10115');
  await pressControls('area-DE');
  expect(screen.getByTestId('area')).toHaveTextContent(/Berlin/);
});

test('an unknown postcode is explained', async () => {
  await openEditor();
  await searchArea('ZZ99 9ZZ');
  expect(screen.getByText(/We don't know that postcode/)).toBeOnTheScreen();
});

test("the phone's location sets the area", async () => {
  const {services} = await openEditor();
  services.location.result = GPS_RESULT;
  await pressControls('area', 'locate-area', 'save-profile');
  await screen.findByTestId('edit-profile');
  expect(api.listRequests('PUT /me')[0].body).toMatchObject({
    areaLat: 54,
    areaLng: -2,
  });
});

test('a denied location leads to the postcode', async () => {
  const {services} = await openEditor();
  services.location.result = {status: 'denied'};
  await pressControls('area', 'locate-area');
  expect(await screen.findByText(/Enter a postcode instead/)).toBeOnTheScreen();
});

test("a late GPS position does not replace a postcode's area", async () => {
  const {services} = await openEditor();
  let resolvePosition = (_result: LocationResult) => {};
  services.location.getPosition = () =>
    new Promise(resolve => {
      resolvePosition = resolve;
    });
  await pressControls('area', 'locate-area');
  await fillField('area-postcode', 'S1');
  await pressControls('find-area');
  await act(async () => resolvePosition(GPS_RESULT));
  expect(screen.getByTestId('area')).toHaveTextContent(/Sheffield/);
});

test('signing out of Profile Setup asks first', async () => {
  await openSetup();
  await pressControls('sign-out');
  expect(screen.getByText('Sign out?')).toBeOnTheScreen();
});

test('removing the area clears it on the server', async () => {
  await openEditor({areaLat: 53.38, areaLng: -1.46});
  await pressControls('area', 'remove-area', 'save-profile');
  await screen.findByTestId('edit-profile');
  expect(api.listRequests('PUT /me')[0].body).toMatchObject({
    areaLat: null,
    areaLng: null,
  });
});

test('Settings shows the new name after a save', async () => {
  await openEditor();
  await fillField('display-name', 'Alexandra');
  await pressControls('save-profile');
  expect(await screen.findByTestId('edit-profile')).toHaveTextContent(
    /Alexandra/,
  );
});

test('a failed save keeps what was typed', async () => {
  api.stubError('PUT /me', 503, 'unavailable');
  await openEditor();
  await fillField('display-name', 'Alexandra');
  await pressControls('save-profile');
  await screen.findByTestId('save-error');
  expect(screen.getByTestId('display-name')).toHaveDisplayValue('Alexandra');
});

test('changes are discarded only after a question', async () => {
  await openEditor();
  await fillField('display-name', 'Alexandra');
  await pressControls('back', 'dialog-confirm');
  expect(await screen.findByTestId('edit-profile')).not.toHaveTextContent(
    /Alexandra/,
  );
});
