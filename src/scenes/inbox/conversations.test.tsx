import {screen} from '@testing-library/react-native';
import {buildMessage, JO} from '../../../dev/testing/communityFixtures';
import {fillField, pressControls} from '../../../dev/testing/interactions';
import {setUpCommunity} from '../../../dev/testing/setUpCommunity';

const CONVERSATIONS_ROUTE = 'GET /inbox/conversations';
const {api, renderSignedIn} = setUpCommunity();
const conversation = {player: JO, lastMessage: buildMessage(), unreadCount: 2};

test('a conversation shows its unread count', async () => {
  api.stubResponse(CONVERSATIONS_ROUTE, {conversations: [conversation]});
  await renderSignedIn();

  await pressControls('tab-inbox');

  expect(await screen.findByLabelText('2 unread notes')).toBeOnTheScreen();
});

test("a deleted player's conversation is gone on returning to the inbox", async () => {
  api.stubResponse(CONVERSATIONS_ROUTE, {conversations: [conversation]});
  await renderSignedIn();
  await pressControls('tab-inbox');
  await screen.findByTestId('conversation');
  api.stubResponse(CONVERSATIONS_ROUTE, {conversations: []});

  await pressControls('tab-play', 'tab-inbox');

  expect(await screen.findByTestId('empty-inbox')).toBeOnTheScreen();
});

test('a failed first note to a player is listed as a conversation', async () => {
  api.stubError('POST /messages', 500, 'internal_error');
  const {navigate} = await renderSignedIn();
  await navigate('Thread', {playerId: JO.id});
  await screen.findByTestId('empty-thread');
  await fillField('message-input', 'Free on Friday?');

  await pressControls('send-message', 'back', 'tab-inbox');

  expect(await screen.findByTestId('conversation')).toHaveTextContent(
    /Jo.*Note not sent/,
  );
});
