import {screen} from '@testing-library/react-native';
import {
  ALEX,
  buildInvite,
  JO,
  RIVERSIDE,
} from '../../../dev/testing/communityFixtures';
import {
  pressControls,
  waitUntilAbsent,
} from '../../../dev/testing/interactions';
import {setUpCommunity} from '../../../dev/testing/setUpCommunity';
import {buildVenue, serveVenue} from '../../../dev/testing/venueFixtures';

const INVITES_ROUTE = `GET /venues/${RIVERSIDE.id}/invites` as const;
const {api, renderSignedIn} = setUpCommunity();
const openInvite = buildInvite({to: undefined});

async function renderPage(): Promise<void> {
  const app = await renderSignedIn();
  await app.navigate('VenuePage', {venueId: RIVERSIDE.id});
  await waitUntilAbsent('skeleton');
}

beforeEach(() => {
  serveVenue(api, buildVenue(RIVERSIDE));
  api.stubResponse(INVITES_ROUTE, {invites: [openInvite]});
});

test('an invite that another player has just taken is removed with the reason', async () => {
  await renderPage();
  api.stubError(`POST /invites/${openInvite.id}/accept`, 409, 'invite_closed');
  api.stubResponse(INVITES_ROUTE, {invites: []});

  await pressControls('accept-invite');

  await screen.findByText('This invite is no longer open.');
  expect(await screen.findByTestId('no-open-invites')).toBeOnTheScreen();
});

test("the user's own invite offers Cancel instead of Accept", async () => {
  api.stubResponse(INVITES_ROUTE, {invites: [{...openInvite, from: ALEX}]});

  await renderPage();

  expect(screen.getByTestId('cancel-invite')).toBeOnTheScreen();
  expect(screen.queryByTestId('accept-invite')).toBeNull();
});

test.each([
  ['invite', openInvite.id],
  ['venue', RIVERSIDE.id],
])('the %s can be reported', async (subjectType, subjectId) => {
  await renderPage();

  await pressControls(
    `${subjectType}-menu`,
    'menu-report',
    'reason-incorrect',
    'send-report',
  );

  await screen.findByText("Thanks. We'll look into it.");
  expect(api.listRequests('POST /reports')).toMatchObject([
    {body: {subjectType, subjectId}},
  ]);
});

test('Show more lists the next home players', async () => {
  api.stubResponse(`GET /venues/${RIVERSIDE.id}/players`, ({query}) =>
    query.offset === '0'
      ? {players: [{...JO, skill: 'club'}], nextOffset: 1}
      : {players: [{...ALEX, skill: 'club'}]},
  );
  await renderPage();

  await pressControls('more-home-players');

  expect(await screen.findByText('Alex (you)')).toBeOnTheScreen();
});
