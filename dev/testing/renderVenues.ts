import type {User} from 'data/api';
import {updateSettings} from 'data/redux/settings';
import type {FakeApi} from '../fake-api';
import {createFakeServices} from './fakeServices';
import {fillField, pressControls} from './interactions';
import {renderApp, type RenderedApp} from './renderApp';

/** Renders the Venues tab for a signed-in user whose unit is the kilometre. */
export async function renderVenues(
  api: FakeApi,
  user: Partial<User> = {},
): Promise<RenderedApp> {
  const app = await renderApp({
    services: createFakeServices(api.url),
    account: api.createSession(user),
  });
  await app.dispatch(updateSettings({units: 'km'}));
  await pressControls('tab-venues');
  return app;
}

export async function searchPostcode(postcode: string): Promise<void> {
  await fillField('postcode', postcode);
  await pressControls('search-postcode');
}
