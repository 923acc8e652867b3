import {screen} from '@testing-library/react-native';
import {JO} from '../../../dev/testing/communityFixtures';
import {
  doublePress,
  fillField,
  pressControls,
} from '../../../dev/testing/interactions';
import {setUpCommunity} from '../../../dev/testing/setUpCommunity';

const BLOCK_ROUTE = `PUT /blocks/${JO.id}` as const;
const {api, renderSignedIn} = setUpCommunity();

async function openPlayerMenu() {
  const app = await renderSignedIn();
  await app.navigate('PlayerPage', {playerId: JO.id});
  await pressControls('player-menu');
  return app;
}

test("the user's own page offers no note, invite or block", async () => {
  const app = await renderSignedIn({...JO, email: 'jo@example.com'});

  await app.navigate('PlayerPage', {playerId: JO.id});

  await screen.findByTestId('edit-own-profile');
  expect(
    screen.queryAllByTestId(/send-note|invite-to-game|player-menu/),
  ).toHaveLength(0);
});

test('Block leaves the page once it is confirmed', async () => {
  api.stubResponse(BLOCK_ROUTE, null);
  await openPlayerMenu();

  await pressControls('menu-block', 'dialog-confirm');

  expect(await screen.findByText('Jo is blocked.')).toBeOnTheScreen();
  expect(await screen.findByTestId('new-match')).toBeOnTheScreen();
});

test('a cancelled Block sends nothing', async () => {
  await openPlayerMenu();

  await pressControls('menu-block', 'dialog-cancel');

  expect(api.listRequests(BLOCK_ROUTE)).toEqual([]);
});

test('a report sends its reason and comment', async () => {
  await openPlayerMenu();
  await pressControls('menu-report', 'reason-spam');
  await fillField('report-comment', ' Sells cues ');

  await pressControls('send-report');

  await screen.findByText("Thanks. We'll look into it.");
  expect(api.listRequests('POST /reports')[0].body).toEqual({
    subjectType: 'player',
    subjectId: JO.id,
    reason: 'spam',
    comment: 'Sells cues',
  });
});

test('a double press sends a report once', async () => {
  await openPlayerMenu();
  await pressControls('menu-report', 'reason-spam');

  await doublePress('send-report');

  await screen.findByText("Thanks. We'll look into it.");
  expect(api.listRequests('POST /reports')).toHaveLength(1);
});

test('a report needs a reason', async () => {
  await openPlayerMenu();

  await pressControls('menu-report', 'send-report');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

test('a refused report keeps its comment', async () => {
  api.stubError('POST /reports', 429, 'report_limit_reached');
  await openPlayerMenu();
  await pressControls('menu-report', 'reason-spam');
  await fillField('report-comment', 'Sells cues');

  await pressControls('send-report');

  await screen.findByText(/20 reports a day/);
  expect(screen.getByTestId('report-comment')).toHaveDisplayValue('Sells cues');
});

test('a reopened report keeps its unsent comment', async () => {
  await openPlayerMenu();
  await pressControls('menu-report');
  await fillField('report-comment', 'Sells cues');

  await pressControls('close-sheet', 'player-menu', 'menu-report');

  expect(await screen.findByTestId('report-comment')).toHaveDisplayValue(
    'Sells cues',
  );
});
