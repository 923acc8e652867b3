import type {ActiveMatchList} from 'data/api/generated';
import type {Router} from 'express';
import {authenticateRequest} from '../http';
import type {FakeState} from '../state';

export function addActiveMatchRoutes(router: Router, state: FakeState): void {
  router.get('/sync/active-matches', (request, response) => {
    const account = authenticateRequest(state, request);
    const backups = [...account.backupsByDeviceId]
      .map(([deviceId, match]) => ({deviceId, match}))
      .filter(({match}) => !account.matches.has(match.id));
    response.json({backups} satisfies ActiveMatchList);
  });

  router.put('/sync/active-matches/:id', (request, response) => {
    const account = authenticateRequest(state, request);
    account.backupsByDeviceId.set(request.params.id, request.body);
    response.status(204).end();
  });

  router.delete('/sync/active-matches/:id', (request, response) => {
    const account = authenticateRequest(state, request);
    account.backupsByDeviceId.delete(request.params.id);
    response.status(204).end();
  });
}
