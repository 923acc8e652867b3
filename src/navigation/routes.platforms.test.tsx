import {screen} from '@testing-library/react-native';
import {setActiveMatch} from 'data/redux/activeMatch';
import {saveMatch} from 'data/redux/record';
import {getOpponentKey} from 'domain/record/headToHead';
import {createFakeServices} from '../../dev/testing/fakeServices';
import {renderApp} from '../../dev/testing/renderApp';
import {buildSavedMatch} from '../../dev/testing/savedMatchBuilder';
import {setUpFakeApi} from '../../dev/testing/setUpFakeApi';
import {buildActiveMatch} from '../../dev/testing/shotNotation';
import type {HomeTabParamList, RootStackParamList} from './routes';

// jest.config.js runs this file once as iOS and once as Android.

const api = setUpFakeApi();
const savedMatch = buildSavedMatch('1 7 WIN_A | WIN_A');
const PLAYER_ID = '5b0e7c1e-2f4d-4a39-8f57-6a1d1c0b9e01';
const VENUE_ID = '9c2d4e6f-1a3b-4c5d-8e7f-0a1b2c3d4e02';

/** The type makes a new route an error here until it has an entry. */
const STACK_ROUTES: Omit<RootStackParamList, 'Home' | 'SignIn'> = {
  Profile: undefined,
  Settings: undefined,
  About: undefined,
  NewMatch: undefined,
  Scoreboard: undefined,
  FrameHistory: undefined,
  MatchSummary: undefined,
  MatchDetail: {matchId: savedMatch.summary.id},
  BreakForm: undefined,
  HeadToHead: {opponentKey: getOpponentKey(savedMatch.summary)},
  VenuePage: {venueId: VENUE_ID},
  VenueForm: {center: {lat: 53.38, lng: -1.46}, country: 'UK'},
  PlayerPage: {playerId: PLAYER_ID},
  InviteForm: {recipient: {id: PLAYER_ID, displayName: 'Jo'}},
  Thread: {playerId: PLAYER_ID},
  BlockedPlayers: undefined,
  CommunityRules: undefined,
};
const STACK_ROUTE_NAMES = Object.keys(STACK_ROUTES) as Array<
  keyof typeof STACK_ROUTES
>;
const TAB_NAMES: Array<keyof HomeTabParamList> = [
  'Play',
  'Record',
  'Venues',
  'Players',
  'Inbox',
];

async function renderWithMatches() {
  const app = await renderApp({
    services: createFakeServices(api.url),
    account: api.createSession(),
  });
  await app.dispatch(saveMatch(savedMatch));
  await app.dispatch(
    setActiveMatch(
      buildActiveMatch('1 7 - F4', {
        id: '7e1f3a5c-9b2d-4e6f-8a1c-3d5e7f9a1b03',
      }),
    ),
  );
  return app;
}

test('SignIn renders', async () => {
  await renderApp({account: 'stored'});
  expect(screen.getByTestId('email')).toBeOnTheScreen();
});

test.each(TAB_NAMES)('the %s tab renders', async name => {
  const app = await renderWithMatches();
  await app.navigate('Home', {screen: name});
  expect(screen.getByTestId(`tab-${name.toLowerCase()}`)).toBeSelected();
});

test.each(STACK_ROUTE_NAMES)('%s renders', async name => {
  const app = await renderWithMatches();
  await app.navigate(name, STACK_ROUTES[name]);
  expect(app.getRouteName()).toBe(name);
  expect(screen.getByTestId('back')).toBeOnTheScreen();
});
