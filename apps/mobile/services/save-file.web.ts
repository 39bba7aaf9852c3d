export function saveFile(bytes: ArrayBuffer, name: string, type: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  return Promise.resolve(URL.revokeObjectURL(href));
}
