import {randomUUID} from 'node:crypto';
import type {Venue, VenueInput, VenuePage} from 'data/api/generated';
import {getDistanceKm} from 'domain/geography/distance';
import type {Router} from 'express';
import {authenticateRequest, HttpError} from '../http';
import {getSearchDistanceKm} from '../search';
import type {FakeState} from '../state';

const DUPLICATE_RADIUS_KM = 0.1;

export function addVenueRoutes(router: Router, state: FakeState): void {
  router.get('/venues', (request, response) => {
    authenticateRequest(state, request);
    const venues = state.venues
      .flatMap(venue => {
        const distanceKm = getSearchDistanceKm(request, venue);
        return distanceKm === undefined ? [] : {...venue, distanceKm};
      })
      .sort((first, second) => first.distanceKm - second.distanceKm);
    response.json({venues} satisfies VenuePage);
  });

  router.post('/venues', (request, response) => {
    authenticateRequest(state, request);
    const {allowDuplicate, ...input}: VenueInput = request.body;
    const duplicate = state.venues.find(
      other =>
        other.name.toLowerCase() === input.name.toLowerCase() &&
        getDistanceKm(other, input) <= DUPLICATE_RADIUS_KM,
    );
    if (duplicate && !allowDuplicate) {
      throw new HttpError(409, 'duplicate_venue', {duplicate});
    }
    const venue: Venue = {
      id: randomUUID(),
      address: '',
      ...input,
      confirmedRecently: false,
      canEdit: true,
      createdAt: new Date().toISOString(),
    };
    state.venues.push(venue);
    response.status(201).json(venue);
  });

  router.post('/venues/:id/confirm', (request, response) => {
    const {user} = authenticateRequest(state, request);
    const venue = state.venues.find(({id}) => id === request.params.id);
    if (!venue) {
      throw new HttpError(404, 'not_found');
    }
    const now = new Date();
    const key = `${user.id} ${venue.id} ${now.toDateString()}`;
    if (state.confirmationKeys.has(key)) {
      throw new HttpError(409, 'already_confirmed_today');
    }
    state.confirmationKeys.add(key);
    venue.lastConfirmedAt = now.toISOString();
    venue.confirmedRecently = true;
    response.json(venue);
  });
}
