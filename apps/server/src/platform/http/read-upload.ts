import type { MultipartFile } from '@fastify/multipart';

/** For `request.file()` and `request.files()`. Their own size limit is off, since it waits for the upload to end. */
export const uploadOf = (files: number) => ({ limits: { files, fields: 5, fileSize: Infinity } });

/** An uploaded file's bytes, or null as soon as there are too many. The rest is then thrown away as it comes. */
export async function readUpload({ file }: MultipartFile, maxBytes: number): Promise<Buffer | null> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of file.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    size += chunk.length;
    if (size > maxBytes) break;
    chunks.push(chunk);
  }
  file.resume();
  return size > maxBytes ? null : Buffer.concat(chunks);
}
