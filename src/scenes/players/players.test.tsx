import {act, fireEvent, screen} from '@testing-library/react-native';
import type {User} from 'data/api';
import {applyOffset} from 'domain/geography/offset';
import {JO} from '../../../dev/testing/communityFixtures';
import {pressControls} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {searchPostcode} from '../../../dev/testing/renderVenues';
import {setUpCommunity} from '../../../dev/testing/setUpCommunity';
import {S1_CENTER} from '../../../dev/testing/venueFixtures';

const {api, renderSignedIn} = setUpCommunity();

async function renderPlayers(user?: Partial<User>) {
  const app = await renderSignedIn(user);
  await pressControls('tab-players');
  return app;
}

function makeJoOpenToPlay(distanceFromS1Km: number): void {
  const {lat, lng} = applyOffset(S1_CENTER, {
    eastKm: 0,
    northKm: distanceFromS1Km,
  });
  api.createSession({
    ...JO,
    email: 'jo@example.com',
    openToPlay: true,
    areaLat: lat,
    areaLng: lng,
  });
}

test('a guest is asked to sign in', async () => {
  await renderApp();

  await pressControls('tab-players');

  expect(screen.getByTestId('signed-out-state')).toBeOnTheScreen();
});

test('a player near a postcode opens their page', async () => {
  makeJoOpenToPlay(2);
  await renderPlayers();

  await searchPostcode('S1');
  await pressControls('player-row');

  expect(await screen.findByTestId('player-best-break')).toHaveTextContent(
    '47',
  );
});

test('an area without players offers a wider search', async () => {
  makeJoOpenToPlay(20);
  await renderPlayers();
  await searchPostcode('S1');
  await screen.findByText('No open players nearby');

  await pressControls('widen-search');

  expect(await screen.findByText('Jo')).toBeOnTheScreen();
});

test('returning to the tab lists a player who has become open to play', async () => {
  await renderPlayers();
  await searchPostcode('S1');
  await screen.findByText('No open players nearby');
  makeJoOpenToPlay(2);

  await pressControls('tab-play', 'tab-players');

  expect(await screen.findByText('Jo')).toBeOnTheScreen();
});

test('a player who is on two pages is listed once', async () => {
  const jo = {...JO, skill: 'club'};
  const sam = {...jo, id: 'sam', displayName: 'Sam'};
  api.stubResponse('GET /players', ({query}) =>
    query.offset === '0'
      ? {players: [jo], nextOffset: 1}
      : {players: [jo, sam]},
  );
  await renderPlayers();
  await searchPostcode('S1');
  await screen.findByText('Jo');

  fireEvent(screen.getByTestId('player-list'), 'endReached');

  await screen.findByText('Sam');
  expect(screen.getAllByTestId('player-row')).toHaveLength(2);
});

test('an open player without a home venue or an area is asked to set one', async () => {
  const app = await renderPlayers({openToPlay: true});
  await screen.findByText(/^Set a home venue or an area/);

  await pressControls('complete-listing');

  expect(app.getRouteName()).toBe('Profile');
});

test('an open player with an area is asked nothing', async () => {
  await renderPlayers({openToPlay: true, areaLat: 53.38, areaLng: -1.46});

  expect(screen.queryByTestId('complete-listing')).toBeNull();
});

test('the tab says when the phone is offline', async () => {
  const {services} = await renderPlayers();

  await act(async () => services.network.setOnline(false));

  expect(screen.getByTestId('offline-banner')).toBeOnTheScreen();
});
