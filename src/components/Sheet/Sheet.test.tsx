import {screen} from '@testing-library/react-native';
import {pressControls} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

async function openSheet() {
  const app = await renderApp();
  await pressControls('new-match', 'handicap');
  await screen.findByTestId('close-sheet');
  return app;
}

test('an open sheet hides its screen from screen readers', async () => {
  await openSheet();
  expect(screen.queryByTestId('start-match')).toBeNull();
});

test('closing a sheet exposes its screen again', async () => {
  await openSheet();
  await pressControls('close-sheet');
  expect(screen.getByTestId('start-match')).toBeOnTheScreen();
});

test('a sheet closes when a link or a notification opens another screen', async () => {
  const app = await openSheet();
  await app.navigate('Thread', {playerId: 'jo-id'});
  expect(screen.getByTestId('signed-out-state')).toBeOnTheScreen();
});
