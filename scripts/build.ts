import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

function run(command: string, cwd: string) {
  execSync(command, {
    cwd,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

const bundleServer = (entry: string, name: string) =>
  build({
    entryPoints: [`apps/server/src/${entry}`],
    outdir: `dist/${name}`,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // Only the test server uses axios.
    external: [...Object.keys(manifest.dependencies), 'axios'],
  });

const PRODUCT = ['server', 'console', 'app'];

const TARGETS: Record<string, { source: string; make: () => unknown }> = {
  server: { source: 'apps/server', make: () => bundleServer('main.ts', 'server') },
  'test-server': { source: 'apps/server', make: () => bundleServer('testing/serve.ts', 'test-server') },
  console: { source: 'apps/console', make: () => run('npx vite build', 'apps/console') },
  app: {
    source: 'apps/mobile',
    make: () => run('npx expo export --platform web --output-dir ../../dist/app', 'apps/mobile'),
  },
};

function sourceFiles(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter(({ name }) => !/^(node_modules|dist|released)$|^\.|\.test\.|\.tsbuildinfo$/.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? sourceFiles(join(directory, entry.name)) : [join(directory, entry.name)],
    );
}

function fingerprintOf(source: string): string {
  const fingerprint = createHash('sha256');
  for (const file of [
    'package.json',
    'scripts/build.ts',
    ...sourceFiles(source),
    ...sourceFiles('packages'),
  ]) {
    fingerprint.update(file).update(readFileSync(file));
  }
  return fingerprint.digest('hex');
}

const chosen = process.argv.length > 2 ? process.argv.slice(2) : PRODUCT;
mkdirSync('dist', { recursive: true });
for (const [name, { source, make }] of Object.entries(TARGETS)) {
  if (!chosen.includes(name)) continue;
  const stamp = `dist/${name}/.source`;
  const fingerprint = fingerprintOf(source);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) continue;
  console.error(`Building the ${name}`);
  rmSync(`dist/${name}`, { recursive: true, force: true });
  await make();
  writeFileSync(stamp, fingerprint);
}
