import type { Client } from '@hanjeong/client';
import type { Page } from 'playwright-core';

export type DemoUser = 'buyer' | 'seller' | 'staff';

/** Picks a label in the page's language. */
export type Say = (ko: string, en: string) => string;

export type Step = (page: Page, say: Say) => Promise<unknown>;

/** One picture of the demo. Each `*.shots.ts` file here exports a list of them as its default. */
export interface Shot {
  name: string;
  /** Staff see the console; everyone else sees the app. */
  as?: DemoUser;
  path: string | ((api: Client) => Promise<string>);
  /** A window of this width, whatever the look's. */
  width?: number;
  /** Stands between the page and the server from its first load. */
  beforeLoad?: (page: Page) => Promise<unknown>;
  /** The picture is of a skeleton, so the runner does not wait for it to go. */
  loading?: boolean;
  /** Brings the screen into the state to picture. */
  prepare?: Step;
}
