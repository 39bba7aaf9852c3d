import type { Migrations } from '../platform/database/migrate.ts';
import { platform } from './0001-platform.ts';
import { accounts } from './0002-accounts.ts';
import { media } from './0003-media.ts';
import { notifications } from './0004-notifications.ts';
import { catalog } from './0005-catalog.ts';
import { payments } from './0006-payments.ts';
import { sellers } from './0007-sellers.ts';
import { storage } from './0008-storage.ts';
import { trades } from './0009-trades.ts';
import { market } from './0010-market.ts';
import { shop } from './0011-shop.ts';
import { wishes } from './0012-wishes.ts';
import { releases } from './0013-releases.ts';
import { style } from './0014-style.ts';
import { shelves } from './0015-shelves.ts';
import { moneyAndTrails } from './0016-money-and-trails.ts';
import { keyedReads } from './0017-keyed-reads.ts';

/** A released migration is never edited: a change is a new entry at the end. */
export const migrations: Migrations = {
  '0001-platform': platform,
  '0002-accounts': accounts,
  '0003-media': media,
  '0004-notifications': notifications,
  '0005-catalog': catalog,
  '0006-payments': payments,
  '0007-sellers': sellers,
  '0008-storage': storage,
  '0009-trades': trades,
  '0010-market': market,
  '0011-shop': shop,
  '0012-wishes': wishes,
  '0013-releases': releases,
  '0014-style': style,
  '0015-shelves': shelves,
  '0016-money-and-trails': moneyAndTrails,
  '0017-keyed-reads': keyedReads,
};
