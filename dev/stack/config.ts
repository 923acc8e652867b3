import path from 'node:path';

export interface StackConfig {
  /** Names the directory under build/ that holds this stack's server binary. */
  name: string;
  databaseUrl: string;
  redisUrl: string;
  apiPort: number;
  previewPort: number;
  catcherPort: number;
  smtpPort: number;
}

export const HOST = '127.0.0.1';

export const developmentConfig: StackConfig = {
  name: 'dev',
  databaseUrl:
    process.env.DATABASE_URL ??
    `postgres://postgres:postgres@${HOST}:5432/framecall_dev?sslmode=disable`,
  redisUrl: process.env.REDIS_URL ?? `redis://${HOST}:6379`,
  apiPort: 8080,
  previewPort: 8082,
  catcherPort: 8025,
  smtpPort: 1025,
};

export function getLocalUrl(port: number): string {
  return `http://${HOST}:${port}`;
}

/** Returns a PostgreSQL or Redis URL that selects another database on the same server. */
export function replaceDatabaseName(url: string, databaseName: string): string {
  const result = new URL(url);
  result.pathname = databaseName;
  return result.href;
}

export function getServerBinaryPath(config: StackConfig): string {
  return path.resolve('build', config.name, 'framecall');
}

export function getServerEnvironment(
  config: StackConfig,
): Record<string, string> {
  return {
    HTTP_ADDR: `${HOST}:${config.apiPort}`,
    DATABASE_URL: config.databaseUrl,
    REDIS_URL: config.redisUrl,
    JWT_SECRET: 'development-secret-that-protects-nothing',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    SMTP_HOST: HOST,
    SMTP_PORT: String(config.smtpPort),
    SMTP_TLS: 'none',
    MAIL_FROM: 'Framecall <sign-in@framecall.example>',
    PUSH_DELIVERY_URL: `${getLocalUrl(config.catcherPort)}/pushes`,
    ALLOWED_ORIGINS: `${getLocalUrl(config.previewPort)},http://localhost:${config.previewPort}`,
  };
}
