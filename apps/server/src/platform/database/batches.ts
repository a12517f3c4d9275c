/** A statement may have 65,535 parameters, which leaves each row 65. */
const ROWS_PER_STATEMENT = 1000;

export function* inBatches<Row>(rows: Row[], size: number = ROWS_PER_STATEMENT): Generator<Row[]> {
  for (let start = 0; start < rows.length; start += size) yield rows.slice(start, start + size);
}
