import {screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Button} from 'components/Button';
import {pressControls} from '../../../dev/testing/interactions';
import {renderComponent} from '../../../dev/testing/renderApp';

function FailingButton() {
  const [shouldThrow, setShouldThrow] = useState(false);
  if (shouldThrow) {
    throw new Error('Injected render failure.');
  }
  return (
    <Button testID="fail" label="Fail" onPress={() => setShouldThrow(true)} />
  );
}

test('Retry remounts the app after a render failure', async () => {
  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderComponent(<FailingButton />);
  await pressControls('fail', 'retry');
  expect(await screen.findByTestId('fail')).toBeOnTheScreen();
  consoleError.mockRestore();
});
