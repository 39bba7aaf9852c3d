export const BYTE_ORDER_MARK = '\ufeff';

/** Lines of CSV. A cell that a spreadsheet would run as a formula gets a leading apostrophe, which import drops. */
export async function csvLines(rows: (string | number | null | undefined)[][]): Promise<string> {
  const { default: papa } = await import('papaparse');
  return rows.length === 0 ? '' : `${papa.unparse(rows, { escapeFormulae: /^'*[=+@\t\r-]/ })}\r\n`;
}

/** A list as `readList` reads it back. A closing bar keeps a lone item from being split. */
export const listCell = (items: string[]): string =>
  items.length === 1 && /[,;/]/.test(items.join()) ? `${items.join()} |` : items.join(' | ');
