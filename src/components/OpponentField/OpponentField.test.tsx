import {screen, waitFor} from '@testing-library/react-native';
import {JO} from '../../../dev/testing/communityFixtures';
import {createFakeServices} from '../../../dev/testing/fakeServices';
import {fillField, pressControls} from '../../../dev/testing/interactions';
import {renderComponent} from '../../../dev/testing/renderApp';
import {setUpCommunity} from '../../../dev/testing/setUpCommunity';
import {OpponentField} from '.';

const {api} = setUpCommunity();
const onChange = jest.fn();
const field = (
  <OpponentField
    testID="opponent"
    label="Opponent"
    name=""
    onChange={onChange}
  />
);

function renderSignedIn(services = createFakeServices(api.url)) {
  return renderComponent(field, {services, account: api.createSession()});
}

test('a picked contact has a user ID', async () => {
  await renderSignedIn();

  await pressControls('pick-contact', 'contact-row');

  expect(onChange).toHaveBeenLastCalledWith({name: 'Jo', userId: JO.id});
});

test('a typed name has no user ID', async () => {
  await renderSignedIn();

  await fillField('opponent', 'Jo');

  expect(onChange).toHaveBeenLastCalledWith({name: 'Jo', userId: null});
});

test('a guest has no contact picker', async () => {
  await renderComponent(field);

  expect(screen.queryByTestId('pick-contact')).toBeNull();
});

test('the contacts are listed after a restart without a connection', async () => {
  const {services} = await renderSignedIn();
  await waitFor(() =>
    expect([...services.storage.values.values()].join()).toContain(JO.id),
  );
  screen.unmount();
  api.interceptResponse = () => 'drop';
  await renderSignedIn(services);

  await pressControls('pick-contact');

  expect(await screen.findByTestId('contact-row')).toHaveTextContent(/Jo/);
});
