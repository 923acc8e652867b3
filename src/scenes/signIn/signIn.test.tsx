import {act, screen, waitFor} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/testing/fakeServices';
import {
  doublePress,
  fillField,
  pressControls,
} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {setUpFakeApi} from '../../../dev/testing/setUpFakeApi';

const api = setUpFakeApi();
const EMAIL = 'alex@example.com';

function launchApp() {
  return renderApp({services: createFakeServices(api.url), account: 'stored'});
}

async function submitEmail(email = EMAIL) {
  await launchApp();
  await fillField('email', email);
  await pressControls('send-code');
}

async function receiveCode() {
  await submitEmail();
  await screen.findByTestId('code');
  return String(api.getSignInCode(EMAIL));
}

/** Resolves to the correct code, once a wrong one has been refused. */
async function submitWrongCode() {
  const code = await receiveCode();
  await fillField('code', code === '000000' ? '000001' : '000000');
  await screen.findByRole('alert');
  return code;
}

test('a player can score without an account', async () => {
  await launchApp();
  await pressControls('continue-as-guest');
  expect(await screen.findByTestId('new-match')).toBeOnTheScreen();
});

test('a malformed address is refused without a request', async () => {
  await submitEmail('alex@');
  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(api.listRequests('POST /auth/code')).toEqual([]);
});

test('a failed request keeps the address and says why', async () => {
  api.stubError('POST /auth/code', 503, 'unavailable');
  await submitEmail();
  expect(await screen.findByText(/unavailable right now/)).toBeOnTheScreen();
  expect(screen.getByTestId('email')).toHaveDisplayValue(EMAIL);
});

test('the first sign-in leads to Profile Setup', async () => {
  await fillField('code', await receiveCode());
  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

test('a returning player goes straight to Play', async () => {
  api.createSession({email: EMAIL});
  await fillField('code', await receiveCode());
  expect(await screen.findByTestId('new-match')).toBeOnTheScreen();
});

test('a guest returns to the tab from which they signed in', async () => {
  api.createSession({email: EMAIL});
  await launchApp();
  await pressControls('continue-as-guest', 'tab-venues', 'sign-in');
  await fillField('email', EMAIL);
  await pressControls('send-code');
  await screen.findByTestId('code');

  await fillField('code', String(api.getSignInCode(EMAIL)));

  expect(await screen.findByTestId('tab-venues')).toBeSelected();
  expect(screen.queryByTestId('signed-out-state')).toBeNull();
});

test('a code can be pasted with the text around it', async () => {
  const code = await receiveCode();
  await fillField('code', `Code: ${code.slice(0, 3)} ${code.slice(3)}.`);
  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

test('a wrong code is explained', async () => {
  await submitWrongCode();
  expect(
    screen.getByText('That code is wrong or has expired.'),
  ).toBeOnTheScreen();
});

test('a wrong code cannot be submitted again', async () => {
  await submitWrongCode();
  expect(screen.getByTestId('verify-code')).toBeDisabled();
});

test('the correct code can be pasted without deleting a wrong one', async () => {
  const code = await submitWrongCode();
  await fillField('code', `${screen.getByTestId('code').props.value}${code}`);
  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

test('a double tap requests one code', async () => {
  await launchApp();
  await fillField('email', EMAIL);
  await doublePress('send-code');
  await screen.findByTestId('code');
  expect(api.listRequests('POST /auth/code')).toHaveLength(1);
});

test('the same code can be sent again after a server failure', async () => {
  api.stubError('POST /auth/verify', 503, 'unavailable');
  await fillField('code', await receiveCode());
  await screen.findByText(/unavailable right now/);
  api.removeStub('POST /auth/verify');
  await pressControls('verify-code');
  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

test('resending is disabled during the countdown', async () => {
  await receiveCode();
  expect(screen.getByTestId('resend-code')).toBeDisabled();
});

test('a new code can be requested after the countdown', async () => {
  api.stubResponse('POST /auth/code', {resendAfterSeconds: 1});
  await submitEmail();
  await screen.findByText('Send a new code');
  await pressControls('resend-code');
  await waitFor(() =>
    expect(api.listRequests('POST /auth/code')).toHaveLength(2),
  );
});

test('a rate-limited request still lets the previous code be entered', async () => {
  api.stubError('POST /auth/code', 429, 'code_requested_too_often', {
    retryAfterSeconds: 40,
  });
  await submitEmail();
  expect(await screen.findByTestId('code')).toBeOnTheScreen();
});

test('Back on the code step returns to the typed address', async () => {
  await receiveCode();
  await pressControls('back');
  expect(screen.getByTestId('email')).toHaveDisplayValue(EMAIL);
});

test('offline, the screen points to scoring without an account', async () => {
  const {services} = await launchApp();
  act(() => services.network.setOnline(false));
  expect(
    screen.getByText(/You can still score without an account/),
  ).toBeOnTheScreen();
});
