import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {connect} from 'node:net';
import {promisify} from 'node:util';
import type {StackConfig} from './config';
import {ensureDatabase} from './database';

const DEFAULT_REDIS_PORT = 6379;
const CONNECTION_TIMEOUT_MS = 3000;

async function checkRedis(redisUrl: string): Promise<void> {
  const {hostname, port} = new URL(redisUrl);
  const socket = connect(Number(port || DEFAULT_REDIS_PORT), hostname);
  try {
    await once(socket, 'connect', {
      signal: AbortSignal.timeout(CONNECTION_TIMEOUT_MS),
    });
  } finally {
    socket.destroy();
  }
}

/** Creates the database if needed. The error has one line per missing prerequisite. */
export async function preparePrerequisites(config: StackConfig): Promise<void> {
  const problems: string[] = [];
  const recordProblem = (description: string) => (error: Error) =>
    problems.push(`${description} (${error.message})`);

  await Promise.all([
    promisify(execFile)('go', ['version']).catch(
      recordProblem('Go is not installed, or is not on PATH.'),
    ),
    ensureDatabase(config.databaseUrl).catch(
      recordProblem('PostgreSQL is unreachable. Start it or set DATABASE_URL.'),
    ),
    checkRedis(config.redisUrl).catch(
      recordProblem('Redis is unreachable. Start it or set REDIS_URL.'),
    ),
  ]);

  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
}
