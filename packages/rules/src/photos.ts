export const MAX_PHOTO_EDGE = 1_600;
export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;

/** The widths at which the server offers every photo as WebP. */
export const PHOTO_WIDTHS = [160, 400, 800, 1200] as const;

/** The address of a photo at the smallest offered width that fills `pixels`. */
export function photoAtWidth(url: string, pixels: number): string {
  const width = PHOTO_WIDTHS.find((offered) => offered >= pixels);
  return width ? `${url}${url.includes('?') ? '&' : '?'}w=${width}` : url;
}

export interface PixelSize {
  width: number;
  height: number;
}

/** The size at which a photo is uploaded. */
export function sizeWithinLimit({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, MAX_PHOTO_EDGE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
