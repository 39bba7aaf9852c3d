export const MAX_PHOTO_EDGE = 1_600;
export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;

/** The widths at which the server offers every photo as WebP. */
export const PHOTO_WIDTHS = [160, 400, 800, 1200] as const;

/** The address of a photo at the smallest offered width that fills `pixels`. */
export function photoAtWidth(url: string, pixels: number): string {
  const width = PHOTO_WIDTHS.find((offered) => offered >= pixels);
  return width ? `${url}${url.includes('?') ? '&' : '?'}w=${width}` : url;
}
