import {fireEvent, screen} from '@testing-library/react-native';
import {saveMatch} from 'data/redux/record';
import {getToday} from 'domain/record/calendar';
import {formatMonth} from 'i18n/format';
import {buildBreak} from '../../../dev/testing/recordBuilders';
import {renderRecord} from '../../../dev/testing/renderRecord';
import {fillField, pressControls} from '../../../dev/testing/interactions';
import {readFigures} from '../../../dev/testing/renderScoreboard';
import {buildSavedMatch} from '../../../dev/testing/savedMatchBuilder';

const fifteenRedWin = buildSavedMatch('1 7 1 7 1 7 1 7 WIN_A | WIN_A', {
  venueName: 'The Cue Room',
  updatedAt: new Date(2020, 2, 15, 20).toISOString(),
});
const sixRedLoss = buildSavedMatch('1 7 1 7 1 3 WIN_A | WIN_B | WIN_B', {
  redsStart: 6,
  opponentName: 'Sam',
});

describe('Record', () => {
  it('invites a first break or match while it is empty', async () => {
    await renderRecord();

    expect(
      screen.getByText('No breaks yet – add one or play a match'),
    ).toBeOnTheScreen();
  });

  it('shows wins, losses and the highest match score', async () => {
    await renderRecord([fifteenRedWin, sixRedLoss]);

    expect(readFigures('matches-won', 'matches-lost', 'highest-score')).toEqual(
      [1, 1, 32],
    );
  });

  it('shows the date and venue of the highest break', async () => {
    await renderRecord([fifteenRedWin, sixRedLoss]);

    expect(screen.getByText('15 Mar 2020 · The Cue Room')).toBeOnTheScreen();
  });

  it('links the highest break to its match', async () => {
    await renderRecord([fifteenRedWin, sixRedLoss]);

    await pressControls('highest-break');

    expect(
      await screen.findByLabelText('Frame 1: Alex 32, Jo 0'),
    ).toBeOnTheScreen();
  });

  it('charts the best break of the month', async () => {
    const date = getToday();

    await renderRecord([
      buildBreak({date, points: 31}),
      buildBreak({date, points: 58}),
    ]);

    expect(
      screen.getByLabelText(`${formatMonth(date, 'en')}: 58`),
    ).toBeOnTheScreen();
  });

  it('counts the breaks of 20, 30, 50 and 100 or more', async () => {
    await renderRecord([fifteenRedWin, sixRedLoss, buildBreak({points: 72})]);

    expect(
      readFigures(
        'break-count-20',
        'break-count-30',
        'break-count-50',
        'break-count-100',
      ),
    ).toEqual([3, 2, 1, 0]);
  });

  it('shows the frame win rate', async () => {
    await renderRecord([fifteenRedWin, sixRedLoss]);

    expect(screen.getByTestId('frame-win-rate')).toHaveTextContent('60%');
  });

  it('omits the label of a group without breaks', async () => {
    await renderRecord([buildBreak()]);

    await pressControls('section-breaks');

    expect(await screen.findByText('Top 10')).toBeOnTheScreen();
    expect(screen.queryByText(/Other breaks/)).not.toBeOnTheScreen();
  });

  it('lists the matches newest first', async () => {
    await renderRecord([fifteenRedWin, sixRedLoss]);

    await pressControls('section-matches');

    const [firstRow, secondRow] = screen.getAllByTestId('match-row');
    expect(firstRow).toHaveTextContent(/Sam.*1–2/);
    expect(secondRow).toHaveTextContent(/Jo.*2–0/);
  });

  it('reveals the opponents after the first five on request', async () => {
    const names = ['Ana', 'Ben', 'Cy', 'Di', 'Ed', 'Flo'];
    await renderRecord(
      names.map(opponentName => buildSavedMatch('WIN_A', {opponentName})),
    );

    fireEvent.press(screen.getByText('Show more'));

    expect(screen.getAllByTestId('opponent-row')).toHaveLength(6);
  });

  it('reads no saved shots at start-up or in any section', async () => {
    const {services} = await renderRecord([fifteenRedWin]);
    const shotKeys = services.storage.writtenKeys.filter(key =>
      key.includes('shots'),
    );
    screen.unmount();
    services.storage.resetCounters();

    await renderRecord([], {services});
    await pressControls(
      'section-breaks',
      'section-matches',
      'section-overview',
      'opponent-row',
    );

    expect(shotKeys).toHaveLength(1);
    expect(services.storage.readKeys).not.toContain(shotKeys[0]);
  });
});

describe('the filter by reds', () => {
  it('limits the statistics to matches with that number of reds', async () => {
    await renderRecord([fifteenRedWin, sixRedLoss]);

    await pressControls('filter-reds-6');

    expect(readFigures('highest-break', 'matches-won', 'matches-lost')).toEqual(
      [20, 0, 1],
    );
  });

  it('does not hide a break that is added while it is set', async () => {
    await renderRecord([sixRedLoss]);
    await pressControls('filter-reds-6', 'add-break');

    await fillField('break-points', '72');
    await pressControls('save-break');

    expect(await screen.findByTestId('highest-break')).toHaveTextContent('72');
  });

  it('does not hide a match that is saved while it is set', async () => {
    const app = await renderRecord([sixRedLoss]);
    await pressControls('filter-reds-6');

    await app.dispatch(saveMatch(fifteenRedWin));

    expect(screen.getAllByTestId('match-row')).toHaveLength(2);
  });

  it('is not offered without a match', async () => {
    await renderRecord([buildBreak()]);

    expect(screen.queryByTestId('filter-reds-6')).not.toBeOnTheScreen();
  });

  it('can be cleared when it matches nothing', async () => {
    await renderRecord([fifteenRedWin]);

    await pressControls('filter-reds-10', 'clear-filter');

    expect(screen.getByTestId('highest-break')).toHaveTextContent('32');
  });
});
