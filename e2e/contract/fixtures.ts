import type {AxiosInstance} from 'axios';
import type {Session} from 'data/api/generated';
import {FakeApi} from '../../dev/fake-api';
import {createLocalClient, waitForSignInCode} from '../../dev/stack/apiClient';
import {createUniqueEmail} from '../support/accounts';
import {e2eConfig} from '../support/config';
import {test as base} from '../support/fixtures';

const IMPLEMENTATIONS = ['fake API', 'real server'] as const;

interface ApiServer {
  port: number;
  getSignInCode(email: string): Promise<string | undefined>;
}

/** Calls the API as one user. No status makes it reject. */
type UserClient = AxiosInstance & {userId: string};

interface Fixtures {
  implementation: (typeof IMPLEMENTATIONS)[number];
  server: ApiServer;
  /** A new user with a profile. */
  client: UserClient;
}

export function createClient(server: ApiServer, token?: string): AxiosInstance {
  const client = createLocalClient(server.port, token);
  client.defaults.validateStatus = () => true;
  return client;
}

export async function createUserClient(server: ApiServer): Promise<UserClient> {
  const email = createUniqueEmail();
  await createClient(server).post('/auth/code', {email});
  const code = await server.getSignInCode(email);
  const {data} = await createClient(server).post<Session>('/auth/verify', {
    email,
    code,
  });
  const client = createClient(server, data.token);
  await client.put('/me', PROFILE);
  return Object.assign(client, {userId: data.user.id});
}

export const PROFILE = {
  displayName: 'Alex',
  country: 'UK',
  skill: 'club',
  openToPlay: false,
};

export const test = base.extend<Fixtures>({
  implementation: ['real server', {option: true}],
  server: async ({implementation}, provide) => {
    if (implementation === 'real server') {
      return provide({
        port: e2eConfig.apiPort,
        getSignInCode: email => waitForSignInCode(e2eConfig, email),
      });
    }
    const api = new FakeApi();
    await api.start();
    await provide({
      port: Number(new URL(api.url).port),
      getSignInCode: async email => api.getSignInCode(email),
    });
    api.stop();
  },
  client: async ({server}, provide) => provide(await createUserClient(server)),
});

/** Declares the same tests for `dev/fake-api` and for the Go server. */
export function describeContract(declareTests: () => void): void {
  for (const implementation of IMPLEMENTATIONS) {
    test.describe(implementation, () => {
      test.use({implementation});
      declareTests();
    });
  }
}
