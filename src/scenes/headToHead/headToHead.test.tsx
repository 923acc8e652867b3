import {screen} from '@testing-library/react-native';
import {selectActiveMatch} from 'data/redux/activeMatch';
import {renderRecord} from '../../../dev/testing/renderRecord';
import {pressControls} from '../../../dev/testing/interactions';
import {buildSavedMatch} from '../../../dev/testing/savedMatchBuilder';

describe('Head to Head', () => {
  it('combines the matches of a name typed with different case and spaces', async () => {
    await renderRecord([
      buildSavedMatch('1 7 WIN_A | WIN_A', {opponentName: 'samr'}),
      buildSavedMatch('WIN_A | 1 5 WIN_B | WIN_B', {
        opponentName: 'Sam R',
        updatedAt: '2025-04-01T12:00:00.000Z',
      }),
    ]);

    await pressControls('opponent-row');

    expect(
      screen.getByLabelText('Matches won: Alex 1, Sam R 1'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Frames won: Alex 3, Sam R 2'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Highest break: Alex 8, Sam R 6'),
    ).toBeOnTheScreen();
  });

  it('lists only the last five results', async () => {
    await renderRecord(Array.from({length: 6}, () => buildSavedMatch('WIN_A')));

    await pressControls('opponent-row');

    expect(screen.getAllByTestId('match-row')).toHaveLength(5);
  });

  it('starts a rematch with the set-up of the last match', async () => {
    const app = await renderRecord([
      buildSavedMatch('WIN_A', {bestOf: 1, redsStart: 6}),
    ]);

    await pressControls('opponent-row', 'start-rematch');

    expect(app.getRouteName()).toBe('Scoreboard');
    expect(selectActiveMatch(app.getState())).toMatchObject({
      opponentName: 'Jo',
      bestOf: 1,
      redsStart: 6,
    });
  });

  it('opens from Match Detail', async () => {
    await renderRecord([buildSavedMatch('WIN_A')]);

    await pressControls('match-row', 'open-head-to-head');

    expect(screen.getByText('Alex leads')).toBeOnTheScreen();
  });

  it('says so once the only match against the opponent is deleted', async () => {
    await renderRecord([buildSavedMatch('WIN_A')]);

    await pressControls(
      'opponent-row',
      'match-row',
      'delete-match',
      'dialog-confirm',
    );

    expect(
      screen.getByText('You have no matches against this player'),
    ).toBeOnTheScreen();
  });
});
