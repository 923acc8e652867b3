import {
  developmentConfig,
  replaceDatabaseName,
  type StackConfig,
} from '../../dev/stack/config';

/** Separate ports and databases let the tests run beside `npm run dev`. */
export const e2eConfig: StackConfig = {
  name: 'e2e',
  databaseUrl: replaceDatabaseName(
    developmentConfig.databaseUrl,
    'framecall_e2e',
  ),
  redisUrl: replaceDatabaseName(developmentConfig.redisUrl, '1'),
  apiPort: 18080,
  previewPort: 18082,
  catcherPort: 18025,
  smtpPort: 11025,
};
