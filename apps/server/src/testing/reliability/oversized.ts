import { constants, crc32, deflateRawSync, deflateSync } from 'node:zlib';
import { zipOf } from '../zip.ts';

export const MB = 1024 * 1024;

const bigEndian = (...values: number[]) =>
  Buffer.from(values.map((value) => value.toString(16).padStart(8, '0')).join(''), 'hex');

/** A valid black PNG of one bit a pixel, which is small on the wire. */
export function squarePng(edge: number): Buffer {
  const chunk = (type: string, data: Buffer) => {
    const typed = Buffer.concat([Buffer.from(type), data]);
    return [bigEndian(data.length), typed, bigEndian(crc32(typed))];
  };
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    ...chunk('IHDR', Buffer.concat([bigEndian(edge, edge), Buffer.from([1, 0, 0, 0, 0])])),
    ...chunk('IDAT', deflateSync(Buffer.alloc((Math.ceil(edge / 8) + 1) * edge), { level: 1 })),
    ...chunk('IEND', Buffer.alloc(0)),
  ]);
}

/** A workbook whose one sheet unpacks to 3 GB, whatever size it states. */
export function swollenWorkbook(statedSize: number): Buffer {
  const megabyte = deflateRawSync(Buffer.alloc(MB, ' '), { finishFlush: constants.Z_FULL_FLUSH });
  const bytes = Buffer.concat([...Array<Buffer>(3 * 1024).fill(megabyte), deflateRawSync('')]);
  return zipOf([{ name: 'xl/worksheets/sheet1.xml', bytes, statedSize }]);
}
