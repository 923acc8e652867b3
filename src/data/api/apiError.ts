import type {Error as ErrorBody, ErrorCode} from './generated';

/** The server's error body with its HTTP status, or a failure to reach it. */
export interface ApiError extends Omit<ErrorBody, 'code'> {
  /** Null, with code `network_error`, when no response arrived. */
  status: number | null;
  code: ErrorCode | 'network_error';
}

function isApiError(error: unknown): error is ApiError {
  return (
    typeof error === 'object' &&
    error !== null &&
    'status' in error &&
    'code' in error
  );
}

/** Narrows a hook's `error`, or the reason of a rejected `unwrap()`. */
export function toApiError(error: unknown): ApiError {
  return isApiError(error)
    ? error
    : {status: null, code: 'internal_error', message: String(error)};
}

/** Whether the server refused the request's body, so that a retry cannot succeed. */
export function isBodyRejected(error: ApiError): boolean {
  return error.status === 413 || error.code === 'invalid_request';
}
