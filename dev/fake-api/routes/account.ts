import type {ProfileInput, Settings} from 'data/api/generated';
import type {Router} from 'express';
import {authenticateRequest} from '../http';
import {clampTimestamp, isNewer} from '../records';
import {updateUser, type FakeState} from '../state';

export function addAccountRoutes(router: Router, state: FakeState): void {
  router.get('/me', (request, response) => {
    response.json(authenticateRequest(state, request).user);
  });

  router.put('/me', (request, response) => {
    const account = authenticateRequest(state, request);
    const profile: ProfileInput = request.body;
    // Null clears a field, and the response then omits it.
    const changes = Object.fromEntries(
      Object.entries(profile).map(([field, value]) => [
        field,
        value ?? undefined,
      ]),
    );
    response.json(updateUser(account, changes));
  });

  router.put('/me/settings', (request, response) => {
    const account = authenticateRequest(state, request);
    const body: Settings = request.body;
    const settings = {...body, updatedAt: clampTimestamp(body.updatedAt)};
    if (!account.user.settings || isNewer(settings, account.user.settings)) {
      updateUser(account, {settings});
    }
    response.json(account.user.settings);
  });

  router.delete('/me', (request, response) => {
    const account = authenticateRequest(state, request);
    state.accountsByEmail.delete(account.user.email);
    for (const [token, owner] of state.accountsByToken) {
      if (owner === account) {
        state.accountsByToken.delete(token);
      }
    }
    response.status(204).end();
  });
}
