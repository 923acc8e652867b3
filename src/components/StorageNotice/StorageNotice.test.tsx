import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {saveBreak} from 'data/redux/record';
import {buildBreak} from '../../../dev/testing/recordBuilders';
import {renderApp} from '../../../dev/testing/renderApp';

test('a failed write is shown until a retry succeeds', async () => {
  const {services, dispatch} = await renderApp();
  services.storage.shouldFailWrite = () => true;
  await dispatch(saveBreak(buildBreak()));
  const retryButton = await screen.findByText('Retry');

  services.storage.shouldFailWrite = () => false;
  await fireEventAsync.press(retryButton);

  await waitFor(() =>
    expect(screen.queryByTestId('storage-write-failure')).not.toBeOnTheScreen(),
  );
});

test('the notice about unreadable data can be closed', async () => {
  const {services, dispatch} = await renderApp();
  const savedBreak = buildBreak();
  await dispatch(saveBreak(savedBreak));
  await screen.unmountAsync();
  services.storage.shouldFailRead = key => key.includes(savedBreak.id);
  await renderApp({services});

  await fireEventAsync.press(await screen.findByText('Close'));

  expect(screen.queryByTestId('storage-read-failure')).not.toBeOnTheScreen();
});
