import type { Chunks } from "./byteSource";

export const PNG_FILTERS = { none: 0, sub: 1, up: 2, average: 3, paeth: 4 };

/** Regroups `chunks` into new arrays of `rowBytes` each, and drops an incomplete last row. */
export function* splitRows(chunks: Chunks, rowBytes: number): Chunks {
  if (!(rowBytes >= 1)) throw new Error(`rowBytes ${rowBytes} is not positive`);
  let row = new Uint8Array(rowBytes);
  let filledBytes = 0;

  for (const chunk of chunks) {
    for (let offset = 0; offset < chunk.length;) {
      const part = chunk.subarray(offset, offset + row.length - filledBytes);
      row.set(part, filledBytes);
      offset += part.length;
      filledBytes += part.length;
      if (filledBytes === row.length) {
        yield row;
        row = new Uint8Array(rowBytes);
        filledBytes = 0;
      }
    }
  }
}

/** Stops after `rowCount` rows, and throws when there are fewer. */
export function* takeRows(rows: Chunks, rowCount: number): Chunks {
  let takenCount = 0;
  for (const row of rows) {
    yield row;
    takenCount += 1;
    if (takenCount === rowCount) return;
  }
  throw new Error(`expected ${rowCount} rows, found ${takenCount}`);
}

function predictPaeth(left: number, above: number, aboveLeft: number): number {
  const leftDistance = Math.abs(above - aboveLeft);
  const aboveDistance = Math.abs(left - aboveLeft);
  const aboveLeftDistance = Math.abs(left + above - 2 * aboveLeft);
  if (leftDistance <= aboveDistance && leftDistance <= aboveLeftDistance) return left;
  return aboveDistance <= aboveLeftDistance ? above : aboveLeft;
}

function unfilterRow(filter: number, row: Uint8Array, previousRow: Uint8Array, pixelBytes: number) {
  if (filter === PNG_FILTERS.none) return;
  if (filter > PNG_FILTERS.paeth) throw new Error(`unknown PNG filter ${filter}`);
  const { sub, up, average } = PNG_FILTERS;

  for (let index = 0; index < row.length; index++) {
    const leftIndex = index - pixelBytes;
    const left = leftIndex < 0 ? 0 : (row[leftIndex] ?? 0);
    const above = previousRow[index] ?? 0;
    let prediction: number;
    if (filter === sub) prediction = left;
    else if (filter === average) prediction = (left + above) >> 1;
    else if (filter === up || leftIndex < 0) prediction = above;
    else prediction = predictPaeth(left, above, previousRow[leftIndex] ?? 0);
    row[index] = (row[index] ?? 0) + prediction;
  }
}

/** Decodes rows that each start with a PNG filter byte. `rowBytes` excludes that byte. */
export function* unfilterRows(chunks: Chunks, rowBytes: number, pixelBytes: number): Chunks {
  let previousRow: Uint8Array = new Uint8Array(rowBytes);
  for (const filteredRow of splitRows(chunks, rowBytes + 1)) {
    const row = filteredRow.subarray(1);
    unfilterRow(filteredRow[0] ?? PNG_FILTERS.none, row, previousRow, pixelBytes);
    previousRow = row;
    yield row;
  }
}
