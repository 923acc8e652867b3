import {screen} from '@testing-library/react-native';
import {JO} from '../../../dev/testing/communityFixtures';
import {pressControls} from '../../../dev/testing/interactions';
import {setUpCommunity} from '../../../dev/testing/setUpCommunity';

const {api, renderSignedIn} = setUpCommunity();

test('Unblock removes the player from Blocked Players', async () => {
  api.stubResponse('GET /blocks', {players: [JO]});
  api.stubResponse(`DELETE /blocks/${JO.id}`, () =>
    api.stubResponse('GET /blocks', {players: []}),
  );
  const app = await renderSignedIn();
  await app.navigate('BlockedPlayers');

  await pressControls('unblock');

  expect(await screen.findByTestId('no-blocked-players')).toBeOnTheScreen();
});
