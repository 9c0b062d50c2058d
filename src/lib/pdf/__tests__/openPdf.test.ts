import fs from "node:fs";
import { fileURLToPath } from "node:url";
import zlib from "node:zlib";

import { inspectPdf } from "../compress/inspectPdf";
import {
  appendSection,
  buildPdf,
  buildScanPdf,
  formatJpegImage,
  formatStream,
  replaceInPdf,
  toBytes,
  toText,
} from "./support/buildPdf";
import { loadPdf, readCatalogValue, readPageValue, readStreamBytes } from "./support/readPdf";
import { compressBytes, createTestEngine, readUri, writeInput } from "./support/testEngine";
import { QUADRANT_COLORS, readQuadrantColors } from "./support/testImages";

const CONTENT = "(original) Tj";
const input = buildPdf({ content: CONTENT, catalog: "/Extra 12 0 R", objects: { 12: "(old)" } });

async function readRewrittenContent(bytes) {
  return String(
    readStreamBytes(await readPageValue((await compressBytes(bytes)).bytes, "Contents")),
  );
}

const readRewrittenExtra = async (bytes) =>
  (await readCatalogValue((await compressBytes(bytes)).bytes, "Extra"))?.toString();

function inspectUri(uri, { services, context } = createTestEngine()) {
  return inspectPdf(services, context, uri);
}

describe("cross-reference", () => {
  test("takes the newest version of an updated object", async () => {
    expect(await readRewrittenExtra(appendSection(input, { 12: "(new)" }))).toBe("(new)");
  });

  test("does not restore a deleted object", async () => {
    expect(await readRewrittenExtra(appendSection(input, { 12: null }))).toBeUndefined();
  });

  test("finds an object that a hybrid file lists only in its stream", async () => {
    const objects = {
      12: null,
      13: formatStream("/Type /XRef /W [1 1 1] /Index [12 1]", "\x02\x0e\x00"),
      14: formatStream("/Type /ObjStm /N 1 /First 5", "12 0 (packed)"),
    };

    expect(
      await readRewrittenExtra(appendSection(input, objects, `/XRefStm ${input.length}`)),
    ).toBe("(packed)");
  });

  test("reads back its own object streams", async () => {
    const { outputUri } = await compressBytes(await buildScanPdf(2));

    expect(await inspectUri(outputUri)).toMatchObject({ pageCount: 2 });
  });

  test("resolves an indirect Length", async () => {
    const objects = { 4: "<</Length 12 0 R>>\nstream\n(endstream) Tj\nendstream", 12: "14" };

    expect(await readRewrittenContent(buildPdf({ objects }))).toBe("(endstream) Tj");
  });
});

describe("recovers from", () => {
  test.each([
    ["bytes before the header", /^/, "HTTP/1.1 200 OK\r\n\r\n"],
    ["bytes after the end", /$/, "\0".repeat(10_000)],
    ["shifted offsets", "1 0 obj", "% inserted\n1 0 obj"],
    ["a wrong startxref", /startxref\n\d+/, "startxref\n3"],
    ["a missing table", /xref.*(?=trailer)/s, ""],
    ["a wrong Length", "/Length 13", "/Length 99"],
    ["a missing last endobj", "endobj\nxref", "      \nxref"],
    ["a missing endobj", "endobj", "      "],
    ["a section that is its own Prev", /\/Size(.*startxref\n(\d+))/s, "/Prev $2 /Size$1"],
  ])("%s", async (_fault, pattern, replacement) => {
    expect(await readRewrittenContent(replaceInPdf(input, pattern, replacement))).toBe(CONTENT);
  });

  test("a wrong startxref in a file with object streams", async () => {
    const packed = await (
      await loadPdf(
        buildPdf({ content: CONTENT, objects: { 6: formatStream("", "x".repeat(900)) } }),
      )
    ).save();

    expect(await readRewrittenContent(replaceInPdf(packed, /startxref\n\d+/, "startxref\n3"))).toBe(
      CONTENT,
    );
  });

  test("a wrong startxref, without reading the objects of an attached PDF", async () => {
    const attachment = toText(
      buildPdf({ content: "(attached) Tj", objects: { 12: "(attached)" } }),
    );
    const objects = {
      13: `<</Length 14 0 R>>\nstream\n${attachment}\nendstream`,
      14: `${attachment.length}`,
    };
    const damaged = replaceInPdf(appendSection(input, objects), /\d+(?=\n%%EOF\n$)/, "3");

    expect(await readRewrittenExtra(damaged)).toBe("(old)");
  });

  test("page content that inflates past the limit", async () => {
    const objects = {
      4: formatStream("/Filter /FlateDecode", zlib.deflateSync(Buffer.alloc(40_000_000, " "))),
      10: await formatJpegImage({ width: 400, height: 300 }),
    };

    expect(await compressBytes(buildPdf({ objects }))).toMatchObject({ state: "succeeded" });
  });
});

describe("rejects", () => {
  test.each([
    ["an empty file", toBytes("")],
    ["a file of another type", toBytes("<html></html>")],
    ["a truncated file", input.subarray(0, 300)],
    ["a circular page tree", buildPdf({ objects: { 3: "<</Kids [2 0 R]>>" } })],
    ["a missing page", buildPdf({ objects: { 3: null } })],
    [
      "a stream that is its own Length",
      buildPdf({ objects: { 4: "<</Length 4 0 R>>\nstream\n" } }),
    ],
    ["absurd nesting", buildPdf({ page: `/Extra ${"[".repeat(100_000)}` })],
  ])("%s as invalid_pdf", async (_fault, bytes) => {
    await expect(compressBytes(bytes)).rejects.toMatchObject({ code: "invalid_pdf" });
  });

  test.each([
    ["intact", "startxref"],
    ["damaged", ""],
  ])("an %s file with an Encrypt entry, even without a user password", async (_state, keyword) => {
    const encrypted = replaceInPdf(
      buildPdf({ trailer: "/Encrypt <</Filter /Standard>>" }),
      "startxref",
      keyword,
    );

    await expect(inspectUri(writeInput(encrypted))).rejects.toMatchObject({ code: "encrypted" });
  });

  test("a file over 200 MB without opening it", async () => {
    const uri = writeInput(input);
    fs.truncateSync(fileURLToPath(uri), 200_000_001);
    const engine = createTestEngine();
    const openReader = jest.spyOn(engine.services.fileSystem, "openReader");

    await expect(inspectUri(uri, engine)).rejects.toMatchObject({ code: "too_large" });

    expect(openReader).not.toHaveBeenCalled();
  });

  test("a missing file", async () => {
    await expect(inspectUri(`${writeInput("")}.missing`)).rejects.toMatchObject({
      code: "missing_file",
    });
  });
});

describe("inspectPdf", () => {
  test("describes a signed text document", async () => {
    const signed = buildPdf({ catalog: "/AcroForm <</Fields [<</V <</ByteRange [0 1]>>>>]>>" });

    expect(await inspectUri(writeInput(signed))).toEqual({
      pageCount: 1,
      isSigned: true,
      thumbnailUri: null,
    });
  });

  test("makes a thumbnail of a scan", async () => {
    const { thumbnailUri } = await inspectUri(writeInput(await buildScanPdf(1)));

    expect(await readQuadrantColors(readUri(thumbnailUri))).toEqual(QUADRANT_COLORS);
  });
});
