import {fireEvent, screen} from '@testing-library/react-native';
import {selectActiveMatch, setActiveMatch} from 'data/redux/activeMatch';
import {saveBreak} from 'data/redux/record';
import {selectSettings} from 'data/redux/settings';
import {syncNow} from 'data/sync';
import {createFakeServices} from '../../../dev/testing/fakeServices';
import {fillField, pressControls} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {setUpFakeApi} from '../../../dev/testing/setUpFakeApi';
import {buildBreak} from '../../../dev/testing/recordBuilders';
import {buildActiveMatch} from '../../../dev/testing/shotNotation';

const api = setUpFakeApi();

async function openAsGuest() {
  const app = await renderApp();
  await pressControls('open-settings');
  return app;
}

async function openSignedIn() {
  const app = await renderApp({
    services: createFakeServices(api.url),
    account: api.createSession(),
  });
  await pressControls('open-settings');
  return app;
}

test('turning the voice off applies to the next match', async () => {
  await openAsGuest();
  await pressControls('settings-voice', 'back', 'new-match');
  expect(screen.getByTestId('match-voice')).not.toBeChecked();
});

test('turning the voice off silences the match in progress', async () => {
  const app = await openAsGuest();
  await app.dispatch(setActiveMatch(buildActiveMatch('1')));
  await pressControls('settings-voice');
  expect(selectActiveMatch(app.getState())?.voiceEnabled).toBe(false);
});

test('the sample is spoken at the chosen rate', async () => {
  const {services} = await openAsGuest();
  fireEvent(screen.getByTestId('speech-rate'), 'valueChange', 1.2000000477);
  await pressControls('speak-sample');
  expect(services.speech.lastOptions).toEqual({language: 'en', rate: 1.2});
});

test('miles can be chosen', async () => {
  const app = await openAsGuest();
  await pressControls('units-mi');
  expect(selectSettings(app.getState()).units).toBe('mi');
});

test('the language changes at once', async () => {
  await openAsGuest();
  await pressControls('language-de');
  expect(screen.getByText('Einstellungen')).toBeOnTheScreen();
});

test('a guest can change their name', async () => {
  const app = await openAsGuest();
  await pressControls('edit-guest-name');
  await fillField('guest-name', "O'Neil");
  await pressControls('save-guest-name');
  expect(selectSettings(app.getState()).guestName).toBe("O'Neil");
});

test('a guest who opens Sign-in can return to Settings', async () => {
  const app = await openAsGuest();
  await pressControls('settings-sign-in', 'continue-as-guest');
  expect(app.getRouteName()).toBe('Settings');
});

test('an empty record cannot be exported', async () => {
  await openAsGuest();
  expect(screen.getByTestId('export-record')).toBeDisabled();
});

test('without a mail app, the support address is shown', async () => {
  const {services} = await openAsGuest();
  services.links.shouldFail = true;
  await pressControls('contact-support');
  expect(
    screen.getByText(
      `No mail app found. Write to ${services.config.supportEmail}.`,
    ),
  ).toBeOnTheScreen();
});

test("About links to the venue data's licence", async () => {
  const {services} = await openAsGuest();
  await pressControls('open-about', 'credit-venues');
  expect(services.links.opened).toEqual([
    {kind: 'url', target: 'https://www.openstreetmap.org/copyright'},
  ]);
});

test('signing out returns to Sign-in', async () => {
  await openSignedIn();
  await pressControls('sign-out', 'dialog-confirm');
  expect(await screen.findByTestId('email')).toBeOnTheScreen();
});

test('signing out warns about changes that are not backed up', async () => {
  api.stubError('PUT /sync/breaks', 503, 'unavailable');
  const app = await openSignedIn();
  await app.dispatch(saveBreak(buildBreak()));
  await pressControls('sign-out');
  expect(screen.getByText(/One change isn't backed up yet/)).toBeOnTheScreen();
});

test('signing out counts a refused record as not backed up', async () => {
  const savedBreak = buildBreak();
  const error = {code: 'invalid_request', message: 'date is invalid'};
  api.stubResponse('PUT /sync/breaks', {
    results: [{id: savedBreak.id, status: 'refused', error}],
  });
  const app = await openSignedIn();
  await app.dispatch(saveBreak(savedBreak));
  await app.dispatch(syncNow());
  await pressControls('sign-out');
  expect(screen.getByText(/One change isn't backed up yet/)).toBeOnTheScreen();
});

test('a confirmed deletion removes the account', async () => {
  await openSignedIn();
  await pressControls('delete-account', 'dialog-confirm');
  await screen.findByTestId('email');
  expect(api.listRequests('DELETE /me')).toHaveLength(1);
});

test('Sign-in says that the account was deleted', async () => {
  await openSignedIn();
  await pressControls('delete-account', 'dialog-confirm');
  await screen.findByTestId('email');
  expect(
    await screen.findByText('Your account has been deleted.'),
  ).toBeOnTheScreen();
});

test('a cancelled deletion does not start', async () => {
  await openSignedIn();
  await pressControls('delete-account', 'dialog-cancel');
  expect(screen.getByTestId('delete-account')).not.toBeBusy();
});

test('a failed deletion says that the account still exists', async () => {
  api.stubError('DELETE /me', 503, 'unavailable');
  await openSignedIn();
  await pressControls('delete-account', 'dialog-confirm');
  expect(
    await screen.findByText(/Your account wasn't deleted/),
  ).toBeOnTheScreen();
});
