import { setImmediate as nextTurn } from 'node:timers/promises';

const ROWS_PER_TURN = 1000;

/** Visits every row, and lets the server answer other requests meanwhile. Holes in the array are skipped. */
export async function inTurns<Row>(rows: Row[], visit: (row: Row, index: number) => void): Promise<void> {
  for (let from = 0; from < rows.length; from += ROWS_PER_TURN) {
    rows.slice(from, from + ROWS_PER_TURN).forEach((row, index) => visit(row, from + index));
    await nextTurn();
  }
}
