import type { Command } from 'commander';
import type { Context } from './context.ts';
import type { Route } from './http/route.ts';
import type { LiveServer } from './live/sockets.ts';

/** Does work that has fallen due. Safe to run twice, late, or on several processes at once. */
export interface Sweep {
  name: string;
  everyMs: number;
  run(ctx: Context): Promise<unknown>;
}

export interface CommandLine {
  program: Command;
  /** The parent of `hanjeong import …`. */
  importCommand: Command;
  /** Opens the store that the settings name, runs the work, and closes it. */
  withStore: (work: (ctx: Context) => Promise<void>) => Promise<void>;
}

export interface ServerModule {
  routes?: Route[];
  sweeps?: Sweep[];
  live?: (io: LiveServer, ctx: Context) => void;
  commands?: (commandLine: CommandLine) => void;
  /** Runs before the server listens, to check settings and put starting data in place. */
  start?: (ctx: Context) => Promise<void> | void;
  /** Runs after the last request and sweep, before the database closes. */
  stop?: (ctx: Context) => Promise<void> | void;
}
