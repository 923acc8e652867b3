import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {createNetworkService} from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test("probes the API's health check", () => {
  createNetworkService('https://api.example.com');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.example.com/healthz',
    }),
  );
});

test.each([
  [{isConnected: true, isInternetReachable: true}, true],
  [{isConnected: true, isInternetReachable: null}, true],
  [{isConnected: true, isInternetReachable: false}, false],
  [{isConnected: false, isInternetReachable: false}, false],
])('reports %j as online: %s', (state, expected) => {
  const listener = jest.fn();
  createNetworkService('https://api.example.com').subscribe(listener);

  jest
    .mocked(NetInfo.addEventListener)
    .mock.lastCall?.[0](state as NetInfoState);

  expect(listener).toHaveBeenLastCalledWith(expected);
});
