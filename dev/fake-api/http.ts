import type {Error as ErrorBody, ErrorCode} from 'data/api/generated';
import type {ErrorRequestHandler, Request} from 'express';
import type {Account, FakeState} from './state';

/** Thrown by a route to answer with the API's error body. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly details: Partial<ErrorBody> = {},
  ) {
    super(`Status ${status} with code ${code}.`);
  }
}

export function authenticateRequest(
  state: FakeState,
  request: Request,
): Account {
  const account = state.accountsByToken.get(getBearerToken(request));
  if (!account) {
    throw new HttpError(401, 'unauthorized');
  }
  return account;
}

export function getBearerToken(request: Request): string {
  return request.header('Authorization')?.replace('Bearer ', '') ?? '';
}

function toHttpError(error: {status?: number}): HttpError | undefined {
  if (error instanceof HttpError) {
    return error;
  }
  // The JSON parser's errors carry only a status.
  switch (error.status) {
    case 400:
      return new HttpError(400, 'invalid_request');
    case 413:
      return new HttpError(413, 'body_too_large');
  }
}

export const sendError: ErrorRequestHandler = (
  error,
  _request,
  response,
  next,
) => {
  const httpError = toHttpError(error);
  if (!httpError) {
    return next(error);
  }
  const {status, code, message, details} = httpError;
  response.status(status).json({code, message, ...details} satisfies ErrorBody);
};
