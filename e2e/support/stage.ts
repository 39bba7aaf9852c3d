import { launchServer } from '@hanjeong/testing';
import { afterAll, afterEach } from 'vitest';
import { launchBrowser, openApp, openConsole, type Visit } from './browser.ts';

export { press, see, shown, typeInto } from './browser.ts';

/** A real server and a browser for one test file. It needs `npm run build`. Await it at the top level. */
export async function setStage(settings?: Record<string, string>) {
  const [server, browser] = await Promise.all([launchServer(settings), launchBrowser()]);
  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
  });
  afterAll(async () => {
    await browser.close();
    await server.stop();
  });
  return {
    server,
    app: (visit?: Visit) => openApp(browser, server.url, visit),
    staffConsole: (visit?: Visit) => openConsole(browser, server.url, visit),
  };
}
