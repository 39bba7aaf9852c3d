/** sharp holds much memory, so it loads with the first picture. No picture is worked on twice, so its cache is off. */
export async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp;
}
