import { MAX_PHOTO_BYTES, type PixelSize } from '@hanjeong/rules';

export interface PreparedPhoto extends PixelSize {
  uri: string;
}

const QUALITIES = [0.85, 0.7, 0.5, 0.3];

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
