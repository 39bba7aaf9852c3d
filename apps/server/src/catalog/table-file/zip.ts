import { isUtf8 } from 'node:buffer';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

export interface PackedFile {
  name: string;
  size: number;
  read(): Promise<Buffer>;
}

export interface ZippedFile extends PackedFile {
  open(): Promise<Readable>;
}

/** The files in a zip. Nothing is unpacked until it is read, and reading stops at the size that an entry states. */
export async function filesInZip(bytes: Buffer): Promise<ZippedFile[]> {
  const [{ default: yauzl }, { default: iconv }] = await Promise.all([import('yauzl'), import('iconv-lite')]);
  const zip = await yauzl.fromBufferPromise(bytes, { decodeStrings: false });
  const files: ZippedFile[] = [];
  for await (const entry of zip.eachEntry()) {
    // Korean Windows writes names in CP949, and macOS in UTF-8 without saying so.
    const name = iconv.decode(entry.fileNameRaw, isUtf8(entry.fileNameRaw) ? 'utf8' : 'cp949');
    const open = () => zip.openReadStreamPromise(entry);
    files.push({
      name,
      size: entry.uncompressedSize,
      open,
      read: async () => buffer(await open()),
    });
  }
  return files;
}
