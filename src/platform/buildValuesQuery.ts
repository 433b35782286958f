import type { SqlValue } from './sql';

/**
 * Returns a SELECT that yields `rows`, as `column1`, `column2` and so on. At most one column holds
 * blobs, and then in every row. They are bound as one, because on Android each bound blob holds a
 * native buffer and a JNI reference until the next garbage collection.
 */
export function buildValuesQuery(rows: SqlValue[][]): { sql: string; parameters: SqlValue[] } {
  const firstRow = rows[0] ?? [];
  const blobIndex = firstRow.findIndex((value) => ArrayBuffer.isView(value));
  const parameters: SqlValue[] = [];
  const selection = firstRow.map((_, index) => `column${index + 1}`);
  const placeholders = firstRow.map(() => '?');

  if (blobIndex < 0) {
    for (const row of rows) parameters.push(...row);
  } else {
    const getBlob = (row: SqlValue[]): Uint8Array => row[blobIndex] as Uint8Array;
    const bytes = new Uint8Array(rows.reduce((count, row) => count + getBlob(row).length, 0));
    parameters.push(bytes);
    let byteOffset = 0;
    for (const row of rows) {
      // The start of the blob replaces it, and its length is one more column.
      const blob = getBlob(row);
      for (const value of row) parameters.push(value === blob ? byteOffset + 1 : value);
      parameters.push(blob.length);
      bytes.set(blob, byteOffset);
      byteOffset += blob.length;
    }
    placeholders.push('?');
    const name = selection[blobIndex];
    selection[blobIndex] = `substr(?, ${name}, column${placeholders.length}) AS ${name}`;
  }
  const tuples = new Array(rows.length).fill(`(${placeholders.join()})`);
  return { sql: `SELECT ${selection.join()} FROM (VALUES ${tuples.join()})`, parameters };
}
