// Each library with native code is replaced by the mock that it publishes.
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

// The test renderer has no native view tags, and the bottom sheet requires one.
jest
  .spyOn(require('react-native'), 'findNodeHandle', 'get')
  .mockReturnValue((component: unknown) => (component ? 1 : null));
