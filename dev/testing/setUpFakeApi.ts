import {FakeApi} from '../fake-api';

/** Call at the top of a test file. Each test gets an empty, running API. */
export function setUpFakeApi(): FakeApi {
  const api = new FakeApi();
  beforeEach(() => api.start());
  afterEach(() => api.stop());
  return api;
}
