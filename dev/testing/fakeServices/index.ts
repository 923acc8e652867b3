import {fakeComponents} from './fakeComponents';
import {createHeadlessServices} from './headless';
import type {FakeServices} from './headless';

export {FakeStorage} from './fakeStorage';
export type {FakeServices};

/** Creates inspectable in-memory services for tests that render components. */
export function createFakeServices(apiUrl?: string): FakeServices {
  return {...createHeadlessServices(apiUrl), components: fakeComponents};
}
