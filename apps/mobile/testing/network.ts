import { connect, createServer, type Socket } from 'node:net';

/** The app talks to the test server through this loopback relay, so that a test can cut its network. */
const PORT = 20_000 + (process.pid % 12_000);
export const SERVER_URL = `http://127.0.0.1:${PORT}`;

export const network = { serverPort: 0, connected: true };
const open = new Set<Socket>();

export const relay = createServer((phone) => {
  if (!network.connected) return void phone.destroy();
  const server = connect(network.serverPort, '127.0.0.1');
  for (const [from, to] of [
    [phone, server],
    [server, phone],
  ] as const) {
    open.add(from);
    from.pipe(to);
    from
      .on('error', () => undefined)
      .on('close', () => {
        open.delete(from);
        to.destroy();
      });
  }
});

export const startRelay = () => new Promise<void>((resolve) => relay.listen(PORT, '127.0.0.1', resolve));

export function dropConnections(): void {
  for (const socket of open) socket.destroy();
}
