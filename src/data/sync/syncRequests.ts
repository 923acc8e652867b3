import type {
  BreakBatch,
  BreakBatchResult,
  Changes,
  GetChangesApiArg,
  MatchBatch,
  MatchBatchResult,
} from 'data/api';
import {sendRequest, type ApiRequest} from 'data/api/sendRequest';
import type {AppThunk} from 'data/redux/store';

// These calls bypass RTK Query, whose cache would keep every page in memory.

/** Allows for a full batch on a weak mobile connection. */
const BATCH_TIMEOUT_MS = 60_000;

type RequestThunk<Body> = AppThunk<Promise<Body>>;

function sendSyncRequest<Body>(request: ApiRequest): RequestThunk<Body> {
  return (dispatch, _getState, {syncScheduler: {signal}}) =>
    dispatch(
      sendRequest<Body>({...request, signal, timeoutMs: BATCH_TIMEOUT_MS}),
    );
}

export function putMatches(body: MatchBatch): RequestThunk<MatchBatchResult> {
  return sendSyncRequest({url: '/sync/matches', method: 'PUT', body});
}

export function putBreaks(body: BreakBatch): RequestThunk<BreakBatchResult> {
  return sendSyncRequest({url: '/sync/breaks', method: 'PUT', body});
}

export function getChanges(params: GetChangesApiArg): RequestThunk<Changes> {
  return sendSyncRequest({url: '/sync/changes', params});
}
