import { endpoints } from '@hanjeong/contract';
import { HANJEONG, spawnServer } from '@hanjeong/testing';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { modules } from './modules.ts';
import { readSettings } from './platform/settings.ts';
import { startServer } from './start-server.ts';
import { scratchStore, startTestServer } from './testing/index.ts';

const METRICS_TOKEN = 'a-token-for-the-metrics';
const server = await startTestServer({ settings: { METRICS_TOKEN, LOG_LEVEL: 'debug' } });
afterAll(server.stop);

test('every endpoint of the contract has exactly one route and an OpenAPI entry', async () => {
  const operations = Object.keys(endpoints).sort();
  expect(modules.flatMap(({ routes = [] }) => routes.map(({ operation }) => operation)).sort()).toEqual(
    operations,
  );
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`),
  );
  expect(documented.sort()).toEqual(operations);
});

test('metrics need their token, and count requests by route', async () => {
  expect(await server.guest.call('GET /ready')).toEqual({ status: 'ready' });
  expect((await fetch(`${server.url}/metrics`)).status).toBe(401);
  const metrics = await fetch(`${server.url}/metrics`, {
    headers: { authorization: `Bearer ${METRICS_TOKEN}` },
  });
  expect(await metrics.text()).toContain(
    'http_request_duration_seconds_count{method="GET",route="/ready",status="200"} 1',
  );
});

test('the id in an answer finds its request in the log', async () => {
  const reqId = (await fetch(`${server.url}/health?secret=word`)).headers.get('x-request-id');
  await expect
    .poll(() => server.logLines.map((line) => JSON.parse(line)))
    .toContainEqual(expect.objectContaining({ reqId, route: '/health', status: 200 }));
  expect(server.logLines.join()).not.toContain('secret=word');
});

test.each([
  [{ PORT: 'eighty' }, ['--sandbox'], 'Setting PORT'],
  [{}, [], 'CARD_ADAPTER, PUBLIC_URL, CENTRE_ADDRESS, SUPPORT_CONTACT, SMTP_URL or SMS_URL'],
])('the settings %j stop the start with a message that names them', async (settings, flags, message) => {
  await expect(
    spawnServer([HANJEONG, 'serve', ...flags], { ...settings, LOG_LEVEL: 'error' }),
  ).rejects.toThrow(message);
});

test('a store opens only in its own mode and with its own secret', async () => {
  const store = await scratchStore();
  onTestFinished(store.remove);
  const open = (mode, more = {}) =>
    startServer({
      mode,
      settings: readSettings({ PORT: '0', LOG_LEVEL: 'silent', ...store.settings, ...more }),
    });
  await (await open('sandbox')).stop();
  await expect(open('demo')).rejects.toThrow('This is a sandbox database');
  await expect(open('sandbox', { SECRET_KEY: 'x'.repeat(32) })).rejects.toThrow('Setting SECRET_KEY');
});
