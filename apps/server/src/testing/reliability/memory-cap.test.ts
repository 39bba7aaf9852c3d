import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { launchServer, stallFor, type LaunchedServer, type Member } from '@hanjeong/testing';
import { io, Manager } from 'socket.io-client';
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { formWith, refusalOf, uploadPhoto } from '../index.ts';
import { MB, squarePng, swollenWorkbook } from './oversized.ts';

const HEADROOM = 256 * MB;
/** What socket buffers take in between the server's answer and its arrival. */
const IN_FLIGHT = 64 * MB;

/** Repeats a chunk until `ended` settles or 2 GB are sent, and gives the bytes sent. */
async function pour(stream: NodeJS.WritableStream, chunk: Buffer, ended: Promise<unknown>): Promise<number> {
  let [sent, hasEnded] = [0, false];
  const end = ended.catch(() => undefined).then(() => (hasEnded = true));
  for (; !hasEnded && sent < 2048 * MB; sent += chunk.length)
    await Promise.race([end, new Promise((resolve) => stream.write(chunk, () => setImmediate(resolve)))]);
  return sent;
}

// RLIMIT_DATA counts all private writable memory: the heap, buffers, libvips and WebAssembly.
describe.runIf(process.platform === 'linux')('a server that the kernel lets grow by 256 MB', () => {
  let server: LaunchedServer, editor: Member, residentAtStart: number;
  const memory = (field: string) =>
    1024 *
    Number(new RegExp(`${field}:\\s*(\\d+)`).exec(readFileSync(`/proc/${server.pid}/status`, 'utf8'))?.[1]);
  const importFile = (bytes: Buffer | string) =>
    editor.api.call('POST /staff/products/import', { form: formWith(bytes), query: { dryRun: true } });

  beforeAll(async () => {
    server = await launchServer();
    editor = await server.staff('editor');
    // The libraries that load on first use belong to the server's size, not to an input's cost.
    await uploadPhoto(editor);
    await importFile('brand,name,category\nHalden,Tote,goods');
    execFileSync('prlimit', [`--pid=${server.pid}`, `--data=${memory('VmData') + HEADROOM}`]);
    // This resets the peak.
    writeFileSync(`/proc/${server.pid}/clear_refs`, '5');
    residentAtStart = memory('VmRSS');
  });
  afterEach(async () => {
    expect(await server.guest.call('GET /ready')).toEqual({ status: 'ready' });
    expect(memory('VmHWM') - residentAtStart).toBeLessThan(HEADROOM);
  });
  afterAll(() => server.stop());

  const FORM = 'multipart/form-data; boundary=edge';
  const part = (name: string) =>
    `--edge\r\nContent-Disposition: form-data; name="${name}"; filename="a"\r\n\r\n`;

  test.each([
    ['JSON body', '/posts', 'application/json', '{"caption":"', 'too_large', 1],
    ['photo', '/media', FORM, part('file'), 'photo_too_large', 2],
    ['catalog', '/staff/products/import', FORM, part('file'), 'file_too_large', 100],
    ['calendar', '/staff/releases/import', FORM, part('file'), 'file_too_large', 100],
  ])(
    'refuses an endless %s at its limit, without waiting for its end',
    async (_, path, type, start, code, limit) => {
      const headers = { 'content-type': type, authorization: `Bearer ${editor.tokens.accessToken}` };
      const sending = request(server.url + path, { method: 'POST', headers }).on('error', () => undefined);
      onTestFinished(() => void sending.destroy());
      const answer = once(sending, 'response').then(([response]) => json(response));
      sending.write(start);
      expect(await pour(sending, Buffer.alloc(256 * 1024, 'x'), answer)).toBeLessThan(limit * MB + IN_FLIGHT);
      expect(await answer).toMatchObject({ code });
    },
  );

  test('refuses a picture of 400 megapixels', async () => {
    const uploading = editor.api.call('POST /media', { form: formWith(squarePng(20_000)) });
    expect(await refusalOf(uploading)).toMatchObject({ code: 'photo_too_many_pixels' });
  });

  test.each([
    [3 * 1024, 'file_too_large'],
    [399, 'file_unreadable'],
  ])('refuses a workbook that unpacks to 3 GB and states %i MB', async (megabytes, code) => {
    expect(await refusalOf(importFile(swollenWorkbook(megabytes * MB)))).toMatchObject({ code });
  });

  test('refuses a page of a billion, and searches of 10 kB and 100 kB', async () => {
    const queries = ['limit=1000000000', `q=${'a'.repeat(10_000)}`, `q=${'a'.repeat(100_000)}`];
    const answers = await Promise.all(queries.map((query) => fetch(`${server.url}/products?${query}`)));
    expect(answers.map(({ status }) => status)).toEqual([400, 400, 431]);
  });

  const OPTIONS = { transports: ['websocket'], forceNew: true, reconnection: false };

  function wireOf(manager: Manager) {
    const { ws } = manager.engine.transport;
    onTestFinished(() => ws.terminate());
    return { ws, wire: ws._socket, closed: new Promise((resolve) => ws._socket.once('close', resolve)) };
  }

  async function connect() {
    const socket = io(server.url, OPTIONS);
    await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
    return { socket, ...wireOf(socket.io) };
  }

  test('drops a socket that announces a message of 1 GB', async () => {
    const { socket, wire, closed } = await connect();
    wire.write(Buffer.from('81ff000000004000000000000000', 'hex'));
    expect(await pour(wire, Buffer.alloc(64 * 1024), closed)).toBeLessThan(IN_FLIGHT);
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('keeps 20 of a socket’s subscriptions, and drops one that asks for 5,000', async () => {
    const { socket } = await connect();
    const productIds = await Promise.all(Array.from({ length: 21 }, () => server.product()));
    for (const productId of productIds) await socket.emitWithAck('watch', { productId });
    const heard = new Set<string>();
    socket.on('quotes', ({ productId }) => heard.add(productId));
    for (const productId of productIds.slice(0, 2)) await stallFor(productId, '270').ask(editor, 100_000);
    await expect.poll(() => [...heard]).toEqual([productIds[1]]);
    for (let count = 0; count < 5_000; count++) socket.emit('watch', { productId: productIds[count % 21] });
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('drops a socket that stops reading while 1 GB is sent to it', async () => {
    const { socket, ws } = await connect();
    await socket.emitWithAck('identify', editor.tokens);
    ws.pause();
    await server.push(editor.id, 16 * 1024, 64 * 1024);
    ws.resume();
    await expect.poll(() => socket.connected).toBe(false);
  });

  test.each([
    ['pings', '89', ''],
    ['requests for an unknown namespace', '81', '40/elsewhere,'],
  ])(
    'drops a socket that never joins or reads, and sends %s that each get an answer',
    async (_, opcode, text) => {
      const manager = new Manager(server.url, OPTIONS);
      await new Promise((resolve, reject) => manager.on('open', resolve).on('error', reject));
      const { ws, wire, closed } = wireOf(manager);
      ws.pause();
      const frame = Buffer.concat([
        Buffer.from(`${opcode}fd00000000`, 'hex'),
        Buffer.from(`${text}{}`.padEnd(125)),
      ]);
      expect(await pour(wire, Buffer.concat(Array(500).fill(frame)), closed)).toBeLessThan(IN_FLIGHT);
    },
  );
});
