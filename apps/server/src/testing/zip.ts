import { crc32 } from 'node:zlib';

function littleEndian(...fields: [bytes: number, value: number][]): Buffer {
  return Buffer.concat(
    fields.map(([bytes, value]) => {
      const field = Buffer.alloc(bytes);
      field.writeUIntLE(value, 0, bytes);
      return field;
    }),
  );
}

/** An uncompressed zip. A name may be given as bytes, and `statedSize` makes an entry claim to unpack to that. */
export function zipOf(files: { name: string | Buffer; bytes: Buffer; statedSize?: number }[]): Buffer {
  const [entries, directory]: [Buffer[], Buffer[]] = [[], []];
  for (const { name, bytes, statedSize } of files) {
    const nameBytes = Buffer.from(name);
    const header = littleEndian(
      [2, 20],
      [2, 0],
      [2, statedSize ? 8 : 0],
      [4, 0],
      [4, crc32(bytes)],
      [4, bytes.length],
      [4, statedSize ?? bytes.length],
      [2, nameBytes.length],
      [2, 0],
    );
    const offset = Buffer.concat(entries).length;
    directory.push(
      littleEndian([4, 0x02014b50], [2, 20]),
      header,
      littleEndian([6, 0], [4, 0], [4, offset]),
      nameBytes,
    );
    entries.push(littleEndian([4, 0x04034b50]), header, nameBytes, bytes);
  }
  const [body, index] = [Buffer.concat(entries), Buffer.concat(directory)];
  const end = littleEndian(
    [4, 0x06054b50],
    [4, 0],
    [2, files.length],
    [2, files.length],
    [4, index.length],
    [4, body.length],
    [2, 0],
  );
  return Buffer.concat([body, index, end]);
}
