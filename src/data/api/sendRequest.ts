import type {ThunkAction, UnknownAction} from '@reduxjs/toolkit';
import axios, {isAxiosError} from 'axios';
import type {Settings} from 'data/redux/settings/slice';
import {sessionExpired} from 'data/session/actions';
import type {SessionState} from 'data/session/types';
import type {Services} from 'services/types';
import type {ApiError} from './apiError';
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

function createHeaders({session, settings}: RequestState, {locale}: Services) {
  const {language} = settings.values;
  return {
    // The server writes the sign-in mail in this language.
    'Accept-Language':
      language === 'system' ? locale.getLanguageCodes().join(',') : language,
    Authorization: session.token ? `Bearer ${session.token}` : undefined,
  };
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

/**
 * Sends `request` with the store's own token. Rejects with an `ApiError`, and
 * expires the session if the server refuses the token.
 */
export function sendRequest<Body>(request: ApiRequest): RequestThunk<Body> {
  return async (dispatch, getState, {services}) => {
    try {
      const response = await axios.request<Body>({
        baseURL: services.config.apiUrl,
        url: request.url,
        method: request.method,
        data: request.body,
        params: request.params,
        headers: createHeaders(getState(), services),
        timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
        signal: request.signal,
      });
      return response.data;
    } catch (error) {
      const apiError = convertAxiosError(error);
      if (apiError.status === 401) {
        dispatch(sessionExpired());
      }
      throw apiError;
    }
  };
}
