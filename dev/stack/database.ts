import {Client, DatabaseError, escapeIdentifier, type QueryResult} from 'pg';
import {replaceDatabaseName} from './config';

const CONNECTION_TIMEOUT_MS = 3000;
const UNKNOWN_DATABASE_CODE = '3D000';

export async function runQuery(
  databaseUrl: string,
  sql: string,
  values: unknown[] = [],
): Promise<QueryResult> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return escapeIdentifier(new URL(databaseUrl).pathname.slice(1));
}

async function databaseExists(databaseUrl: string): Promise<boolean> {
  try {
    await runQuery(databaseUrl, 'SELECT 1');
    return true;
  } catch (error) {
    if (
      error instanceof DatabaseError &&
      error.code === UNKNOWN_DATABASE_CODE
    ) {
      return false;
    }
    throw error;
  }
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  if (!(await databaseExists(databaseUrl))) {
    await runQuery(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runQuery(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE IF EXISTS ${getQuotedDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}
