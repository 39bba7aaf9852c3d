import { Email, Nickname } from '@hanjeong/contract';
import { inTransaction, type Context } from '../platform/context.ts';
import type { CommandLine } from '../platform/module.ts';
import { OperatorError } from '../platform/operator-error.ts';
import { randomToken } from '../platform/secrets.ts';
import { createUser } from './create-user.ts';
import { findUserId } from './read-user.ts';
import { setPassword } from './set-password.ts';
import { setRoles } from './set-roles.ts';

/** An existing account gets a new password too: anyone could have signed up with that email first. */
export function createAdmin(ctx: Context, email: string, nickname: string): Promise<string> {
  const password = randomToken().replace(/[-_]/g, '').slice(0, 20);
  return inTransaction(ctx, async (ctx) => {
    const userId = (await findUserId(ctx, 'email', email)) ?? (await createUser(ctx, { email, nickname }));
    await setRoles(ctx, userId, ['admin']);
    await setPassword(ctx, userId, password);
    return password;
  });
}

export function addCreateAdminCommand({ program, withStore }: CommandLine): void {
  program
    .command('create-admin')
    .description('make an admin and print a new password; an existing account is promoted and signed out')
    .argument('<email>')
    .option('--nickname <nickname>', 'for a new account', 'admin')
    .action((typedEmail: string, options: { nickname: string }) => {
      const email = Email.safeParse(typedEmail).data;
      const nickname = Nickname.safeParse(options.nickname).data;
      if (!email) throw new OperatorError(`${typedEmail} is not an email address.`);
      if (!nickname) throw new OperatorError('--nickname must be 2 to 20 visible characters.');
      return withStore(async (ctx) => {
        console.log(`${email} is an admin, with the password ${await createAdmin(ctx, email, nickname)}`);
      });
    });
}
