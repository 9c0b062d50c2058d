import zlib from "node:zlib";

import { createJpeg } from "./testImages";

/** A PDF is built as Latin-1 text, with no code of the engine. */
export const toText = (bytes) => Buffer.from(bytes).toString("latin1");
export const toBytes = (text) => Buffer.from(text, "latin1");

export function formatStream(entries, body) {
  const text = typeof body === "string" ? body : toText(body);
  return `<<${entries} /Length ${text.length}>>\nstream\n${text}\nendstream`;
}

export function formatImage({ width, height, bitDepth = 8 }, entries, body) {
  return formatStream(
    `/Subtype /Image /Width ${width} /Height ${height} /BitsPerComponent ${bitDepth} ${entries}`,
    body,
  );
}

export function formatFlateImage(size, entries, samples) {
  return formatImage(size, `/Filter /FlateDecode ${entries}`, zlib.deflateSync(samples));
}

export async function formatJpegImage(size, entries = "/ColorSpace /DeviceRGB") {
  return formatImage(size, `/Filter /DCTDecode ${entries}`, await createJpeg(size));
}

/** Appends `objects`, keyed by number, and their cross-reference table. Null deletes an object. */
export function appendSection(previousBytes, objects, trailerEntries = "") {
  let text = toText(previousBytes);
  const previousOffset = /startxref\n(\d+)\n%%EOF\n$/.exec(text)?.[1];
  let table = "xref\n0 1\n0000000000 65535 f \n";
  for (const [number, value] of Object.entries(objects)) {
    table += `${number} 1\n${String(text.length).padStart(10, "0")} 00000 ${value ? "n" : "f"} \n`;
    if (value) text += `${number} 0 obj\n${value}\nendobj\n`;
  }
  const previousEntry = previousOffset ? `/Prev ${previousOffset}` : "";
  const trailer = `trailer\n<</Size 1000 /Root 1 0 R ${previousEntry} ${trailerEntries}>>\n`;
  return toBytes(`${text}${table}${trailer}startxref\n${text.length}\n%%EOF\n`);
}

/**
 * Builds a one-page PDF from objects 1 to 4 and `objects`. /A and /B name objects 10 and 11. An
 * unreachable object makes sure that a rewrite is smaller, and so is the output.
 */
export function buildPdf({
  objects = {},
  content = "q 144 0 0 108 0 0 cm /A Do Q",
  catalog = "",
  page = "",
  trailer = "",
} = {}) {
  const baseObjects = {
    1: `<</Type /Catalog /Pages 2 0 R ${catalog}>>`,
    2: "<</Type /Pages /Kids [3 0 R] /Count 1 /MediaBox [0 0 595 842] /Resources <</XObject <</A 10 0 R /B 11 0 R>>>>>>",
    3: `<</Type /Page /Parent 2 0 R /Contents 4 0 R ${page}>>`,
    4: formatStream("", content),
    5: `(${"unreachable ".repeat(60)})`,
  };
  return appendSection(toBytes("%PDF-1.4\n"), { ...baseObjects, ...objects }, trailer);
}

/** Each page is 4 by 3 inches and holds a different JPEG at 200 dpi. */
export async function buildScanPdf(pageCount) {
  const objects = {};
  const kids = [];
  for (let index = 0; index < pageCount; index++) {
    const number = 20 + index * 2;
    kids.push(`${number} 0 R`);
    objects[number] =
      `<</Type /Page /Parent 2 0 R /Contents 4 0 R /Resources <</XObject <</A ${number + 1} 0 R>>>>>>`;
    objects[number + 1] = await formatJpegImage({ width: 800, height: 600, seed: index + 1 });
  }
  objects[2] = `<</Type /Pages /Kids [${kids.join(" ")}] /Count ${pageCount} /MediaBox [0 0 288 216]>>`;
  return buildPdf({ objects, content: "288 0 0 216 0 0 cm /A Do" });
}

export function replaceInPdf(bytes, pattern, replacement) {
  return toBytes(toText(bytes).replace(pattern, replacement));
}
