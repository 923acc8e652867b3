import {screen} from '@testing-library/react-native';
import {selectActiveMatch, setActiveMatch} from 'data/redux/activeMatch';
import {saveMatch} from 'data/redux/record';
import type {SavedMatch} from 'domain/record/types';
import {createFakeServices} from '../../../dev/testing/fakeServices';
import {doublePress, pressControls} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {setUpFakeApi} from '../../../dev/testing/setUpFakeApi';
import {buildSavedMatch} from '../../../dev/testing/savedMatchBuilder';
import {buildActiveMatch} from '../../../dev/testing/shotNotation';

const api = setUpFakeApi();
const WIN = '1 7 1 7 WIN_A | WIN_A';

async function renderWithSavedMatch(savedMatch: SavedMatch) {
  const app = await renderApp();
  await app.dispatch(saveMatch(savedMatch));
  return app;
}

test('a new player is invited to start a match', async () => {
  await renderApp();
  expect(screen.getByTestId('play-empty')).toContainElement(
    screen.getByTestId('new-match'),
  );
});

test('the match in progress shows its frame and frame score', async () => {
  const app = await renderApp();
  await app.dispatch(
    setActiveMatch(buildActiveMatch('WIN_A | 1 7', {bestOf: 5})),
  );
  expect(screen.getByText('Frame 2 · Best of 5')).toBeOnTheScreen();
  expect(screen.getByText('1 (5) 0')).toBeOnTheScreen();
});

test.each([
  ['1 7', 'Scoreboard'],
  [WIN, 'MatchSummary'],
])('resuming after "%s" opens %s', async (notation, routeName) => {
  const app = await renderApp();
  await app.dispatch(setActiveMatch(buildActiveMatch(notation)));
  await pressControls('resume-match');
  expect(app.getRouteName()).toBe(routeName);
});

test.each([
  [WIN, 15, 'Best of 3 · you lead 1–0'],
  ['WIN_B | WIN_B', 6, 'Six reds · you trail 0–1'],
  ['WIN_A | WIN_B', 10, 'Ten reds · level at 0–0'],
] as const)(
  'after "%s" with %i reds the opponent reads "%s"',
  async (notation, redsStart, expected) => {
    await renderWithSavedMatch(buildSavedMatch(notation, {redsStart}));
    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test('during the first match, Play explains the empty opponent list', async () => {
  const app = await renderApp();
  await app.dispatch(setActiveMatch(buildActiveMatch('1')));
  expect(screen.getByTestId('no-opponents')).toBeOnTheScreen();
});

test("an opponent's row opens the head to head", async () => {
  const app = await renderWithSavedMatch(buildSavedMatch(WIN));
  await pressControls('recent-opponent');
  expect(app.getRouteName()).toBe('HeadToHead');
});

test('a rematch repeats the set-up, and the other player breaks', async () => {
  const setup = {
    redsStart: 10,
    handicapPlayer: 'opponent',
    handicapPoints: 14,
  } as const;
  const app = await renderWithSavedMatch(buildSavedMatch(WIN, setup));
  await pressControls('rematch');
  expect(selectActiveMatch(app.getState())).toMatchObject({
    ...setup,
    opponentName: 'Jo',
    firstBreaker: 'opponent',
  });
});

test('a double tap on Rematch opens the scoreboard without a question', async () => {
  const app = await renderWithSavedMatch(buildSavedMatch(WIN));
  await doublePress('rematch');
  expect(app.getRouteName()).toBe('Scoreboard');
  expect(screen.queryByTestId('dialog')).toBeNull();
});

test('a rematch asks about the match in progress', async () => {
  const app = await renderWithSavedMatch(buildSavedMatch(WIN));
  await app.dispatch(
    setActiveMatch(buildActiveMatch('1', {opponentName: 'Sam'})),
  );
  await pressControls('rematch');
  expect(
    screen.getByText(/Your match with Sam will be saved as unfinished/),
  ).toBeOnTheScreen();
});

test("this month's figures leave out earlier matches", async () => {
  const now = new Date().toISOString();
  const app = await renderWithSavedMatch(buildSavedMatch(WIN));
  await app.dispatch(
    saveMatch(
      buildSavedMatch('1 7 WIN_A | WIN_A', {
        id: '3f0c8a52-6f0e-4c57-9d55-0d1b6f7f2a11',
        startedAt: now,
        updatedAt: now,
      }),
    ),
  );
  expect(screen.getByTestId('month-won')).toHaveTextContent('1');
  expect(screen.getByTestId('month-highest-break')).toHaveTextContent('8');
});

test("another phone's match can be resumed on this one", async () => {
  api.stubResponse('GET /sync/active-matches', {
    backups: [{deviceId: 'other-phone', match: buildActiveMatch('1 7')}],
  });
  await renderApp({
    services: createFakeServices(api.url),
    account: api.createSession(),
  });
  await pressControls('resume-remote-match');
  expect(await screen.findByTestId('score-owner')).toHaveTextContent('8');
});
