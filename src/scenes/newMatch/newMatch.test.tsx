import {screen} from '@testing-library/react-native';
import {selectActiveMatch, setActiveMatch} from 'data/redux/activeMatch';
import {selectMatches} from 'data/redux/record';
import {updateSettings} from 'data/redux/settings';
import type {RootStackParamList} from 'navigation/routes';
import {
  doublePress,
  fillField,
  pressControls,
} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {buildActiveMatch} from '../../../dev/testing/shotNotation';

async function openNewMatch(params?: RootStackParamList['NewMatch']) {
  const app = await renderApp();
  await app.dispatch(updateSettings({guestName: 'Alex'}));
  await app.navigate('NewMatch', params);
  return app;
}

async function openWithOpponent(name = 'Sam') {
  const app = await openNewMatch();
  await fillField('opponent-name', name);
  return app;
}

test('the default is a best of 3 with 15 reds, in which the owner breaks', async () => {
  const app = await openWithOpponent();
  await pressControls('start-match');
  expect(selectActiveMatch(app.getState())).toMatchObject({
    bestOf: 3,
    redsStart: 15,
    firstBreaker: 'owner',
    handicapPlayer: null,
    voiceEnabled: true,
  });
});

test('the match starts with the chosen options', async () => {
  const app = await openWithOpponent();
  await pressControls(
    'best-of-5',
    'reds-6',
    'breaker-opponent',
    'match-voice',
    'start-match',
  );
  expect(selectActiveMatch(app.getState())).toMatchObject({
    bestOf: 5,
    redsStart: 6,
    firstBreaker: 'opponent',
    voiceEnabled: false,
  });
});

test('a longer match steps through odd frame counts', async () => {
  const app = await openWithOpponent();
  await pressControls('best-of-more', 'frame-count-increase', 'start-match');
  expect(selectActiveMatch(app.getState())?.bestOf).toBe(13);
});

test('pressing the selected "…" chip keeps the frame count', async () => {
  await openWithOpponent();
  await pressControls('best-of-more', 'frame-count-increase', 'best-of-more');
  expect(screen.getByTestId('frame-count')).toHaveTextContent('13');
});

test('a longer match shows how many frames win it', async () => {
  await openWithOpponent();
  await pressControls('best-of-more');
  expect(screen.getByText('First to 6 frames')).toBeOnTheScreen();
});

test('a toss announces the player who breaks', async () => {
  const app = await openWithOpponent();
  await pressControls('breaker-toss', 'start-match');
  const name =
    selectActiveMatch(app.getState())?.firstBreaker === 'owner'
      ? 'Alex'
      : 'Sam';
  expect(
    screen.getByText(`${name} won the toss and breaks off.`),
  ).toBeOnTheScreen();
});

test.each(["O'Neil", 'Jürgen'])(
  'the name %s is stored unchanged',
  async name => {
    const app = await openWithOpponent(` ${name} `);
    await pressControls('start-match');
    expect(selectActiveMatch(app.getState())?.opponentName).toBe(name);
  },
);

test.each([
  ['  ', 'Enter a name.'],
  ['x'.repeat(31), 'Use 30 characters or fewer.'],
])(
  'the opponent name "%s" is refused with its reason',
  async (name, reason) => {
    await openWithOpponent(name);
    await pressControls('start-match');
    expect(await screen.findByText(reason)).toBeOnTheScreen();
  },
);

test('a guest gives their name only once', async () => {
  await renderApp();
  await pressControls('new-match');
  await fillField('owner-name', 'Alex');
  await fillField('opponent-name', 'Jo');
  await pressControls('start-match', 'back', 'new-match');
  expect(screen.getByTestId('breaker-owner')).toHaveTextContent('Alex');
  expect(screen.queryByTestId('owner-name')).toBeNull();
});

test("an invitation's opponent and venue are filled in", async () => {
  const app = await openNewMatch({
    opponent: {id: 'jo-id', displayName: 'Jo'},
    venue: {id: 'club-id', name: 'Riverside'},
  });
  await pressControls('start-match');
  expect(selectActiveMatch(app.getState())).toMatchObject({
    opponentName: 'Jo',
    opponentUserId: 'jo-id',
    venueId: 'club-id',
    venueName: 'Riverside',
  });
});

test('a double tap on Start opens the scoreboard without a question', async () => {
  const app = await openWithOpponent();
  await doublePress('start-match');
  expect(app.getRouteName()).toBe('Scoreboard');
  expect(screen.queryByTestId('dialog')).toBeNull();
});

test('going back asks before discarding a typed name', async () => {
  await openWithOpponent();
  await pressControls('back', 'dialog-cancel');
  expect(screen.getByTestId('opponent-name')).toHaveDisplayValue('Sam');
});

describe('handicap', () => {
  test('gives the chosen player the typed start', async () => {
    const app = await openWithOpponent();
    await pressControls('handicap', 'handicap-owner');
    await fillField('handicap-points', ' 21 ');
    await pressControls('save-handicap', 'start-match');
    expect(selectActiveMatch(app.getState())).toMatchObject({
      handicapPlayer: 'owner',
      handicapPoints: 21,
    });
  });

  test.each(['0', '101', '7.5', ''])('refuses "%s" points', async points => {
    await openWithOpponent();
    await pressControls('handicap');
    await fillField('handicap-points', points);
    await pressControls('save-handicap');
    expect(
      await screen.findByText('Enter a whole number from 1 to 100.'),
    ).toBeOnTheScreen();
  });

  test('can be removed again', async () => {
    const app = await openWithOpponent();
    await pressControls(
      'handicap',
      'save-handicap',
      'handicap',
      'remove-handicap',
      'start-match',
    );
    expect(selectActiveMatch(app.getState())).toMatchObject({
      handicapPlayer: null,
      handicapPoints: 0,
    });
  });
});

describe('with a match in progress', () => {
  async function submitDuringMatch(notation: string) {
    const app = await openWithOpponent();
    await app.dispatch(setActiveMatch(buildActiveMatch(notation)));
    await pressControls('start-match');
    return app;
  }

  test('cancelling keeps that match', async () => {
    const app = await submitDuringMatch('1 7');
    await pressControls('dialog-cancel');
    expect(selectActiveMatch(app.getState())?.opponentName).toBe('Jo');
  });

  test.each([
    ['1 7', ['abandoned']],
    ['WIN_A | WIN_A', ['finished']],
    ['', []],
  ])(
    'confirming after the shots "%s" saves %j',
    async (notation, expectedStatuses) => {
      const app = await submitDuringMatch(notation);
      await pressControls('dialog-confirm');
      await screen.findByTestId('score-owner');
      expect(selectMatches(app.getState()).map(match => match.status)).toEqual(
        expectedStatuses,
      );
    },
  );
});
