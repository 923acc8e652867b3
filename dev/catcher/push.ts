import {json, Router} from 'express';
import type {InboxEvent} from 'data/api/generated';

interface PushDelivery {
  token: string;
  event: InboxEvent;
}

/** Stands in for a push gateway. `GET /pushes?token=` returns and clears the events. */
export function createPushRouter(): Router {
  const eventsByToken = new Map<string, InboxEvent[]>();

  return Router()
    .post('/pushes', json(), (request, response) => {
      const {token, event}: PushDelivery = request.body;
      eventsByToken.set(token, [...(eventsByToken.get(token) ?? []), event]);
      console.log(`Push: ${event.type} ${event.id}`);
      response.sendStatus(204);
    })
    .get('/pushes', (request, response) => {
      const token = String(request.query.token);
      response.set('Access-Control-Allow-Origin', '*');
      response.json(eventsByToken.get(token) ?? []);
      eventsByToken.delete(token);
    });
}
