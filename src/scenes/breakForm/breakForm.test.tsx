import {screen} from '@testing-library/react-native';
import dayjs from 'dayjs';
import {deleteBreak, selectBreaks} from 'data/redux/record';
import {buildBreak} from '../../../dev/testing/recordBuilders';
import {renderRecord} from '../../../dev/testing/renderRecord';
import {
  doublePress,
  fillField,
  pickDate,
  pressControls,
} from '../../../dev/testing/interactions';
import {buildSavedMatch} from '../../../dev/testing/savedMatchBuilder';

async function openNewBreakForm() {
  const app = await renderRecord();
  await pressControls('add-first-break');
  return app;
}

async function submitPoints(points: string) {
  await fillField('break-points', points);
  await pressControls('save-break');
}

describe('adding a break', () => {
  it('refuses 150, then shows 72 as the highest break', async () => {
    await openNewBreakForm();

    await submitPoints('150');
    expect(
      await screen.findByText('A break is between 1 and 147 points.'),
    ).toBeOnTheScreen();

    await submitPoints('72');
    expect(await screen.findByTestId('highest-break')).toHaveTextContent('72');
  });

  it('accepts points surrounded by spaces', async () => {
    await openNewBreakForm();

    await submitPoints(' 72 ');

    expect(await screen.findByTestId('highest-break')).toHaveTextContent('72');
  });

  it.each([
    ['', 'Enter the points you scored.'],
    ['0', 'A break is between 1 and 147 points.'],
    ['148', 'A break is between 1 and 147 points.'],
    ['7.5', 'Use a whole number, such as 72.'],
    ['abc', 'Use a whole number, such as 72.'],
  ])('refuses "%s" points with the reason', async (points, expectedError) => {
    const app = await openNewBreakForm();

    await submitPoints(points);

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(selectBreaks(app.getState())).toEqual([]);
  });

  it("refuses tomorrow's date with the reason", async () => {
    await openNewBreakForm();

    await pickDate('break-date', dayjs().add(1, 'day').toDate());
    await submitPoints('72');

    expect(
      await screen.findByText("The date can't be in the future."),
    ).toBeOnTheScreen();
  });

  it('refuses a 281-character note and keeps the text', async () => {
    const note = 'x'.repeat(281);
    await openNewBreakForm();

    await fillField('break-note', note);
    await submitPoints('72');

    expect(
      await screen.findByText('Use 280 characters or fewer.'),
    ).toBeOnTheScreen();
    expect(screen.getByTestId('break-note')).toHaveDisplayValue(note);
  });

  it('stores when, how and against whom the break was made', async () => {
    const app = await openNewBreakForm();

    await fillField('break-opponent', " O'Neil ");
    await fillField('break-note', 'Long red');
    await pickDate('break-date', new Date(2025, 2, 14, 23, 30));
    await submitPoints('72');

    expect(selectBreaks(app.getState())).toMatchObject([
      {
        points: 72,
        date: '2025-03-14',
        opponentName: "O'Neil",
        note: 'Long red',
      },
    ]);
  });

  it('adds one break when Save is tapped twice', async () => {
    const app = await openNewBreakForm();
    await fillField('break-points', '72');

    await doublePress('save-break');

    expect(selectBreaks(app.getState())).toHaveLength(1);
  });

  it('asks before typed text is discarded', async () => {
    await openNewBreakForm();
    await fillField('break-points', '72');

    await pressControls('back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('editing a break', () => {
  it('changes only the edited field', async () => {
    const savedBreak = buildBreak({
      venueName: 'A removed venue',
      note: 'Long red',
    });
    const app = await renderRecord([savedBreak]);
    await pressControls('section-breaks', 'edit-break');

    await submitPoints('43');

    expect(selectBreaks(app.getState())).toEqual([
      {...savedBreak, points: 43, updatedAt: expect.any(String)},
    ]);
  });

  it("offers no points, date, opponent or venue for a match's break", async () => {
    await renderRecord([buildSavedMatch('1 7')]);

    await pressControls('section-breaks', 'edit-break');

    expect(screen.getByTestId('break-note')).toBeOnTheScreen();
    expect(
      screen.queryAllByTestId(
        /^(break-points|break-date|break-opponent|venue-field)$/,
      ),
    ).toEqual([]);
  });

  it("stores the note and notable mark of a match's break", async () => {
    const savedMatch = buildSavedMatch('1 7');
    const app = await renderRecord([savedMatch]);
    await pressControls('section-breaks', 'edit-break');

    await fillField('break-note', 'Off three cushions');
    await pressControls('break-notable', 'save-break');

    expect(selectBreaks(app.getState())).toEqual([
      {
        ...savedMatch.breaks[0],
        note: 'Off three cushions',
        notable: true,
        updatedAt: expect.any(String),
      },
    ]);
  });

  it('deletes the break after confirmation', async () => {
    await renderRecord([buildBreak()]);

    await pressControls(
      'section-breaks',
      'edit-break',
      'delete-break',
      'dialog-confirm',
    );

    expect(
      await screen.findByText('No breaks yet – add one or play a match'),
    ).toBeOnTheScreen();
  });

  it('keeps the break when the deletion is cancelled', async () => {
    const app = await renderRecord([buildBreak()]);

    await pressControls(
      'section-breaks',
      'edit-break',
      'delete-break',
      'dialog-cancel',
    );

    expect(selectBreaks(app.getState())).toHaveLength(1);
  });

  it('says so when the open break is deleted elsewhere', async () => {
    const savedBreak = buildBreak();
    const app = await renderRecord([savedBreak]);
    await pressControls('section-breaks', 'edit-break');

    await app.dispatch(deleteBreak(savedBreak.id));

    expect(
      screen.getByText('This break is no longer in your record'),
    ).toBeOnTheScreen();
  });
});
