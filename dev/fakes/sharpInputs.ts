import fs, { type FileHandle } from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import zlib from "node:zlib";
import sharp, { type Sharp } from "sharp";

const HEIC_SIGNATURE_PATTERN = /^.{4}ftyp(hei[cxms]|hev[cx]|mif1|msf1)/s;
const BMP_PALETTE_OFFSET = 54;
const BMP_MAX_HEADER_BYTES = BMP_PALETTE_OFFSET + 256 * 4;
const BAND_ROW_COUNT = 32;
const PNG_SIGNATURE = Buffer.from("\x89PNG\r\n\x1a\n", "latin1");
const PNG_COLOR_TYPES = { rgb: 2, palette: 3 };

async function readRange(file: FileHandle, offset: number, length: number): Promise<Buffer> {
  return (await file.read(Buffer.alloc(length), 0, length, offset)).buffer;
}

async function openHeic(buffer: Buffer): Promise<Sharp> {
  // Loaded on demand: it needs WebAssembly, which `node --jitless` lacks.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const decodeHeic: typeof import("heic-decode") = require("heic-decode");
  const { data, width, height } = await decodeHeic({ buffer });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

function formatPngChunk(type: string, data: Buffer): Buffer[] {
  const header = Buffer.from(`\0\0\0\0${type}`);
  header.writeUInt32BE(data.length);
  const checksum = Buffer.alloc(4);
  checksum.writeUInt32BE(zlib.crc32(data, zlib.crc32(type)));
  return [header, data, checksum];
}

/** Reads an 8-bit or 24-bit bottom-up BMP by streaming its rows into an uncompressed PNG. */
async function openBmp(file: FileHandle, header: Buffer, pngPath: string): Promise<Sharp> {
  const pixelOffset = header.readUInt32LE(10);
  const width = header.readInt32LE(18);
  const height = header.readInt32LE(22);
  const hasPalette = header.readUInt16LE(28) === 8;
  const rowBytes = hasPalette ? width : width * 3;
  const stride = Math.ceil(rowBytes / 4) * 4;

  // A reversed band is top-down, in RGB order and mirrored; `flop` undoes the mirroring.
  async function* readBands() {
    for (let endRow = height; endRow > 0; endRow -= BAND_ROW_COUNT) {
      const rowCount = Math.min(BAND_ROW_COUNT, endRow);
      const band = await readRange(
        file,
        pixelOffset + (endRow - rowCount) * stride,
        rowCount * stride,
      );
      const filteredRows = Buffer.alloc(rowCount * (1 + rowBytes));
      band.reverse();
      for (let y = 0; y < rowCount; y++) {
        band.copy(
          filteredRows,
          y * (1 + rowBytes) + 1,
          (y + 1) * stride - rowBytes,
          (y + 1) * stride,
        );
      }
      yield filteredRows;
    }
  }

  async function* formatPng(imageData: AsyncIterable<Buffer>) {
    const pngHeader = Buffer.alloc(13);
    pngHeader.writeUInt32BE(width, 0);
    pngHeader.writeUInt32BE(height, 4);
    pngHeader.set([8, hasPalette ? PNG_COLOR_TYPES.palette : PNG_COLOR_TYPES.rgb], 8);
    yield* [PNG_SIGNATURE, ...formatPngChunk("IHDR", pngHeader)];
    if (hasPalette) {
      const paddedColors = header.subarray(BMP_PALETTE_OFFSET, pixelOffset).swap32();
      yield* formatPngChunk("PLTE", Buffer.from(paddedColors.filter((_, index) => index % 4 > 0)));
    }
    for await (const data of imageData) yield* formatPngChunk("IDAT", data);
    yield* formatPngChunk("IEND", Buffer.alloc(0));
  }

  const deflate = zlib.createDeflate({ level: 0, chunkSize: 1_000_000 });
  await pipeline(readBands, deflate, formatPng, (png) => fs.writeFile(pngPath, png));
  return sharp(pngPath).flop();
}

/** Opens a file by its signature. Phones decode HEIC and BMP; sharp's own build does not. */
export async function openImageFile(filePath: string, scratchPath: string): Promise<Sharp> {
  const file = await fs.open(filePath);
  try {
    const header = await readRange(file, 0, BMP_MAX_HEADER_BYTES);
    const signature = header.toString("latin1");
    if (HEIC_SIGNATURE_PATTERN.test(signature)) return await openHeic(await file.readFile());
    if (signature.startsWith("BM")) return await openBmp(file, header, scratchPath);
    return sharp(filePath, { failOn: "error" }).autoOrient();
  } finally {
    await file.close();
  }
}
