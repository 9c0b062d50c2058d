import { type Chunks, createDataView, encodeLatin1 } from "../bytes/byteSource";
import { PNG_FILTERS } from "../bytes/rows";
import { createDictionary } from "./objects";

export type ObjectLocation =
  | { type: "file"; offset: number; recoveredBodyBytes?: number }
  | { type: "packed"; streamNumber: number; index: number };

/** The first field of a row in a cross-reference stream. */
export const ENTRY_TYPES = { free: 0, file: 1, packed: 2 };

const FIELD_WIDTHS = [1, 4, 2];
const ROW_BYTES = 7;
const PNG_UP_PREDICTOR = 12;

/** The dictionary entries that describe the deflated output of `formatStreamRows`. */
export const STREAM_FORMAT_ENTRIES = {
  Type: "XRef",
  W: FIELD_WIDTHS,
  Filter: "FlateDecode",
  DecodeParms: createDictionary({ Predictor: PNG_UP_PREDICTOR, Columns: ROW_BYTES }),
};

/** `locations` is indexed by object number, with null for a free entry. */
export function* formatStreamRows(locations: (ObjectLocation | null)[]): Chunks {
  const previousRow = new Uint8Array(ROW_BYTES);
  const row = new Uint8Array(ROW_BYTES);
  const view = createDataView(row);

  for (const location of locations) {
    row.fill(0);
    view.setUint8(0, ENTRY_TYPES[location?.type ?? "free"]);
    if (location?.type === "file") view.setUint32(1, location.offset);
    if (location?.type === "packed") {
      view.setUint32(1, location.streamNumber);
      view.setUint16(5, location.index);
    }

    const filteredRow = new Uint8Array(1 + ROW_BYTES);
    filteredRow[0] = PNG_FILTERS.up;
    for (let index = 0; index < ROW_BYTES; index++) {
      filteredRow[1 + index] = (row[index] ?? 0) - (previousRow[index] ?? 0);
    }
    previousRow.set(row);
    yield filteredRow;
  }
}

export function* formatTable(locations: (ObjectLocation | null)[]): Chunks {
  yield encodeLatin1(`xref\n0 ${locations.length}\n`);
  for (const location of locations) {
    yield encodeLatin1(
      location?.type === "file"
        ? `${String(location.offset).padStart(10, "0")} 00000 n \n`
        : "0000000000 65535 f \n",
    );
  }
}
