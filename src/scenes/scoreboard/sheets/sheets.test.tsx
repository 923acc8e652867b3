import {screen} from '@testing-library/react-native';
import {selectActiveMatch} from 'data/redux/activeMatch';
import {BLUE_ON, YELLOW_ON} from '../../../../dev/testing/frameFixtures';
import {
  doublePress,
  fillField,
  pressControls,
} from '../../../../dev/testing/interactions';
import {
  readFigures,
  readScores,
  renderScoreboard,
} from '../../../../dev/testing/renderScoreboard';

async function submitRemainingFigure(text: string) {
  await pressControls('edit-remaining');
  await fillField('remaining-override', text);
  await pressControls('save-remaining');
}

async function submitBreak(text: string, tableControls: string[]) {
  await pressControls('scoreboard-menu', 'menu-enter-break', ...tableControls);
  await fillField('entered-points', text);
  await pressControls('save-entered-break');
}

const ONE_RED = ['table-reds-decrease'];
const THREE_REDS = [...ONE_RED, ...ONE_RED, ...ONE_RED];

describe('Edit remaining', () => {
  test('sets the lowest colour once the reds are gone', async () => {
    await renderScoreboard(YELLOW_ON, {redsStart: 6});

    await pressControls('edit-remaining', 'table-colour-6', 'save-remaining');

    expect(screen.getByTestId('points-remaining')).toHaveTextContent('13');
  });

  test.each([
    [' 60 ', '60'],
    ['0', '0'],
  ])('shows the typed figure "%s"', async (text, expectedFigure) => {
    await renderScoreboard();

    await submitRemainingFigure(text);

    expect(screen.getByTestId('points-remaining')).toHaveTextContent(
      expectedFigure,
    );
  });

  test.each(['148', '7.5', 'abc'])('refuses "%s"', async text => {
    await renderScoreboard();

    await submitRemainingFigure(text);

    expect(
      screen.getByText('Enter a whole number from 0 to 147.'),
    ).toBeOnTheScreen();
  });

  test('records one edit when submitted twice', async () => {
    const app = await renderScoreboard();
    await pressControls('edit-remaining');

    await doublePress('save-remaining');

    expect(selectActiveMatch(app.getState())?.frameShots[0]).toHaveLength(1);
  });
});

describe('Enter a break', () => {
  test('adds the points and calls them', async () => {
    const {services} = await renderScoreboard();

    await submitBreak('24', THREE_REDS);

    expect(readScores()).toEqual([24, 0]);
    expect(services.speech.utterances).toEqual([
      'twenty-four. Alex twenty-four, Jo nil',
    ]);
  });

  test('is undone with one tap', async () => {
    await renderScoreboard();
    await submitBreak('24', THREE_REDS);

    await pressControls('undo');

    expect(readFigures('score-owner', 'reds-left')).toEqual([0, 15]);
  });

  test('can clear the table', async () => {
    await renderScoreboard(YELLOW_ON, {redsStart: 6});

    await submitBreak('27', ['table-colour-none']);

    expect(screen.getByText('Alex wins the frame')).toBeOnTheScreen();
  });

  test.each([
    [
      '24 from one red',
      '24',
      ONE_RED,
      /isn't possible\. These balls make 1–8, but not 2\./,
    ],
    [
      'an unchanged table',
      '8',
      [],
      /isn't possible\. Take the potted balls off/,
    ],
    ['missing points', '', ONE_RED, /Enter the points/],
  ])(
    'refuses %s with the reason',
    async (_title, text, tableControls, expectedError) => {
      await renderScoreboard();

      await submitBreak(text, tableControls);

      expect(screen.getByText(expectedError)).toBeOnTheScreen();
    },
  );

  test('offers no colour that has left the table', async () => {
    await renderScoreboard(BLUE_ON, {redsStart: 6});

    await pressControls('scoreboard-menu', 'menu-enter-break');

    expect(await screen.findByTestId('table-colour-5')).toBeOnTheScreen();
    expect(screen.queryByTestId('table-colour-4')).not.toBeOnTheScreen();
  });

  test('names both totals when only a free ball separates them', async () => {
    await renderScoreboard(`${BLUE_ON} F5`, {redsStart: 6});

    await pressControls(
      'scoreboard-menu',
      'menu-enter-break',
      'table-colour-7',
    );

    expect(screen.getByText('These balls make 11 or 16.')).toBeOnTheScreen();
  });

  test('clears the refusal once the table allows the total', async () => {
    await renderScoreboard();
    await submitBreak('16', ONE_RED);

    await pressControls(...ONE_RED);

    expect(screen.queryByText(/isn't possible/)).not.toBeOnTheScreen();
  });
});
