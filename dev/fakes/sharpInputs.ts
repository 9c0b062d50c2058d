import fs from "node:fs/promises";
import { promisify } from "node:util";
import zlib from "node:zlib";
import sharp, { type Sharp } from "sharp";

const SIGNATURE_BYTES = 12;
const HEIC_SIGNATURE_PATTERN = /^.{4}ftyp(hei[cxms]|hev[cx]|mif1|msf1)/s;
const BMP_PALETTE_OFFSET = 54;
const PNG_SIGNATURE = Buffer.from("\x89PNG\r\n\x1a\n", "latin1");
const PNG_COLOR_TYPES = { rgb: 2, palette: 3 };

async function readSignature(filePath: string): Promise<string> {
  const file = await fs.open(filePath);
  try {
    const { buffer } = await file.read(Buffer.alloc(SIGNATURE_BYTES), 0, SIGNATURE_BYTES, 0);
    return buffer.toString("latin1");
  } finally {
    await file.close();
  }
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

/** Reads an 8-bit or 24-bit bottom-up BMP by rewrapping its rows as a PNG. */
async function openBmp(bmp: Buffer): Promise<Sharp> {
  const pixelOffset = bmp.readUInt32LE(10);
  const width = bmp.readInt32LE(18);
  const height = bmp.readInt32LE(22);
  const hasPalette = bmp.readUInt16LE(28) === 8;
  const rowBytes = hasPalette ? width : width * 3;
  const paddedRowBytes = Math.ceil(rowBytes / 4) * 4;

  // Reversing a row turns BGR into RGB and mirrors it; `flop` mirrors it back.
  const rows = Buffer.alloc((1 + rowBytes) * height);
  for (let y = 0; y < height; y++) {
    const start = pixelOffset + (height - 1 - y) * paddedRowBytes;
    rows.set(bmp.subarray(start, start + rowBytes).reverse(), y * (1 + rowBytes) + 1);
  }
  const colors: Buffer[] = [];
  for (let offset = BMP_PALETTE_OFFSET; offset < pixelOffset; offset += 4) {
    colors.push(bmp.subarray(offset, offset + 3).reverse());
  }

  const header = Buffer.alloc(13);
  header.writeUInt32BE(width, 0);
  header.writeUInt32BE(height, 4);
  header.set([8, hasPalette ? PNG_COLOR_TYPES.palette : PNG_COLOR_TYPES.rgb], 8);
  const imageData = await promisify(zlib.deflate)(rows, {
    level: 0,
    chunkSize: rows.length + 65_536,
  });
  const png = Buffer.concat([
    PNG_SIGNATURE,
    ...formatPngChunk("IHDR", header),
    ...(hasPalette ? formatPngChunk("PLTE", Buffer.concat(colors)) : []),
    ...formatPngChunk("IDAT", imageData),
    ...formatPngChunk("IEND", Buffer.alloc(0)),
  ]);
  return sharp(png).flop();
}

/** Opens a file by its signature. Phones decode HEIC and BMP; sharp's own build does not. */
export async function openImageFile(filePath: string): Promise<Sharp> {
  const signature = await readSignature(filePath);
  if (HEIC_SIGNATURE_PATTERN.test(signature)) return openHeic(await fs.readFile(filePath));
  if (signature.startsWith("BM")) return openBmp(await fs.readFile(filePath));
  return sharp(filePath, { failOn: "error" }).autoOrient();
}
