import { execSync } from 'node:child_process';

export const APP_PORT = process.env.APP_PORT ?? '8091';
export const SERVER_PORT = process.env.SERVER_PORT ?? '8090';
export const APP_URL = `http://localhost:${APP_PORT}`;
export const API_URL = `http://127.0.0.1:${SERVER_PORT}`;
export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/cumbre_e2e?sslmode=disable';

/** Prefers Chromium's headless shell, which starts no browser interface and so needs less CPU. */
export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium-headless-shell || command -v chromium', { encoding: 'utf8' }).trim()
  );
}
