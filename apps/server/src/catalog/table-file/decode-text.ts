import { isUtf8 } from 'node:buffer';
import type { TextEncoding } from '@hanjeong/rules';
import { Refusal } from '../../platform/refusal.ts';

const SAMPLE_BYTES = 64 * 1024;
const SURE = 50;
/** Western code pages differ in a few bytes, so a guess at one is never taken. EUC-KR decodes as CP949. */
const TOLD_APART = ['UTF-16LE', 'UTF-16BE', 'EUC-KR'];

async function recognize(bytes: Buffer): Promise<string | undefined> {
  const { analyse } = await import('chardet');
  const start = bytes.findIndex((byte) => byte > 0x7f);
  const [guess] = analyse(bytes.subarray(start, start + SAMPLE_BYTES));
  return guess && guess.confidence >= SURE && TOLD_APART.includes(guess.name) ? guess.name : undefined;
}

/** Refuses a file whose encoding is in doubt, or that its encoding does not fit throughout. */
export async function decodeText(bytes: Buffer, chosen?: TextEncoding): Promise<string> {
  const { default: iconv } = await import('iconv-lite');
  if ((chosen ?? 'utf-8') === 'utf-8' && isUtf8(bytes)) return iconv.decode(bytes, 'utf-8');
  const text = iconv.decode(bytes, chosen ?? (await recognize(bytes)) ?? 'utf-8');
  const misfit = text.indexOf('\ufffd');
  if (misfit < 0) return text;
  const lines = text.slice(0, misfit).split(/\r\n?|\n/);
  throw new Refusal('file_encoding', { line: lines.length });
}
