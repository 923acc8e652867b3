import {AppState} from 'react-native';
import {appState} from './appState';

test('reports each move to and from the background once, ignoring "inactive"', () => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [[, changeState]] = jest.mocked(AppState.addEventListener).mock.calls;

  for (const state of [
    'inactive',
    'background',
    'inactive',
    'active',
  ] as const) {
    changeState(state);
  }

  expect(listener.mock.calls).toEqual([['background'], ['active']]);
});
