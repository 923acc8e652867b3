import type {Route} from '@playwright/test';

/** A `page.route` handler for an error state. */
export function failRequest(route: Route) {
  return route.fulfill({
    status: 500,
    json: {code: 'internal_error', message: ''},
  });
}

/** A `page.route` handler for a loading state. It never answers. */
export function suspendRequest() {}
