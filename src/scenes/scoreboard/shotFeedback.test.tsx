import {screen} from '@testing-library/react-native';
import {saveBreak} from 'data/redux/record';
import {updateSettings} from 'data/redux/settings';
import {buildBreak} from '../../../dev/testing/recordBuilders';
import {pressControls} from '../../../dev/testing/interactions';
import {
  pressShots,
  readScores,
  renderScoreboard,
} from '../../../dev/testing/renderScoreboard';

describe('voice', () => {
  test('calls use the language and speech rate from Settings', async () => {
    const app = await renderScoreboard();
    await app.dispatch(updateSettings({language: 'de', speechRate: 1.25}));

    await pressShots('1');

    expect(app.services.speech.utterances).toEqual(['eins']);
    expect(app.services.speech.lastOptions).toEqual({
      language: 'de',
      rate: 1.25,
    });
  });

  test('nothing is called with the voice switched off', async () => {
    const {services} = await renderScoreboard();
    await pressControls('toggle-voice');

    await pressShots('1 -');

    expect(services.speech.utterances).toEqual([]);
  });

  test('Undo cancels the call', async () => {
    const {services} = await renderScoreboard('1');

    await pressControls('undo');

    expect(services.speech.stopCount).toBe(1);
  });
});

test('each shot triggers one haptic', async () => {
  const {services} = await renderScoreboard();

  await pressShots('1 F4 -');

  expect(services.haptics.effects).toEqual(['impact', 'warning', 'impact']);
});

test("a foul's follow-up does not repeat the haptic of a personal best", async () => {
  const {services} = await renderScoreboard('1 7 1 7 1 7');

  await pressShots('F4 REMOVE_RED');

  expect(services.haptics.effects).toEqual(['success', 'impact']);
});

test('the screen stays awake until the scoreboard is left', async () => {
  const {services} = await renderScoreboard();
  expect(services.keepAwake.isActive).toBe(true);

  await pressControls('back');

  expect(services.keepAwake.isActive).toBe(false);
});

describe('a break of 16 against a personal best of 12', () => {
  beforeEach(async () => {
    const app = await renderScoreboard('1 7 1 7');
    await app.dispatch(saveBreak(buildBreak({points: 12})));
  });

  test('is celebrated when it ends', async () => {
    expect(screen.queryByTestId('personal-best')).not.toBeOnTheScreen();

    await pressShots('-');

    expect(screen.getByTestId('personal-best')).toHaveTextContent(
      /Personal best16/,
    );
  });

  test('does not block the next tap', async () => {
    await pressShots('- 1');

    expect(readScores()).toEqual([16, 1]);
  });
});
