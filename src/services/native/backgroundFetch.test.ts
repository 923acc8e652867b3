import BackgroundFetch from 'react-native-background-fetch';
import {registerHeadlessFetch} from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

async function deliverHeadlessEvent(
  taskId: string,
  timeout: boolean,
): Promise<void> {
  await jest
    .mocked(BackgroundFetch.registerHeadlessTask)
    .mock.lastCall?.[0]({taskId, timeout});
}

test('finishes a headless event whose task fails', async () => {
  registerHeadlessFetch(() =>
    Promise.reject(new Error('Network unreachable.')),
  );

  await deliverHeadlessEvent('failed-task', false);

  expect(BackgroundFetch.finish).toHaveBeenLastCalledWith('failed-task');
});

test('finishes a timeout event without running the task again', async () => {
  const task = jest.fn();
  registerHeadlessFetch(task);

  await deliverHeadlessEvent('expired-task', true);

  expect(task).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenLastCalledWith('expired-task');
});
