import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';

function findRoot(directory: string): string {
  const isRoot = existsSync(join(directory, 'bin', 'hanjeong.js')) || dirname(directory) === directory;
  return isRoot ? directory : findRoot(dirname(directory));
}

/** The checkout or the installed package. This file runs from the source tree and from the bundle. */
export const PACKAGE_ROOT = findRoot(import.meta.dirname);
