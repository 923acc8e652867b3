import {act, fireEvent, screen} from '@testing-library/react-native';
import {BLACK_ON, YELLOW_ON} from '../../../dev/testing/frameFixtures';
import {doublePress, pressControls} from '../../../dev/testing/interactions';
import {
  pressShots,
  readFigures,
  readScores,
  renderScoreboard,
} from '../../../dev/testing/renderScoreboard';

/** Six reds: A is on the last black at 41–12. */
const CLEARING = `${YELLOW_ON} 2 3 4 5 6`;

describe('the frame result', () => {
  test('names the winner while the scores stay visible', async () => {
    await renderScoreboard(CLEARING, {redsStart: 6});

    await pressShots('7');

    expect(screen.getByText('Alex wins the frame')).toBeOnTheScreen();
    expect(readScores()).toEqual([48, 12]);
  });

  test('counts once after leaving and reopening it', async () => {
    await renderScoreboard('1 WIN_A');

    await pressControls('back', 'resume-match', 'next-frame');

    expect(readFigures('frames-owner', 'frames-opponent')).toEqual([1, 0]);
  });

  test('starts one frame when Next frame is tapped twice', async () => {
    await renderScoreboard('1 WIN_A', {bestOf: 5});

    await doublePress('next-frame');

    expect(screen.getByText('Frame 2 · Best of 5')).toBeOnTheScreen();
  });

  test('can be undone from the next frame', async () => {
    await renderScoreboard(`${CLEARING} 7 |`, {redsStart: 6});

    await pressControls('undo');

    expect(readFigures('score-owner', 'frames-owner')).toEqual([41, 0]);
  });
});

test('a tie asks who plays first on the respotted black', async () => {
  await renderScoreboard(BLACK_ON, {redsStart: 6});

  await pressShots('7 @B');

  expect(screen.getByText('Jo is on the black')).toBeOnTheScreen();
});

describe('after the pot that ends the frame', () => {
  function tapControl(testId: string, pageX: number, timeStamp: number) {
    return act(async () =>
      fireEvent.press(screen.getByTestId(testId), {
        timeStamp,
        nativeEvent: {pageX, pageY: 650},
      }),
    );
  }

  test.each([
    {
      title: 'a double tap keeps the result',
      pageX: 325,
      delayMs: 150,
      expectedFrame: 1,
    },
    {
      title: 'an immediate tap elsewhere starts the next frame',
      pageX: 250,
      delayMs: 150,
      expectedFrame: 2,
    },
    {
      title: 'a later tap at the same position starts the next frame',
      pageX: 320,
      delayMs: 600,
      expectedFrame: 2,
    },
  ])('$title', async ({pageX, delayMs, expectedFrame}) => {
    await renderScoreboard(CLEARING, {redsStart: 6});
    await tapControl('ball-7', 320, 0);

    await tapControl('next-frame', pageX, delayMs);

    expect(
      screen.getByText(`Frame ${expectedFrame} · Best of 3`),
    ).toBeOnTheScreen();
  });
});

describe('the menu', () => {
  test('End frame preselects the leader', async () => {
    await renderScoreboard('- 1');

    await pressControls('scoreboard-menu', 'menu-end-frame');

    expect(await screen.findByTestId('winner-opponent')).toBeChecked();
  });

  test('End frame needs a choice when the scores are level', async () => {
    await renderScoreboard();

    await pressControls('scoreboard-menu', 'menu-end-frame');

    expect(await screen.findByTestId('confirm-end-frame')).toBeDisabled();
  });

  test('the leader can concede', async () => {
    await renderScoreboard('1 7');

    await pressShots('WIN_B');

    expect(screen.getByText('Jo wins the frame')).toBeOnTheScreen();
  });

  test('Re-rack restores the balls and the scores', async () => {
    await renderScoreboard('1 7');

    await pressShots('RERACK');

    expect(readFigures('score-owner', 'reds-left')).toEqual([0, 15]);
  });

  test('End match opens Match Summary', async () => {
    const app = await renderScoreboard('1 7');

    await pressControls('scoreboard-menu', 'menu-end-match');

    expect(app.getRouteName()).toBe('MatchSummary');
  });
});
