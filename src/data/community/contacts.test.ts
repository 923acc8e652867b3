import {waitFor} from '@testing-library/react-native';
import {JO} from '../../../dev/testing/communityFixtures';
import {setUpDevices} from '../../../dev/testing/setUpDevices';
import {selectContacts} from './contacts';

const {api, launchSignedIn} = setUpDevices();

test('the player who accepts an invite is stored before any picker opens', async () => {
  api.stubResponse('GET /contacts', {players: []});
  const device = await launchSignedIn();
  api.stubResponse('GET /contacts', {players: [JO]});

  device.services.sockets.latest.emitMessage({
    type: 'inviteAccepted',
    id: 'invite-1',
    fromId: JO.id,
  });

  await waitFor(() => expect(selectContacts(device.state)).toEqual([JO]));
});
