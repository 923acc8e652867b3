import {waitFor} from '@testing-library/react-native';
import type {User} from 'data/api';
import type {FakeApi, ReceivedRequest, Route} from '../fake-api';
import {ALEX, serveCommunity} from './communityFixtures';
import {createFakeServices} from './fakeServices';
import {renderApp, type RenderedApp} from './renderApp';
import {setUpFakeApi} from './setUpFakeApi';

interface CommunityFixture {
  api: FakeApi;
  /** Renders the app for Alex, whose profile `user` changes. */
  renderSignedIn(user?: Partial<User>): Promise<RenderedApp>;
  /** Resolves to the first request for `route`, once it has arrived. */
  waitForRequest(route: Route): Promise<ReceivedRequest>;
}

/** Call at the top of a test file. Each test starts with `serveCommunity`. */
export function setUpCommunity(): CommunityFixture {
  const api = setUpFakeApi();
  beforeEach(() => serveCommunity(api));
  return {
    api,
    renderSignedIn(user) {
      const account = api.createSession({...ALEX, ...user});
      api.stubResponse('PUT /me/community-rules', {
        ...account.user,
        hasAcceptedRules: true,
      });
      return renderApp({services: createFakeServices(api.url), account});
    },
    async waitForRequest(route) {
      await waitFor(() => expect(api.listRequests(route)).not.toHaveLength(0));
      return api.listRequests(route)[0];
    },
  };
}
