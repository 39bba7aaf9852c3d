import { AwsClient } from 'aws4fetch';
import { OperatorError } from '../operator-error.ts';
import type { Settings } from '../settings.ts';
import type { FileStore } from './file-store.ts';

const TIMEOUT = 30_000;

/** A bucket in an S3-compatible store. S3_URL names the bucket, path-style or by host. */
export async function s3Store({
  S3_URL,
  S3_REGION,
  S3_ACCESS_KEY,
  S3_SECRET_KEY,
}: Settings): Promise<FileStore> {
  if (!S3_ACCESS_KEY || !S3_SECRET_KEY)
    throw new OperatorError('Settings S3_ACCESS_KEY and S3_SECRET_KEY: needed with S3_URL.');
  const client = new AwsClient({
    service: 's3',
    region: S3_REGION,
    accessKeyId: S3_ACCESS_KEY,
    secretAccessKey: S3_SECRET_KEY,
    retries: 3,
  });

  async function send(method: string, name: string, body?: Uint8Array) {
    const response = await client.fetch(`${S3_URL}/${name}`, {
      method,
      body: body as BodyInit | undefined,
      signal: AbortSignal.timeout(TIMEOUT),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.status === 404 && method !== 'PUT') return null;
    if (!response.ok) throw new Error(`The file store answered ${response.status} to ${method} ${name}`);
    return bytes;
  }

  const bucket = await send('HEAD', '').catch((error: Error) => error);
  if (!Buffer.isBuffer(bucket))
    throw new OperatorError(
      `Setting S3_URL: cannot open the bucket (${bucket?.message ?? 'it does not exist'}).`,
    );
  return {
    put: async (name, bytes) => void (await send('PUT', name, bytes)),
    get: (name) => send('GET', name),
    remove: async (name) => void (await send('DELETE', name)),
  };
}
