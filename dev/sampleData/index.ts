import type {ProfileInput} from 'data/api/generated';
import {registerAccount, waitForServer} from '../stack/apiClient';
import {developmentConfig as config} from '../stack/config';
import {runQuery} from '../stack/database';
import {createSampleActivity} from './community';
import {SAMPLE_PLAYERS, type SamplePlayer} from './players';
import {uploadSampleRecords, type SampleAccount} from './records';
import {getSampleVenue, importSampleVenues} from './venues';

const SAMPLE_EMAILS = SAMPLE_PLAYERS.map(player => player.email);

async function hasSampleAccount(): Promise<boolean> {
  const {rows} = await runQuery(
    config.databaseUrl,
    'SELECT 1 FROM users WHERE email = ANY($1)',
    [SAMPLE_EMAILS],
  );
  return rows.length > 0;
}

async function createSampleAccount(
  player: SamplePlayer,
): Promise<SampleAccount> {
  const profile: ProfileInput = {
    displayName: player.displayName,
    country: 'UK',
    skill: player.skill,
    openToPlay: true,
  };
  const account = await registerAccount(config, player.email, profile);
  const homeVenue = await getSampleVenue(account, player.homeVenueName);
  await account.api.put('/me', {...profile, homeVenueId: homeVenue.id});
  await account.api.put('/me/community-rules');
  return {...account, homeVenue, potRate: player.potRate};
}

async function main(): Promise<void> {
  await waitForServer(config);
  importSampleVenues(config);
  if (!(await hasSampleAccount())) {
    const accounts = await Promise.all(SAMPLE_PLAYERS.map(createSampleAccount));
    await uploadSampleRecords(accounts);
    await createSampleActivity(accounts);
  }
  console.log(`Sample accounts: ${SAMPLE_EMAILS.join(', ')}`);
}

void main();
