// Everything is derived from the development settings, so that a test run never touches the development server.
const PORT_OFFSET = 50;
const INBOX_PORT_OFFSET = 26;
const HOST = '127.0.0.1';

const apiPort = Number(process.env.API_PORT ?? 8000) + PORT_OFFSET;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost/kkachi_dev');
databaseUrl.pathname += '_e2e';

export const APP_PORT = apiPort + 1;
export const APP_URL = `http://localhost:${APP_PORT}`;
export const API_URL = `http://${HOST}:${apiPort}`;
export const INBOX_URL = `http://${HOST}:${apiPort + INBOX_PORT_OFFSET}`;

export const SERVER_ENVIRONMENT = {
  API_HOST: HOST,
  API_PORT: String(apiPort),
  DATABASE_URL: databaseUrl.href,
  REDIS_KEY_PREFIX: `e2e:${process.env.REDIS_KEY_PREFIX ?? 'kkachi-dev:'}`,
};
