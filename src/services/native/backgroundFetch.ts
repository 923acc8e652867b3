import BackgroundFetch from 'react-native-background-fetch';

/** The shortest interval that either operating system allows. */
const FETCH_INTERVAL_MINUTES = 15;

type Task = () => Promise<void>;

async function runTask(taskId: string, task: Task): Promise<void> {
  try {
    await task();
  } catch {
    // The next fetch event retries the task.
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

/** Runs `task` periodically while the app's UI is loaded. */
export async function scheduleBackgroundFetch(task: Task): Promise<void> {
  try {
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: FETCH_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      taskId => runTask(taskId, task),
      taskId => BackgroundFetch.finish(taskId),
    );
  } catch {
    // iOS rejects when Background App Refresh is off. An open app still has its socket.
  }
}

/** Runs `task` for the fetch events that Android delivers to a terminated app. */
export function registerHeadlessFetch(task: Task): void {
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
      return;
    }
    await runTask(taskId, task);
  });
}
