import {screen, within} from '@testing-library/react-native';
import {deleteMatch, selectBreaks, selectMatches} from 'data/redux/record';
import {buildBreak} from '../../../dev/testing/recordBuilders';
import {renderRecord} from '../../../dev/testing/renderRecord';
import {pressControls} from '../../../dev/testing/interactions';
import {buildSavedMatch} from '../../../dev/testing/savedMatchBuilder';

const savedMatch = buildSavedMatch(
  '1 7 1 7 1 7 - 1 5 WIN_A | 1 2 - 1 6 1 6 1 6 WIN_A',
  {
    venueName: 'The Cue Room',
    notableMarks: [{frameNumber: 2, shotIndex: 0}],
    updatedAt: new Date(2025, 2, 15, 20).toISOString(),
  },
);

/** Resolves once the last row of the list is rendered. */
async function renderMatchDetail() {
  const app = await renderRecord([savedMatch]);
  await pressControls('match-row');
  await screen.findByText('Jo led by up to 3');
  return app;
}

describe('Match Detail', () => {
  it("lists each frame's score", async () => {
    await renderMatchDetail();

    expect(screen.getByLabelText('Frame 1: Alex 24, Jo 6')).toBeOnTheScreen();
    expect(screen.getByLabelText('Frame 2: Alex 21, Jo 3')).toBeOnTheScreen();
  });

  it("shows a break's balls", async () => {
    await renderMatchDetail();

    const [firstBreak] = screen.getAllByTestId('break-row');

    expect(
      within(firstBreak).getByLabelText('Red ×3, Black ×3'),
    ).toBeOnTheScreen();
  });

  it("shows the opponent's notable break", async () => {
    await renderMatchDetail();

    expect(screen.getByLabelText('Break of 3 · Notable')).toBeOnTheScreen();
  });

  it("draws each frame's lead, with the largest leads in words", async () => {
    await renderMatchDetail();

    expect(screen.getAllByTestId('lead-chart')).toHaveLength(2);
    expect(
      screen.getAllByText(/ led/).map(text => text.props.children),
    ).toEqual([
      'Alex led by up to 24',
      'Jo never led',
      'Alex led by up to 18',
      'Jo led by up to 3',
    ]);
  });

  it('draws only the visible charts of a match of 35 frames', async () => {
    const notation = `${'WIN_A | WIN_B |'.repeat(17)} WIN_A`;
    await renderRecord([buildSavedMatch(notation, {bestOf: 35})]);

    await pressControls('match-row');

    const charts = await screen.findAllByTestId('lead-chart');
    expect(charts.length).toBeLessThan(20);
  });

  it('shares the match as text', async () => {
    const app = await renderMatchDetail();

    await pressControls('share-match');

    expect(app.services.sharing.texts[0].split('\n')).toEqual([
      'Alex 2–0 Jo',
      '15 Mar 2025 · The Cue Room',
      'Best of 3 · 15 reds',
      '',
      'Frame 1: 24–6 (Alex 24, Jo 6)',
      'Frame 2: 21–3 (Jo 3, Alex 21)',
      '',
      'Scored with Framecall',
    ]);
  });

  it('reports a share sheet that fails', async () => {
    const app = await renderMatchDetail();
    jest
      .spyOn(app.services.sharing, 'shareText')
      .mockRejectedValue(new Error('unavailable'));

    await pressControls('share-match');

    expect(await screen.findByText(/couldn't be shared/)).toBeOnTheScreen();
  });

  it('says how many breaks a deletion removes', async () => {
    await renderMatchDetail();

    await pressControls('delete-match');

    expect(screen.getByTestId('dialog')).toHaveTextContent(
      /The result and 2 breaks will be removed/,
    );
  });

  it('deletes the match with its breaks and no others', async () => {
    const app = await renderRecord([savedMatch, buildBreak({points: 72})]);

    await pressControls('match-row', 'delete-match', 'dialog-confirm');

    expect(selectMatches(app.getState())).toEqual([]);
    expect(selectBreaks(app.getState())).toMatchObject([{points: 72}]);
  });

  it('reads the shots again after a failed read', async () => {
    const {services} = await renderRecord([savedMatch]);
    services.storage.shouldFailRead = () => true;
    await pressControls('match-row');
    await screen.findByText(/The breaks of this match couldn't be read/);

    services.storage.shouldFailRead = () => false;
    await pressControls('retry-shots');

    expect(await screen.findByLabelText('Break of 24')).toBeOnTheScreen();
  });

  it('says so when the open match is deleted elsewhere', async () => {
    const app = await renderMatchDetail();

    await app.dispatch(deleteMatch(savedMatch.summary.id));

    expect(
      screen.getByText('This match is no longer in your record'),
    ).toBeOnTheScreen();
  });
});
