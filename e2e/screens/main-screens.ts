import accounts from './accounts.shots.ts';
import browse from './browse.shots.ts';
import releases from './releases.shots.ts';
import type { Shot } from './shot.ts';
import { inTurn } from './steps.ts';
import storage from './storage.shots.ts';
import style from './style.shots.ts';
import trades from './trades.shots.ts';
import trading from './trading.shots.ts';

const SHOTS: Shot[] = [accounts, browse, releases, storage, style, trades, trading].flat();

/** The named shots again, each in the `state` that `change` brings about. Its steps come before the shot's own. */
export const again = (state: string, names: string[], change: Partial<Shot>): Shot[] =>
  names.map((name) => {
    const shot = SHOTS.find((one) => one.name === name);
    if (!shot) throw new Error(`There is no shot named ${name}`);
    return { ...shot, ...change, name: `${name}-${state}`, prepare: inTurn(change.prepare, shot.prepare) };
  });
