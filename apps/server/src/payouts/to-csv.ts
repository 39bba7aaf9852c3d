import Papa from 'papaparse';

/** The byte order mark makes Excel read UTF-8, and text that a spreadsheet would run as a formula is defused. */
export const toCsv = (fields: string[], data: (string | number | null)[][]): string =>
  `\uFEFF${Papa.unparse([fields, ...data], { escapeFormulae: /^[=+\-@\t\r]/ })}\r\n`;
