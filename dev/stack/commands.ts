import concurrently, {type ConcurrentlyCommandInput} from 'concurrently';
import {
  getServerBinaryPath,
  getServerEnvironment,
  HOST,
  type StackConfig,
} from './config';

export function getPreviewCommand(
  config: StackConfig,
): ConcurrentlyCommandInput {
  return {
    name: 'app',
    command: `metro serve --config dev/preview/metro.config.js --host ${HOST} --port ${config.previewPort}`,
  };
}

export function getCatcherCommand(
  config: StackConfig,
): ConcurrentlyCommandInput {
  return {
    name: 'mail',
    command: `tsx dev/catcher/index.ts ${config.smtpPort} ${config.catcherPort}`,
  };
}

export function getServerCommand(
  config: StackConfig,
): ConcurrentlyCommandInput {
  const binary = `"${getServerBinaryPath(config)}"`;
  return {
    name: 'server',
    command: `go -C server build -o ${binary} ./cmd/framecall && ${binary} migrate && ${binary} serve`,
    env: getServerEnvironment(config),
  };
}

/** Runs the commands until all of them exit. Ctrl-C stops them all. */
export async function runCommands(
  commands: ConcurrentlyCommandInput[],
): Promise<void> {
  try {
    await concurrently(commands, {prefixColors: ['auto']}).result;
  } catch {
    // concurrently has already printed the exit code of each command.
    process.exitCode = 1;
  }
}
