import pg from 'pg';
import type { Logger } from 'pino';
import { SESSION_SETTINGS, types, type Engine } from './engine.ts';

const CONNECT_TIMEOUT = 10_000;

export function openPostgres(connectionString: string, poolSize: number, log: Logger): Engine {
  const pool = new pg.Pool({
    connectionString,
    max: poolSize,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT,
    // Idle connections keep their prepared statements.
    idleTimeoutMillis: 0,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
  });
  // Without listeners, a database restart would end the process.
  pool.on('error', (err) => log.warn({ err }, 'database connection lost'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return {
    async connect() {
      const client = await pool.connect();
      return { client, release: (error) => client.release(error) };
    },
    end: () => pool.end(),
  };
}
