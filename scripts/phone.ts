import { spawn } from 'node:child_process';
import { HANJEONG, spawnServer } from '@hanjeong/testing';

// The app looks for the API on port 4000 of the machine that serves its bundle.
console.log(
  'Starting the demo, open to your local network. The first start seeds it, which takes about a minute.',
);
const demo = await spawnServer([HANJEONG, 'demo', '--host', '0.0.0.0'], { PORT: '4000' }, /staff@.*\n/);
console.log(demo.output());
spawn('npx expo start --lan', { cwd: 'apps/mobile', stdio: 'inherit', shell: true }).on(
  'exit',
  () => void demo.stop(),
);
