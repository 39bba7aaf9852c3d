import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { MINUTE } from '@hanjeong/rules';
import { perServer, type Context } from '../platform/context.ts';
import { OperatorError } from '../platform/operator-error.ts';
import type { CardGateway } from './gateway.ts';
import { SandboxGateway } from './sandbox-gateway.ts';

const METHODS = ['saveCard', 'authorize', 'capture', 'void', 'refund', 'lookUp'] as const;
const LONGEST_CALL = MINUTE;

/** Loads a module whose default export makes a CardGateway. */
export async function loadAdapter(path: string): Promise<CardGateway> {
  let adapter: Partial<CardGateway> | undefined;
  try {
    const module = (await import(pathToFileURL(resolve(path)).href)) as { default: () => unknown };
    adapter = (await module.default()) as typeof adapter;
  } catch (error) {
    throw new OperatorError(`Setting CARD_ADAPTER: cannot load ${path} (${(error as Error).message}).`);
  }
  const missing = METHODS.filter((method) => typeof adapter?.[method] !== 'function');
  if (missing.length > 0)
    throw new OperatorError(`Setting CARD_ADAPTER: ${path} lacks ${missing.join(', ')}.`);
  return adapter as CardGateway;
}

const adapterOf = perServer(({ settings }) =>
  settings.CARD_ADAPTER ? loadAdapter(settings.CARD_ADAPTER) : undefined,
);

export async function checkAdapter(ctx: Context): Promise<void> {
  await adapterOf(ctx);
}

/** Makes one gateway call, and gives up on it well before its attempt would be abandoned. */
export async function callGateway<T>(ctx: Context, call: (gateway: CardGateway) => Promise<T>): Promise<T> {
  const adapter = await adapterOf(ctx);
  if (!adapter && ctx.mode === 'live')
    throw new OperatorError('Setting CARD_ADAPTER: live mode never uses the card sandbox.');
  let timer: NodeJS.Timeout | undefined;
  const tooLate = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error('The card gateway did not answer')), LONGEST_CALL);
  });
  return Promise.race([call(adapter ?? new SandboxGateway(ctx)), tooLate]).finally(() => clearTimeout(timer));
}

/** An adapter's error may carry its request, card number and keys included, so only the message is logged. */
export function logGatewayFailure(ctx: Context, error: unknown, paymentId?: string): void {
  const problem = String((error as Error | undefined)?.message).replace(/\d[\d -]{11,}\d/g, '…');
  ctx.log.warn({ paymentId, problem }, 'card gateway call failed');
}
