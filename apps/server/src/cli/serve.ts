import type { Command } from 'commander';
import { OperatorError } from '../platform/operator-error.ts';
import { readSettings, type Settings } from '../platform/settings.ts';
import { LIVE_SITE_SETTINGS, siteOf } from '../platform/site.ts';
import { startServer, type RunningServer } from '../start-server.ts';

/** Checked before the store opens, so that a failed start does not mark it as live. */
function checkLiveSettings(settings: Settings) {
  const missing: string[] = (['CARD_ADAPTER', ...LIVE_SITE_SETTINGS] as const).filter(
    (name) => !settings[name],
  );
  if (!settings.SMTP_URL && !settings.SMS_URL) missing.push('SMTP_URL or SMS_URL');
  if (missing.length > 0) {
    throw new OperatorError(
      `Live mode needs these settings: ${missing.join(', ')}. To try it with test cards, add --sandbox.`,
    );
  }
}

export function printAddresses({ ctx }: RunningServer): void {
  const { publicUrl } = siteOf(ctx);
  console.log(
    `Hanjeong is running in ${ctx.mode} mode.\n  App      ${publicUrl}/app/\n  Console  ${publicUrl}/console/\n  API      ${publicUrl}/openapi.json`,
  );
}

export const stopRequested = (): Promise<unknown> =>
  new Promise((resolve) => {
    process.once('SIGINT', resolve).once('SIGTERM', resolve);
  });

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('run the server, with no demo content')
    .option('--sandbox', 'use test cards, and write mail and SMS to the log')
    .option('--host <address>', 'the address to listen on', '127.0.0.1')
    .action(async ({ sandbox, host }: { sandbox?: true; host: string }) => {
      const settings = readSettings(process.env);
      if (!sandbox) checkLiveSettings(settings);
      const server = await startServer({ settings, host, mode: sandbox ? 'sandbox' : 'live' });
      printAddresses(server);
      await stopRequested();
      await server.stop();
    });
}
