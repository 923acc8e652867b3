import {act, fireEvent, screen} from '@testing-library/react-native';

/** Presses a control twice before React can render in between. */
export async function doublePress(testId: string): Promise<void> {
  const control = await screen.findByTestId(testId);
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}
