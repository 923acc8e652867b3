import {screen} from '@testing-library/react-native';
import fc from 'fast-check';
import {selectActiveMatch, setActiveMatch} from 'data/redux/activeMatch';
import {isShotLegal, replayMatch} from 'domain/scoring';
import {BLUE_ON, LEVEL_AFTER_BLACK} from '../../../dev/testing/frameFixtures';
import {doublePress, pressControls} from '../../../dev/testing/interactions';
import {
  pressShots,
  readFigures,
  readScores,
  renderScoreboard,
  resizeWindow,
} from '../../../dev/testing/renderScoreboard';
import {
  matchArbitrary,
  PROPERTY_SEED,
} from '../../../dev/testing/scoringArbitraries';
import {listControlTestIds} from '../../../dev/testing/shotControls';
import {buildActiveMatch, parseShots} from '../../../dev/testing/shotNotation';

const ONE_TAP_TOKENS =
  '1 2 3 4 5 6 7 F4 F5 F6 F7 - FB AGAIN REPLACE REMOVE_RED @A @B'.split(' ');

function isControlEnabled(token: string): boolean {
  const control = screen.queryByTestId(listControlTestIds(token)[0]);
  return control !== null && !control.props.accessibilityState.disabled;
}

// Several short runs keep each test far below the timeout on a slow machine.
test.each([0, 1, 2, 3].map(offset => PROPERTY_SEED + offset))(
  'the enabled controls are exactly the legal shots (seed %i)',
  async seed => {
    const app = await renderScoreboard();

    await fc.assert(
      fc.asyncProperty(matchArbitrary, async match => {
        await app.dispatch(setActiveMatch(match));

        const {currentFrame} = replayMatch(match, match.frameShots);
        const legalTokens = ONE_TAP_TOKENS.filter(token =>
          isShotLegal(match, currentFrame, parseShots(token)[0]),
        );
        expect(ONE_TAP_TOKENS.filter(isControlEnabled)).toEqual(legalTokens);
      }),
      {
        seed,
        numRuns: 10,
        examples: [[buildActiveMatch(LEVEL_AFTER_BLACK, {redsStart: 6})]],
      },
    );
  },
);

test('a second tap on the black before the next render is ignored', async () => {
  await renderScoreboard('1');

  await doublePress('ball-7');

  expect(readScores()).toEqual([8, 0]);
});

test('Undo is disabled before the first shot', async () => {
  await renderScoreboard();

  expect(screen.getByTestId('undo')).toBeDisabled();
});

test('a pending colour shows +7 beside the points remaining', async () => {
  await renderScoreboard('1');

  expect(screen.getByTestId('pending-colour-points')).toHaveTextContent('+7');
});

test("the trailing player's panel shows the snookers needed", async () => {
  await renderScoreboard(`${BLUE_ON} - 5 -`, {redsStart: 6});

  expect(screen.getByTestId('panel-opponent')).toHaveTextContent(
    /Needs 2 snookers/,
  );
});

test('a 30-character name wraps in its panel', async () => {
  const ownerName = 'Maximilian Wolfgang Oberhauser';

  await renderScoreboard('', {ownerName});

  expect(screen.getByText(ownerName)).toHaveProp('numberOfLines', 2);
});

describe.each([
  ['portrait', 390, 844],
  ['compact', 360, 640],
  ['landscape', 844, 390],
])('in the %s layout', (_name, width, height) => {
  test('a foul, a free ball and a pot take one tap each', async () => {
    await renderScoreboard();
    resizeWindow(width, height);

    await pressShots('F4 FB 7');

    expect(readFigures('score-opponent', 'current-break', 'reds-left')).toEqual(
      [12, 8, 15],
    );
  });

  test('the break that just ended can be marked notable', async () => {
    const app = await renderScoreboard('- 1 7 -');
    resizeWindow(width, height);

    await pressControls('mark-notable');

    expect(screen.getByLabelText("Jo's 8 is notable")).toBeChecked();
    expect(selectActiveMatch(app.getState())?.notableMarks).toEqual([
      {frameNumber: 1, shotIndex: 1},
    ]);
  });
});
