import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../operator-error.ts';

/**
 * Two processes on one embedded store lose commits silently. The kernel holds this lock,
 * so it cannot go stale during a long query and is gone the moment its process dies.
 */
export function lockDirectory(directory: string): () => void {
  mkdirSync(directory, { recursive: true, mode: 0o700 });
  const descriptor = openSync(join(directory, 'lock'), 'a');
  if (!tryLock(descriptor)) {
    closeSync(descriptor);
    throw new OperatorError(
      `${directory} is in use by another hanjeong process. Stop it first, or use the console.`,
    );
  }
  return () => closeSync(descriptor);
}
