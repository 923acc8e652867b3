import {screen} from '@testing-library/react-native';
import {createTable} from 'domain/scoring';
import {colors} from 'theme';
import {pressControls} from '../../../dev/testing/interactions';
import {
  pressShots,
  readFigures,
  readScores,
  renderScoreboard,
} from '../../../dev/testing/renderScoreboard';
import {parseShots} from '../../../dev/testing/shotNotation';

test('red then black shows a break of 8, calls it and leaves 139', async () => {
  const {services} = await renderScoreboard();

  await pressShots('1 7');

  expect(readFigures('current-break', 'points-remaining')).toEqual([8, 139]);
  expect(services.speech.utterances).toEqual(['one', 'eight']);
});

test('End turn calls both scores and switches the turn', async () => {
  const {services} = await renderScoreboard('1 7');

  await pressControls('end-turn');

  expect(services.speech.utterances).toEqual(['Alex eight, Jo nil']);
  expect(screen.getByTestId('panel-opponent')).toHaveTextContent(/At table/);
});

test('pink and black at 0–20 show 13 remaining in red', async () => {
  await renderScoreboard('', {
    frameShots: [
      [
        ...parseShots('- 1 7 1 7 1 3 -'),
        {kind: 'editTable', ...createTable(0, 6), remainingOverride: null},
      ],
    ],
  });

  expect(readScores()).toEqual([0, 20]);
  expect(screen.getByTestId('points-remaining')).toHaveTextContent('13');
  expect(screen.getByTestId('points-remaining')).toHaveStyle({
    color: colors.alert,
  });
});

test('editing the table to 2 reds shows 43, in red at 48–0', async () => {
  await renderScoreboard(`${'1 7 '.repeat(6)} -`, {redsStart: 10});
  expect(screen.getByTestId('points-remaining')).toHaveStyle({
    color: colors.text,
  });

  await pressControls(
    'edit-remaining',
    'table-reds-decrease',
    'table-reds-decrease',
    'save-remaining',
  );

  expect(screen.getByTestId('points-remaining')).toHaveTextContent('43');
  expect(screen.getByTestId('points-remaining')).toHaveStyle({
    color: colors.alert,
  });
});

test('Undo after a pot reverts the score, the break and the points remaining', async () => {
  await renderScoreboard('1 7');
  await pressShots('1');

  await pressControls('undo');

  expect(
    readFigures('score-owner', 'current-break', 'points-remaining'),
  ).toEqual([8, 8, 139]);
});
