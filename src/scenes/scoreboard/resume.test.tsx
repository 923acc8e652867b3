import {screen, waitFor} from '@testing-library/react-native';
import {selectActiveMatch} from 'data/redux/activeMatch';
import {createFakeServices} from '../../../dev/testing/fakeServices';
import {renderApp, type RenderedApp} from '../../../dev/testing/renderApp';
import {pressControls} from '../../../dev/testing/interactions';
import {
  pressShots,
  readFigures,
  readScores,
  renderScoreboard,
} from '../../../dev/testing/renderScoreboard';

function waitForAutosave(app: RenderedApp): Promise<void> {
  const shotsJson = JSON.stringify(
    selectActiveMatch(app.getState())?.frameShots,
  );
  return waitFor(() =>
    expect([...app.services.storage.values.values()].join()).toContain(
      shotsJson,
    ),
  );
}

/** Restarts from the values stored so far, so no write during unmounting counts. */
async function killAndResume(app: RenderedApp): Promise<RenderedApp> {
  await waitForAutosave(app);
  const services = createFakeServices();
  for (const name of ['storage', 'secureStorage'] as const) {
    app.services[name].values.forEach((value, key) =>
      services[name].values.set(key, value),
    );
  }
  screen.unmount();
  const restartedApp = await renderApp({services, account: 'stored'});
  await pressControls('resume-match');
  return restartedApp;
}

test.each([
  ['a pot', '1 7', 'ball-1', [8, 0]],
  ['a foul', '1 F5', 'free-ball', [1, 5]],
  ['the end of a frame', '1 WIN_A', 'next-frame', [1, 0]],
])(
  'the match resumes after a kill that follows %s',
  async (_title, notation, expectedControl, expectedScores) => {
    const app = await renderScoreboard();
    await pressShots(notation);

    await killAndResume(app);

    expect(readScores()).toEqual(expectedScores);
    expect(screen.getByTestId(expectedControl)).toBeEnabled();
  },
);

test('Undo reaches back across a frame end after a kill', async () => {
  const app = await renderScoreboard('1 7 WIN_A | 1');
  await killAndResume(app);

  await pressControls('undo', 'undo', 'undo');

  expect(readFigures('score-owner', 'current-break', 'frames-owner')).toEqual([
    1, 1, 0,
  ]);
});

test('names are stored, shown and spoken unchanged', async () => {
  const app = await renderScoreboard('1', {
    ownerName: "O'Neil",
    opponentName: 'Jürgen',
  });
  const {services} = await killAndResume(app);

  await pressShots('-');

  expect(screen.getByText("O'Neil")).toBeOnTheScreen();
  expect(screen.getByText('Jürgen is on a red')).toBeOnTheScreen();
  expect(services.speech.utterances).toEqual(["O'Neil one, Jürgen nil"]);
});
