import type { Size } from "../../../services/imageCodec";
import { type Chunks, createDataView, encodeLatin1 } from "../bytes/byteSource";
import { writeTemporaryFile } from "../task/files";
import type { PdfTask } from "../task/task";
import type { ImageFile } from "./decodedImages";

const FILE_HEADER_BYTES = 14;
const INFO_HEADER_BYTES = 40;
const PALETTE_COLOR_COUNT = 256;
const PALETTE_ENTRY_BYTES = 4;
const ROW_ALIGNMENT_BYTES = 4;

interface Raster {
  size: Size;
  /** RGB triples. With a palette, `rows` hold one index per pixel; without, one RGB triple. */
  palette: Uint8Array | null;
  /** From top to bottom. */
  rows: Chunks;
}

function createHeader({ size, palette }: Raster, pixelBytes: number, rowBytes: number): Uint8Array {
  const paletteOffset = FILE_HEADER_BYTES + INFO_HEADER_BYTES;
  const paletteBytes = palette ? PALETTE_COLOR_COUNT * PALETTE_ENTRY_BYTES : 0;
  const header = new Uint8Array(paletteOffset + paletteBytes);
  const view = createDataView(header);
  header.set(encodeLatin1("BM"));
  view.setUint32(2, header.length + rowBytes * size.height, true); // bfSize
  view.setUint32(10, header.length, true); // bfOffBits
  view.setUint32(14, INFO_HEADER_BYTES, true); // biSize
  view.setInt32(18, size.width, true); // biWidth
  view.setInt32(22, size.height, true); // biHeight
  view.setUint16(26, 1, true); // biPlanes
  view.setUint16(28, pixelBytes * 8, true); // biBitCount

  for (let index = 0; palette && index < palette.length / 3; index++) {
    const blueGreenRed = palette.slice(index * 3, index * 3 + 3).reverse();
    header.set(blueGreenRed, paletteOffset + index * PALETTE_ENTRY_BYTES);
  }
  return header;
}

function* createBmp(raster: Raster): Chunks {
  const pixelBytes = raster.palette ? 1 : 3;
  const rowBytes =
    Math.ceil((raster.size.width * pixelBytes) / ROW_ALIGNMENT_BYTES) * ROW_ALIGNMENT_BYTES;

  yield createHeader(raster, pixelBytes, rowBytes);
  for (const row of raster.rows) {
    const paddedRow = new Uint8Array(rowBytes);
    paddedRow.set(row, rowBytes - row.length);
    yield paddedRow.reverse();
  }
}

/**
 * Writes raw pixels in a format that the codec reads and that, unlike PNG, needs no checksums.
 *
 * BMP stores BGR pixels, from the bottom row up. Reversing each row's bytes swaps the channels
 * without a JavaScript loop over pixels, and leaves the image rotated by 180 degrees.
 */
export async function writeBmpFile(task: PdfTask, raster: Raster): Promise<ImageFile> {
  const uri = await writeTemporaryFile(task, "bmp", createBmp(raster));
  return { uri, size: raster.size, isUpsideDown: true };
}
