import {randomInt} from 'node:crypto';
import type {
  SignInCodeReceipt,
  SignInCodeRequest,
  SignInVerification,
} from 'data/api/generated';
import type {Router} from 'express';
import {authenticateRequest, getBearerToken, HttpError} from '../http';
import {normalizeEmail, type FakeState} from '../state';

export function addAuthRoutes(router: Router, state: FakeState): void {
  router.post('/auth/code', (request, response) => {
    const body: SignInCodeRequest = request.body;
    const email = normalizeEmail(body.email);
    if (!/^\S+@\S+\.\S+$/.test(email)) {
      throw new HttpError(400, 'invalid_email', {field: 'email'});
    }
    state.codesByEmail.set(email, String(randomInt(100_000, 1_000_000)));
    response
      .status(202)
      .json({resendAfterSeconds: 60} satisfies SignInCodeReceipt);
  });

  router.post('/auth/verify', (request, response) => {
    const body: SignInVerification = request.body;
    const email = normalizeEmail(body.email);
    if (state.codesByEmail.get(email) !== body.code.replaceAll(' ', '')) {
      throw new HttpError(400, 'invalid_code');
    }
    state.codesByEmail.delete(email);
    response.json(state.createSession(state.getAccount(email)));
  });

  router.post('/auth/refresh', (request, response) => {
    response.json(state.createSession(authenticateRequest(state, request)));
  });

  router.delete('/auth/session', (request, response) => {
    authenticateRequest(state, request);
    state.accountsByToken.delete(getBearerToken(request));
    response.status(204).end();
  });
}
