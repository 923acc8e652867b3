import type {ConcurrentlyCommandInput} from 'concurrently';
import {
  getCatcherCommand,
  getPreviewCommand,
  getServerCommand,
  runCommands,
} from './commands';
import {developmentConfig as config, getLocalUrl} from './config';
import {preparePrerequisites} from './prerequisites';

async function getBackendCommands(): Promise<ConcurrentlyCommandInput[]> {
  try {
    await preparePrerequisites(config);
  } catch (error) {
    console.warn((error as Error).message);
    console.warn('Starting without the server. The app scores offline.');
    return [];
  }
  return [
    getServerCommand(config),
    getCatcherCommand(config),
    {name: 'samples', command: 'tsx dev/sampleData/index.ts'},
  ];
}

async function main(): Promise<void> {
  const backendCommands = await getBackendCommands();
  console.log(`Open Framecall at ${getLocalUrl(config.previewPort)}/`);
  await runCommands([getPreviewCommand(config), ...backendCommands]);
}

void main();
