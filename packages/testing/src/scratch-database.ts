import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** Runs one statement on a connection of its own. */
export async function queryOnce<Row extends object>(
  connectionString: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return (await client.query<Row>(text, values).finally(() => client.end())).rows;
}

/** A new, empty database on the cluster, with the settings that a server needs to use it. */
export async function scratchDatabase(clusterUrl: string) {
  const name = `scratch_${randomUUID().replaceAll('-', '')}`;
  await queryOnce(clusterUrl, `create database ${name}`);
  const url = new URL(clusterUrl);
  url.pathname = name;
  return {
    settings: { DATABASE_URL: url.href, SECRET_KEY: randomUUID() },
    drop: async () => void (await queryOnce(clusterUrl, `drop database ${name} with (force)`)),
  };
}
