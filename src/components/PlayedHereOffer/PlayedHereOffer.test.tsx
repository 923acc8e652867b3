import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/testing/fakeServices';
import {pressControls} from '../../../dev/testing/interactions';
import {renderComponent} from '../../../dev/testing/renderApp';
import {setUpFakeApi} from '../../../dev/testing/setUpFakeApi';
import {buildVenue, serveVenue} from '../../../dev/testing/venueFixtures';
import {PlayedHereOffer} from '.';

const api = setUpFakeApi();

test('a guest gets no offer', async () => {
  await renderComponent(<PlayedHereOffer venue={buildVenue()} />);

  expect(screen.queryByTestId('played-here')).toBeNull();
});

test('a confirmation replaces the offer', async () => {
  const venue = serveVenue(api, buildVenue());
  await renderComponent(<PlayedHereOffer venue={venue} />, {
    services: createFakeServices(api.url),
    account: api.createSession(),
  });

  await pressControls('played-here');

  expect(await screen.findByText('Confirmed recently')).toBeOnTheScreen();
  expect(screen.queryByTestId('played-here')).toBeNull();
});
