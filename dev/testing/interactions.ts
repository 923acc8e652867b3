import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

/** Presses each control in turn, once it is on the screen. */
export async function pressControls(...testIds: string[]): Promise<void> {
  for (const testId of testIds) {
    const control = await screen.findByTestId(testId);
    // The handler's promise is not awaited, as it may wait for a dialog's answer.
    await act(async () => {
      fireEvent.press(control);
    });
  }
}

/** Replaces the text of a field, once it is on the screen. */
export async function fillField(testId: string, text: string): Promise<void> {
  const field = await screen.findByTestId(testId);
  await act(async () => fireEvent.changeText(field, text));
}

/** Opens a DateField's picker, selects `date` and closes it. */
export async function pickDate(testId: string, date: Date): Promise<void> {
  await pressControls(testId);
  const picker = await screen.findByTestId(`${testId}-picker`);
  await act(async () => fireEvent(picker, 'change', date));
  await pressControls(`${testId}-done`);
}

/** Presses a control twice before React can render in between. */
export async function doublePress(testId: string): Promise<void> {
  const control = await screen.findByTestId(testId);
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

export function waitUntilAbsent(testId: string): Promise<void> {
  return waitFor(() => expect(screen.queryAllByTestId(testId).length).toBe(0));
}
