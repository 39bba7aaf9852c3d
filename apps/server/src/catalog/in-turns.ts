import { setImmediate as nextTurn } from 'node:timers/promises';

/** How many rows go to the database in one statement. */
export const BATCH = 2000;
const ROWS_PER_TURN = 500;

export function* batchesOf<Row>(rows: Row[]): Generator<Row[]> {
  for (let from = 0; from < rows.length; from += BATCH) yield rows.slice(from, from + BATCH);
}

/** Visits every row, and lets the server get on with other work meanwhile. Holes in the array are skipped. */
export async function inTurns<Row>(rows: Row[], visit: (row: Row, index: number) => unknown): Promise<void> {
  for (let from = 0; from < rows.length; from += ROWS_PER_TURN) {
    await nextTurn();
    rows.slice(from, from + ROWS_PER_TURN).forEach((row, index) => visit(row, from + index));
  }
}
