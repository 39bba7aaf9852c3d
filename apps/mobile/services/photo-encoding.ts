import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE } from '@hanjeong/rules';

export interface Size {
  width: number;
  height: number;
}

export interface PreparedPhoto extends Size {
  uri: string;
}

const QUALITIES = [0.85, 0.7, 0.5, 0.3];

export function sizeWithinLimit({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_EDGE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** The best quality that stays within the upload limit. */
export async function encodeWithinLimit<Encoded extends { size: number }>(
  encode: (quality: number) => Promise<Encoded>,
): Promise<Encoded> {
  for (const quality of QUALITIES) {
    const encoded = await encode(quality);
    if (encoded.size <= MAX_PHOTO_BYTES) return encoded;
  }
  throw new Error('The photo does not fit the upload limit');
}
