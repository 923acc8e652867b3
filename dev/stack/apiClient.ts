import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import axios, {type AxiosInstance} from 'axios';
import type {ProfileInput, Session} from 'data/api/generated';
import {encodeMatch} from 'data/sync/apiRecords';
import type {SavedMatch} from 'domain/record/types';
import {getLocalUrl, type StackConfig} from './config';

const POLL_INTERVAL_MS = 100;
const CODE_TIMEOUT_MS = 30_000;
/** Long enough for the first build of the server. */
const STARTUP_TIMEOUT_MS = 600_000;

export interface Account {
  id: string;
  email: string;
  displayName: string;
  token: string;
  /** Calls the API as this account. */
  api: AxiosInstance;
}

export function createLocalClient(port: number, token?: string): AxiosInstance {
  return axios.create({
    baseURL: getLocalUrl(port),
    proxy: false,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
  });
}

async function pollUntilDefined<Value>(
  description: string,
  timeoutMs: number,
  getValue: () => Promise<Value | undefined>,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value !== undefined) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}

export async function waitForServer(config: StackConfig): Promise<void> {
  const api = createLocalClient(config.apiPort);
  await pollUntilDefined('GET /healthz', STARTUP_TIMEOUT_MS, () =>
    api.get('/healthz').catch(() => undefined),
  );
}

export function waitForSignInCode(
  config: StackConfig,
  email: string,
): Promise<string> {
  const catcher = createLocalClient(config.catcherPort);
  return pollUntilDefined(`a code for ${email}`, CODE_TIMEOUT_MS, async () => {
    const {data} = await catcher.get<{code?: string}>('/codes', {
      params: {email},
    });
    return data.code;
  });
}

/** Signs in with an emailed code, as the app does, and saves the profile. */
export async function registerAccount(
  config: StackConfig,
  email: string,
  profile: ProfileInput,
): Promise<Account> {
  const publicApi = createLocalClient(config.apiPort);
  await publicApi.post('/auth/code', {email});
  const code = await waitForSignInCode(config, email);
  const {data: session} = await publicApi.post<Session>('/auth/verify', {
    email,
    code,
  });

  const api = createLocalClient(config.apiPort, session.token);
  await api.put('/me', profile);
  return {
    id: session.user.id,
    email,
    displayName: profile.displayName,
    token: session.token,
    api,
  };
}

export async function uploadMatches(
  account: Account,
  savedMatches: SavedMatch[],
): Promise<void> {
  await account.api.put('/sync/matches', {
    matches: savedMatches.map(encodeMatch),
  });
  await account.api.put('/sync/breaks', {
    breaks: savedMatches
      .flatMap(savedMatch => savedMatch.breaks)
      .map(savedBreak => ({...savedBreak, deleted: false})),
  });
}

export async function sendMessage(
  sender: Account,
  recipient: Account,
  body: string,
): Promise<void> {
  await sender.api.post('/messages', {
    id: randomUUID(),
    toId: recipient.id,
    body,
  });
}
