import type { Language } from '../language.ts';
import { accountRefusals } from './accounts.ts';
import { catalogRefusals } from './catalog.ts';
import { generalRefusals } from './general.ts';
import type { RefusalKind } from './kind.ts';
import { marketRefusals } from './market.ts';
import { mediaRefusals } from './media.ts';
import { paymentRefusals } from './payments.ts';
import { releaseRefusals } from './releases.ts';
import { shopRefusals } from './shop.ts';
import { storageRefusals } from './storage.ts';
import { styleRefusals } from './style.ts';
import { tradeRefusals } from './trades.ts';

const declared = {
  ...generalRefusals,
  ...accountRefusals,
  ...mediaRefusals,
  ...catalogRefusals,
  ...shopRefusals,
  ...paymentRefusals,
  ...tradeRefusals,
  ...marketRefusals,
  ...storageRefusals,
  ...releaseRefusals,
  ...styleRefusals,
};

export type RefusalCode = keyof typeof declared;
export type RefusalData<Code extends RefusalCode> = Parameters<(typeof declared)[Code]['word']>[1];

const REFUSALS: { [Code in RefusalCode]: RefusalKind<RefusalData<Code>> } = declared;

export const isRefusalCode = (code: string): code is RefusalCode => code in REFUSALS;

export const refusalStatus = (code: RefusalCode): number => REFUSALS[code].status;

export const wordRefusal = <Code extends RefusalCode>(
  language: Language,
  code: Code,
  data: RefusalData<Code>,
): string => REFUSALS[code].word(language, data);

/** Whether an answer ends a keyed request. Otherwise it is retried under the same key. */
export const isFinalAnswer = (status: number, code: string): boolean =>
  status < 500 && status !== 401 && status !== 429 && code !== 'in_progress' && code !== 'book_busy';
