import type {ThunkAction, UnknownAction} from '@reduxjs/toolkit';
import axios, {isAxiosError} from 'axios';
import type {Settings} from 'data/redux/settings/slice';
import {sessionExpired} from 'data/session/actions';
import type {SessionState} from 'data/session/types';
import type {Services} from 'services/types';
import {toApiError, type ApiError} from './apiError';
import type {Error as ErrorBody} from './generated';

/** Android's HTTP client has no timeout of its own. */
const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
  timeoutMs?: number;
  signal?: AbortSignal;
}

// `RootState` is inferred from the API's reducer, so naming it here is circular.
interface RequestState {
  session: SessionState;
  settings: {values: Settings};
}

type RequestThunk<Body> = ThunkAction<
  Promise<Body>,
  RequestState,
  {services: Services},
  UnknownAction
>;

interface RequestContext {
  apiUrl: string;
  token: string | null;
  /** The server writes the sign-in mail in the first one that it supports. */
  languageCodes?: string[];
}

function convertAxiosError(error: unknown): ApiError {
  const message = String(error);
  if (!isAxiosError<Partial<ErrorBody> | null>(error) || !error.response) {
    return {status: null, code: 'network_error', message};
  }
  const {status, data} = error.response;
  // A proxy in front of the server answers without the API's error body.
  const body = data?.code ? data : {};
  return {code: 'unavailable', message, ...body, status};
}

/** Resolves to the response body, or rejects with an `ApiError`. */
export async function sendHttpRequest<Body>(
  request: ApiRequest,
  {apiUrl, token, languageCodes}: RequestContext,
): Promise<Body> {
  try {
    const response = await axios.request<Body>({
      baseURL: apiUrl,
      url: request.url,
      method: request.method,
      data: request.body,
      params: request.params,
      headers: {
        'Accept-Language': languageCodes?.join(','),
        Authorization: token ? `Bearer ${token}` : undefined,
      },
      timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      signal: request.signal,
    });
    return response.data;
  } catch (error) {
    throw convertAxiosError(error);
  }
}

/**
 * Sends `request` with the store's own token. Rejects with an `ApiError`, and
 * expires the session if the server refuses the token.
 */
export function sendRequest<Body>(request: ApiRequest): RequestThunk<Body> {
  return async (dispatch, getState, {services: {config, locale}}) => {
    const {session, settings} = getState();
    const {language} = settings.values;
    try {
      return await sendHttpRequest<Body>(request, {
        apiUrl: config.apiUrl,
        token: session.token,
        languageCodes:
          language === 'system' ? locale.getLanguageCodes() : [language],
      });
    } catch (error) {
      if (toApiError(error).status === 401) {
        dispatch(sessionExpired());
      }
      throw error;
    }
  };
}
