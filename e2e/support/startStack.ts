import {
  getCatcherCommand,
  getPreviewCommand,
  getServerCommand,
  runCommands,
} from '../../dev/stack/commands';
import {dropDatabase, ensureDatabase} from '../../dev/stack/database';
import {preparePrerequisites} from '../../dev/stack/prerequisites';
import {e2eConfig} from './config';

async function main(): Promise<void> {
  await preparePrerequisites(e2eConfig);
  await dropDatabase(e2eConfig.databaseUrl);
  await ensureDatabase(e2eConfig.databaseUrl);
  await runCommands([
    getPreviewCommand(e2eConfig),
    getServerCommand(e2eConfig),
    getCatcherCommand(e2eConfig),
  ]);
}

void main();
