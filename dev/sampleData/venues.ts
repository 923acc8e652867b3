import {execFileSync} from 'node:child_process';
import path from 'node:path';
import type {Venue, VenuePage} from 'data/api/generated';
import type {Account} from '../stack/apiClient';
import {
  getServerBinaryPath,
  getServerEnvironment,
  type StackConfig,
} from '../stack/config';
import {S1_CENTER} from '../testing/venueFixtures';

export function importSampleVenues(config: StackConfig): void {
  execFileSync(
    getServerBinaryPath(config),
    ['import-venues', path.join(__dirname, 'venues.csv')],
    {env: {...process.env, ...getServerEnvironment(config)}},
  );
}

/** Finds one of the sample venues around Sheffield by its name. */
export async function getSampleVenue(
  account: Account,
  name: string,
): Promise<Venue> {
  const {data} = await account.api.get<VenuePage>('/venues', {
    params: {...S1_CENTER, radius: 25, limit: 100},
  });
  const venue = data.venues.find(candidate => candidate.name === name);
  if (!venue) {
    throw new Error(`No venue named "${name}" is within 25 km of Sheffield`);
  }
  return venue;
}
