import { auditLedger } from '../ledger/index.ts';
import { auditMarket } from '../market/index.ts';
import { auditPayments } from '../payments/index.ts';
import { auditPayouts } from '../payouts/index.ts';
import type { Context } from '../platform/context.ts';
import type { CommandLine } from '../platform/module.ts';
import { auditStorage } from '../storage/index.ts';
import { auditStyle } from '../style/index.ts';
import { auditTrades } from '../trades/index.ts';

const AUDITS = [auditLedger, auditPayments, auditPayouts, auditTrades, auditMarket, auditStorage, auditStyle];
const PROBLEMS_SHOWN = 100;

/** Reads one snapshot, so it can run while the market trades. */
export function auditBooks(ctx: Context): Promise<string[]> {
  return ctx.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (db) => {
      const found: string[][] = [];
      for (const audit of AUDITS) found.push(await audit({ ...ctx, db }));
      return found.flat();
    });
}

export function addAuditCommand({ program, withStore }: CommandLine): void {
  program
    .command('audit')
    .description('check the books and the order book; exit 0 if they hold')
    .action(() =>
      withStore(async (ctx) => {
        const problems = await auditBooks(ctx);
        for (const problem of problems.slice(0, PROBLEMS_SHOWN)) console.log(problem);
        console.log(problems.length > 0 ? `Problems found: ${problems.length}` : 'The books hold.');
        if (problems.length > 0) process.exitCode = 1;
      }),
    );
}
