import {screen} from '@testing-library/react-native';
import type {User} from 'data/api';
import dayjs from 'dayjs';
import type {RootStackParamList} from 'navigation/routes';
import {JO, RIVERSIDE} from '../../../dev/testing/communityFixtures';
import {
  fillField,
  pickDate,
  pressControls,
} from '../../../dev/testing/interactions';
import {setUpCommunity} from '../../../dev/testing/setUpCommunity';

const CREATE_ROUTE = 'POST /invites';
const END_ERROR = 'The end must be after the start.';
const {api, renderSignedIn} = setUpCommunity();
const nextWeek = dayjs().add(7, 'day').startOf('day');

async function renderForm(
  params: RootStackParamList['InviteForm'],
  user?: Partial<User>,
) {
  const app = await renderSignedIn(user);
  await app.navigate('InviteForm', params);
}

test('a direct invite sends its recipient, start and message', async () => {
  await renderForm({recipient: JO});
  await pickDate('invite-day', nextWeek.toDate());
  await pickDate('invite-start', nextWeek.hour(14).toDate());
  await fillField('invite-message', 'Rematch?');

  await pressControls('send-invite');

  await screen.findByText('Invitation sent.');
  expect(api.listRequests(CREATE_ROUTE)[0].body).toEqual({
    id: expect.any(String),
    toId: JO.id,
    start: nextWeek.hour(14).toISOString(),
    message: 'Rematch?',
  });
});

test('an open invite sends its venue and time window', async () => {
  await renderForm({venue: RIVERSIDE});
  await pickDate('invite-day', nextWeek.toDate());

  await pressControls('send-invite');

  await screen.findByText('Your invite is on the club page.');
  expect(api.listRequests(CREATE_ROUTE)[0].body).toMatchObject({
    venueId: RIVERSIDE.id,
    start: nextWeek.hour(19).toISOString(),
    end: nextWeek.hour(22).toISOString(),
  });
});

test('an earlier start corrects an end before the start', async () => {
  await renderForm({venue: RIVERSIDE});
  await pickDate('invite-end', nextWeek.hour(18).toDate());
  await pressControls('send-invite');
  await screen.findByText(END_ERROR);

  await pickDate('invite-start', nextWeek.hour(15).toDate());

  expect(screen.queryByText(END_ERROR)).toBeNull();
});

test('the first invite waits for the rules', async () => {
  await renderForm({recipient: JO}, {hasAcceptedRules: false});

  await pressControls('send-invite');

  await screen.findByTestId('rules-sheet');
  expect(api.listRequests(CREATE_ROUTE)).toEqual([]);
});

test('a refused invite keeps its message', async () => {
  api.stubError(CREATE_ROUTE, 429, 'invite_limit_reached');
  await renderForm({recipient: JO});
  await fillField('invite-message', 'Rematch?');

  await pressControls('send-invite');

  await screen.findByText(/20 invites a day/);
  expect(screen.getByTestId('invite-message')).toHaveDisplayValue('Rematch?');
});

describe('after a lost response', () => {
  beforeEach(async () => {
    await renderForm({recipient: JO});
    api.interceptResponse = () => 'drop';
    await pressControls('send-invite');
    await screen.findByTestId('submit-error');
    api.interceptResponse = null;
  });

  test('a second attempt creates one invite', async () => {
    await pressControls('send-invite');

    await screen.findByText('Invitation sent.');
    expect(api.state.invites.size).toBe(1);
  });

  test('an edit reaches the recipient', async () => {
    await fillField('invite-message', 'Make it Friday');

    await pressControls('send-invite');

    await screen.findByText('Invitation sent.');
    expect([...api.state.invites.values()].at(-1)?.message).toBe(
      'Make it Friday',
    );
  });
});
