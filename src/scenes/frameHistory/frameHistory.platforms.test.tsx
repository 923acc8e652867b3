import {screen, within} from '@testing-library/react-native';
import {createTable} from 'domain/scoring';
import {BLACK_ON} from '../../../dev/testing/frameFixtures';
import {pressControls} from '../../../dev/testing/interactions';
import {
  readScores,
  renderScoreboard,
} from '../../../dev/testing/renderScoreboard';

async function renderHistory(
  ...parameters: Parameters<typeof renderScoreboard>
) {
  await renderScoreboard(...parameters);
  await pressControls('scoreboard-menu', 'menu-frame-history');
}

test('a match without points shows the empty state', async () => {
  await renderHistory('- -');

  expect(screen.getByText('Nothing scored yet')).toBeOnTheScreen();
});

test('visits are listed newest first with the score after each', async () => {
  await renderHistory('1 7 WIN_A | 1 - F4');

  const scores = screen
    .getAllByTestId(/^visit-/)
    .map(visit => within(visit).getByText(/–/).props.children);

  expect(scores).toEqual(['0–5', '0–1', '8–0']);
});

test('a visit shows its balls and its foul', async () => {
  await renderHistory('1 7 F4');

  const visit = within(screen.getByTestId('visit-1-0'));

  expect(visit.getByLabelText('Red')).toBeOnTheScreen();
  expect(visit.getByLabelText('Correct Black')).toBeOnTheScreen();
  expect(visit.getByLabelText('Correct Foul 4')).toBeOnTheScreen();
});

test('an entered break shows no balls', async () => {
  await renderHistory('', {
    frameShots: [[{kind: 'enteredBreak', points: 24, ...createTable(12)}]],
  });

  const visit = within(screen.getByTestId('visit-1-0'));

  expect(visit.getByText('24 entered by hand')).toBeOnTheScreen();
  expect(visit.queryByLabelText('Red')).not.toBeOnTheScreen();
});

test("the opponent's break in an earlier frame can be marked notable", async () => {
  await renderHistory('- 1 7 WIN_B | 1');

  await pressControls('notable-1-0');

  expect(screen.getByLabelText("Jo's 8 is notable")).toBeChecked();
});

test('a black corrected to pink gives 7–6 with the same player at the table', async () => {
  await renderHistory('1 7 - 1 5');

  await pressControls('shot-1-1', 'correct-to-6', 'back');

  expect(readScores()).toEqual([7, 6]);
  expect(screen.getByText('Jo is on a red')).toBeOnTheScreen();
});

test("a foul's value can be corrected", async () => {
  await renderHistory('F4');

  await pressControls('shot-1-0', 'correct-to-7');

  expect(screen.getByTestId('history-score-1')).toHaveTextContent('0–7');
});

test('a notable mark follows its corrected break', async () => {
  await renderHistory('1 7 -', {
    notableMarks: [{frameNumber: 1, shotIndex: 0}],
  });

  await pressControls('shot-1-1', 'correct-to-6');

  expect(screen.getByLabelText("Alex's 7 is notable")).toBeChecked();
});

test('a refused correction names the later shot', async () => {
  await renderHistory(`${BLACK_ON} - 7`, {redsStart: 6});

  await pressControls('shot-1-1', 'correct-to-7');

  expect(
    screen.getByText(/shot 22 impossible: "Black" with Alex at the table/),
  ).toBeOnTheScreen();
});
