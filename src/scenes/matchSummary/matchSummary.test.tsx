import {fireEvent, screen} from '@testing-library/react-native';
import {selectActiveMatch, setActiveMatch} from 'data/redux/activeMatch';
import {retryStorageWrites} from 'data/redux/device';
import {selectBreaks, selectMatches} from 'data/redux/record';
import type {ActiveMatch} from 'domain/record/types';
import {createFakeServices} from '../../../dev/testing/fakeServices';
import {renderApp} from '../../../dev/testing/renderApp';
import {doublePress, pressControls} from '../../../dev/testing/interactions';
import {
  pressShots,
  readScores,
  renderScoreboard,
} from '../../../dev/testing/renderScoreboard';
import {VISIT_OF_155} from '../../../dev/testing/savedMatchBuilder';
import {setUpFakeApi} from '../../../dev/testing/setUpFakeApi';
import {buildActiveMatch} from '../../../dev/testing/shotNotation';

const DECIDED_MATCH = '1 7 1 3 - 1 7 1 7 1 7 1 7 1 7 - WIN_B | 1 5 WIN_B';
const SIX_REDS_TO_THE_BLACK = `${'1 7 '.repeat(6)} 2 3 4 5 6`;
const VENUE = {
  venueId: '0b9c1a52-6f1e-4d0b-8a55-3f4f1c2d7e90',
  venueName: 'The Cue Room',
};

async function renderSummary(
  notation: string,
  overrides?: Partial<ActiveMatch>,
) {
  const app = await renderScoreboard(notation, overrides);
  await app.navigate('MatchSummary');
  return app;
}

describe('Match Summary', () => {
  it("shows the winner, the frames and each player's highest break", async () => {
    await renderSummary(DECIDED_MATCH);

    expect(screen.getByText('Jo wins')).toBeOnTheScreen();
    expect(screen.getByLabelText('Frame 1: Alex 12, Jo 40')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Highest break: Alex 12, Jo 40'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['2025-03-14T12:42:00.000Z', 'The Cue Room · 1 h 42 min'],
    ['2025-03-21T12:42:00.000Z', 'The Cue Room'],
  ])(
    'describes a match from 14 March until %s as "%s"',
    async (updatedAt, expectedText) => {
      const startedAt = '2025-03-14T11:00:00.000Z';

      await renderSummary(DECIDED_MATCH, {...VENUE, startedAt, updatedAt});

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('explains that a visit above 147 is not saved as a break', async () => {
    await renderSummary(VISIT_OF_155, {bestOf: 1});

    expect(
      screen.getByText(/Alex's visit of 155 counts in the frame score/),
    ).toBeOnTheScreen();
  });

  it('undoes the pot that decided the match', async () => {
    await renderScoreboard(SIX_REDS_TO_THE_BLACK, {bestOf: 1, redsStart: 6});
    await pressShots('7');

    await pressControls('undo-match-end');

    expect(readScores()).toEqual([68, 0]);
  });

  it('removes one shot when Undo is tapped twice', async () => {
    await renderSummary(`${SIX_REDS_TO_THE_BLACK} 7`, {
      bestOf: 1,
      redsStart: 6,
    });

    await doublePress('undo-match-end');

    expect(readScores()).toEqual([68, 0]);
  });

  it('celebrates a personal best that ends the match', async () => {
    await renderScoreboard(SIX_REDS_TO_THE_BLACK, {bestOf: 1, redsStart: 6});

    await pressShots('7');

    expect(screen.getByTestId('match-personal-best')).toHaveTextContent('75');
  });

  it('keeps the row of a small break whose star is removed', async () => {
    await renderSummary('1 - - 1 7 -', {
      notableMarks: [{frameNumber: 1, shotIndex: 0}],
    });

    await pressControls('summary-notable-1-0');

    expect(screen.getByTestId('summary-notable-1-0')).not.toBeChecked();
  });

  it('undoes an early end without removing a shot', async () => {
    await renderSummary('1 7');

    await pressControls('undo-match-end');

    expect(readScores()).toEqual([8, 0]);
  });

  it('shares the result before it is saved', async () => {
    const app = await renderSummary(DECIDED_MATCH);

    await pressControls('share-match');

    expect(app.services.sharing.texts).toEqual([
      expect.stringContaining('Alex 0–2 Jo'),
    ]);
  });

  it('discards the match after confirmation', async () => {
    const app = await renderSummary(DECIDED_MATCH);

    await pressControls('discard-match', 'dialog-confirm');

    expect(app.getRouteName()).toBe('Play');
    expect(selectActiveMatch(app.getState())).toBeNull();
    expect(selectMatches(app.getState())).toEqual([]);
  });

  it('keeps the match when Discard is cancelled', async () => {
    await renderSummary(DECIDED_MATCH);

    await pressControls('discard-match', 'dialog-cancel');

    expect(screen.getByText('Jo wins')).toBeOnTheScreen();
  });
});

describe('saving a match', () => {
  it('lists a notable 34 in Record, linked to the match', async () => {
    await renderScoreboard('1 7 1 7 1 7 1 4 1 4 -', {bestOf: 1});
    await pressControls('mark-notable');
    await pressShots('WIN_A');

    await pressControls('save-match', 'section-breaks');
    fireEvent.press(await screen.findByLabelText('Break of 34 · Notable'));

    expect(await screen.findByTestId('match-detail')).toHaveTextContent(
      /Alex wins/,
    );
  });

  it("shows the owner's 12 and not the opponent's 40 as the highest break", async () => {
    await renderSummary(DECIDED_MATCH);

    await pressControls('save-match');

    expect(await screen.findByTestId('highest-break')).toHaveTextContent('12');
  });

  it('counts the match once when Save is tapped twice', async () => {
    const app = await renderSummary(DECIDED_MATCH);

    await doublePress('save-match');

    expect(await screen.findByTestId('matches-lost')).toHaveTextContent('1');
    expect(selectBreaks(app.getState())).toHaveLength(1);
  });

  it('includes the pot that ends the match in the saved score', async () => {
    const app = await renderScoreboard(SIX_REDS_TO_THE_BLACK, {
      bestOf: 1,
      redsStart: 6,
    });

    await pressControls('ball-7', 'save-match');

    expect(selectMatches(app.getState())).toMatchObject([
      {frames: [{scoreOwner: 75}]},
    ]);
  });

  it('stores and shows "O\'Neil" and "Jürgen" unchanged', async () => {
    await renderSummary(DECIDED_MATCH, {
      ownerName: "O'Neil",
      opponentName: 'Jürgen',
    });

    await pressControls('save-match', 'match-row');

    expect(
      await screen.findByLabelText("Frame 1: O'Neil 12, Jürgen 40"),
    ).toBeOnTheScreen();
  });

  it('keeps a notable mark that was set on the summary', async () => {
    const app = await renderSummary(DECIDED_MATCH);

    await pressControls('summary-notable-1-0', 'save-match');

    expect(selectBreaks(app.getState())).toMatchObject([
      {points: 12, notable: true},
    ]);
  });

  it('keeps the date of play when a break is starred on a later day', async () => {
    const updatedAt = new Date(2025, 2, 14, 21).toISOString();
    const app = await renderSummary(DECIDED_MATCH, {updatedAt});

    await pressControls('summary-notable-1-0', 'save-match');

    expect(selectBreaks(app.getState())).toMatchObject([{date: '2025-03-14'}]);
  });

  it.each([
    ['WIN_A |', 'finished', 'Won'],
    ['WIN_A | WIN_B', 'finished', 'Drawn'],
    ['WIN_A |', 'abandoned', 'Unfinished'],
  ])(
    'records "%s" ended early with status %s as %s',
    async (notation, status, expectedOutcome) => {
      await renderSummary(notation);

      await pressControls(`status-${status}`, 'save-match');

      expect(await screen.findByLabelText(expectedOutcome)).toBeOnTheScreen();
    },
  );

  it('reports a failed write instead of success', async () => {
    const app = await renderSummary(DECIDED_MATCH);
    app.services.storage.shouldFailWrite = () => true;

    await pressControls('save-match');

    expect(await screen.findByText('Retry')).toBeOnTheScreen();
    expect(screen.queryByText('Match saved')).not.toBeOnTheScreen();
  });

  it('stores the match once a failed write is retried', async () => {
    const {services, dispatch} = await renderSummary(DECIDED_MATCH);
    services.storage.shouldFailWrite = () => true;
    await pressControls('save-match');

    services.storage.shouldFailWrite = () => false;
    await dispatch(retryStorageWrites());
    screen.unmount();
    const restartedApp = await renderApp({services});

    expect(selectMatches(restartedApp.getState())).toHaveLength(1);
  });
});

describe('a match at a venue', () => {
  const api = setUpFakeApi();

  it('offers a signed-in player to confirm the venue', async () => {
    const route = `POST /venues/${VENUE.venueId}/confirm` as const;
    api.stubResponse(route, {});
    const app = await renderApp({
      services: createFakeServices(api.url),
      account: api.createSession(),
    });
    await app.dispatch(setActiveMatch(buildActiveMatch(DECIDED_MATCH, VENUE)));
    await app.navigate('MatchSummary');

    await pressControls('played-here');
    await screen.findByTestId('toast');

    expect(api.listRequests(route)).toHaveLength(1);
  });

  it('offers a guest no confirmation', async () => {
    await renderSummary(DECIDED_MATCH, VENUE);

    expect(screen.queryByTestId('played-here')).not.toBeOnTheScreen();
  });
});
