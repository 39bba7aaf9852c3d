import { isUtf8 } from 'node:buffer';
import { buffer } from 'node:stream/consumers';

export interface PackedFile {
  name: string;
  size: number;
  read(): Promise<Buffer>;
}

/** The files in a zip. Nothing is unpacked until it is read, and reading stops at the size that an entry states. */
export async function filesInZip(bytes: Buffer): Promise<PackedFile[]> {
  const [{ default: yauzl }, { default: iconv }] = await Promise.all([import('yauzl'), import('iconv-lite')]);
  const zip = await yauzl.fromBufferPromise(bytes, { decodeStrings: false });
  const files: PackedFile[] = [];
  for await (const entry of zip.eachEntry()) {
    // Korean Windows writes names in CP949, and macOS in UTF-8 without saying so.
    const name = iconv.decode(entry.fileNameRaw, isUtf8(entry.fileNameRaw) ? 'utf8' : 'cp949');
    files.push({
      name,
      size: entry.uncompressedSize,
      read: async () => buffer(await zip.openReadStreamPromise(entry)),
    });
  }
  return files;
}
