import {configureStore} from '@reduxjs/toolkit';
import fc from 'fast-check';
import type {AppDispatch, AppThunk} from 'data/redux/store';
import type {ActiveMatch} from 'domain/record/types';
import {createHeadlessServices} from '../../../../dev/testing/fakeServices/headless';
import {
  matchArbitrary,
  PROPERTY_SEED,
} from '../../../../dev/testing/scoringArbitraries';
import {buildActiveMatch} from '../../../../dev/testing/shotNotation';
import {selectActiveMatch, selectMatchState} from './selectors';
import {activeMatchReducer} from './slice';
import {
  correctShot,
  recordShot,
  startNextFrame,
  toggleNotableBreak,
  undoShot,
} from './thunks';

function createMatchStore(match: ActiveMatch) {
  const store = configureStore({
    reducer: {activeMatch: activeMatchReducer},
    preloadedState: {activeMatch: {match}},
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {services: createHeadlessServices()}},
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return {
    dispatch: store.dispatch as AppDispatch,
    getMatch: () => selectActiveMatch(store.getState()),
    getMatchState: () => selectMatchState(store.getState()),
  };
}

test('Undo restores the exact state before any shot', () => {
  fc.assert(
    fc.property(matchArbitrary, match => {
      const {dispatch, getMatchState} = createMatchStore({
        ...match,
        frameShots: [[]],
      });
      for (const shot of match.frameShots.flat()) {
        dispatch(startNextFrame());
        const stateBefore = getMatchState();

        dispatch(recordShot(shot));
        dispatch(undoShot());

        expect(getMatchState()).toEqual(stateBefore);
        dispatch(recordShot(shot));
      }
    }),
    {seed: PROPERTY_SEED, numRuns: 50},
  );
});

test('an illegal shot changes nothing', () => {
  const match = buildActiveMatch('1 7');
  const {dispatch, getMatch} = createMatchStore(match);

  dispatch(recordShot({kind: 'pot', value: 7}));

  expect(getMatch()).toBe(match);
});

test('a refused correction changes nothing', () => {
  const match = buildActiveMatch('1 7');
  const {dispatch, getMatch} = createMatchStore(match);

  dispatch(
    correctShot({
      frameNumber: 1,
      shotIndex: 0,
      replacement: {kind: 'pot', value: 7},
    }),
  );

  expect(getMatch()).toBe(match);
});

test('a shot in frame 35 replays only frame 35', () => {
  const {dispatch, getMatchState} = createMatchStore(
    buildActiveMatch('WIN_A | WIN_B |'.repeat(17), {bestOf: 35}),
  );
  const framesBefore = new Set(getMatchState()?.frames);

  dispatch(recordShot({kind: 'pot', value: 1}));

  const replayedFrames = getMatchState()?.frames.filter(
    frame => !framesBefore.has(frame),
  );
  expect(replayedFrames).toMatchObject([{number: 35}]);
});

describe('updatedAt', () => {
  const updatedAt = '2025-03-14T12:00:00.000Z';

  test('a shot sets it to the current time', () => {
    const {dispatch, getMatch} = createMatchStore(
      buildActiveMatch('', {updatedAt}),
    );
    const timeBeforeShot = Date.now();

    dispatch(recordShot({kind: 'endTurn'}));

    expect(Date.parse(getMatch()?.updatedAt ?? '')).toBeGreaterThanOrEqual(
      timeBeforeShot,
    );
  });

  test.each<[string, AppThunk<unknown>]>([
    ['a notable mark', toggleNotableBreak({frameNumber: 1, shotIndex: 0})],
    [
      'a correction',
      correctShot({
        frameNumber: 1,
        shotIndex: 1,
        replacement: {kind: 'pot', value: 6},
      }),
    ],
    ['Next frame', startNextFrame()],
    ['Undo', undoShot()],
  ])('%s on a later day adds only 1 ms', (_title, edit) => {
    const {dispatch, getMatch} = createMatchStore(
      buildActiveMatch('1 7 WIN_A', {updatedAt}),
    );

    dispatch(edit);

    expect(getMatch()?.updatedAt).toBe('2025-03-14T12:00:00.001Z');
  });
});
