import { Command } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import { addDemoCommand } from './cli/demo.ts';
import { addServeCommand } from './cli/serve.ts';
import { withStore } from './cli/with-store.ts';
import { modules } from './modules.ts';
import { OperatorError } from './platform/operator-error.ts';
import { Refusal } from './platform/refusal.ts';

const program = new Command('hanjeong').description(manifest.description).version(manifest.version);
addDemoCommand(program);
addServeCommand(program);
const importCommand = program.command('import').description('load a CSV, TSV or XLSX file');
for (const module of modules) module.commands?.({ program, importCommand, withStore });

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError || error instanceof Refusal)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
