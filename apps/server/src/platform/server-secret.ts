import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { randomToken } from './secrets.ts';
import type { Settings } from './settings.ts';

export const secretPath = (directory: string): string => join(directory, 'secret.key');

export const readSecret = (directory: string): string => readFileSync(secretPath(directory), 'utf8').trim();

export function writeSecret(directory: string, secret: string): void {
  const draft = `${secretPath(directory)}.tmp`;
  writeFileSync(draft, secret, { mode: 0o600, flush: true });
  renameSync(draft, secretPath(directory));
}

/** There is no default secret: the embedded store makes its own, and PostgreSQL's comes from the settings. */
export function serverSecret(settings: Settings, dataDir: string): string | undefined {
  if (settings.SECRET_KEY || settings.DATABASE_URL) return settings.SECRET_KEY;
  if (!existsSync(secretPath(dataDir))) writeSecret(dataDir, randomToken());
  return readSecret(dataDir);
}
