import {cleanupAsync, configure} from '@testing-library/react-native/pure';

// The default of 1 s is too short for a first render on a loaded machine.
configure({asyncUtilTimeout: 15_000});

// The library's own cleanup yields first, so a response could update the app outside act().
afterEach(cleanupAsync);
