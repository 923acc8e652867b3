import {screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {setActiveMatch} from 'data/redux/activeMatch';
import {selectSessionStatus} from 'data/session';
import {syncNow} from 'data/sync';
import {createFakeServices} from '../../dev/testing/fakeServices';
import {pressControls} from '../../dev/testing/interactions';
import {renderApp, type RenderedApp} from '../../dev/testing/renderApp';
import {setUpFakeApi} from '../../dev/testing/setUpFakeApi';
import {buildActiveMatch} from '../../dev/testing/shotNotation';

const api = setUpFakeApi();

function renderSignedIn() {
  return renderApp({
    services: createFakeServices(api.url),
    account: api.createSession(),
  });
}

async function expireSession(app: RenderedApp) {
  api.endAllSessions();
  await app.dispatch(syncNow());
  await waitFor(() =>
    expect(selectSessionStatus(app.getState())).toBe('expired'),
  );
}

test('the splash screen is hidden once the first screen is ready', async () => {
  const {services} = await renderApp({account: 'stored'});
  expect(services.splash.isVisible).toBe(false);
});

test('pressing a tab selects it', async () => {
  await renderApp();
  await pressControls('tab-record');
  expect(screen.getByTestId('tab-record')).toBeSelected();
});

test('a thread link opens that thread at launch', async () => {
  const {services} = await renderSignedIn();
  await screen.unmountAsync();
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValueOnce('framecall://thread/jo-id');
  const app = await renderApp({services});
  expect(app.getRouteName()).toBe('Thread');
});

test('a 401 returns to Sign-in with the address filled in', async () => {
  await expireSession(await renderSignedIn());
  expect(await screen.findByTestId('email')).toHaveDisplayValue(
    'alex@example.com',
  );
});

describe('a 401 on the scoreboard', () => {
  beforeEach(async () => {
    const app = await renderSignedIn();
    await app.dispatch(setActiveMatch(buildActiveMatch('1')));
    await pressControls('resume-match');
    await expireSession(app);
  });

  test('does not interrupt scoring', async () => {
    await pressControls('ball-7');
    expect(screen.getByTestId('score-owner')).toHaveTextContent('8');
  });

  test('returns to Sign-in once the scoreboard is left', async () => {
    await pressControls('back');
    expect(await screen.findByTestId('session-expired')).toBeOnTheScreen();
  });
});
