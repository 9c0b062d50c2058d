import { buildPdf, formatStream } from "./support/buildPdf";
import {
  loadPdf,
  readCatalogValue,
  readPageValue,
  readStreamBytes,
  readXObjects,
} from "./support/readPdf";
import { compressBytes } from "./support/testEngine";
import { createNoise } from "./support/testImages";

const TEXT_CONTENT = "BT /F1 12 Tf (Selectable text) Tj ET 0 0 m 9 9 l S\n".repeat(200);

const rewritePdf = async (parts) => (await compressBytes(buildPdf(parts))).bytes;

describe("preserves", () => {
  test("text and vectors", async () => {
    const bytes = await rewritePdf({ content: TEXT_CONTENT });

    expect(String(readStreamBytes(await readPageValue(bytes, "Contents")))).toBe(TEXT_CONTENT);
  });

  test.each([
    ["links", { page: "/Annots [<</A 12 0 R>>]" }, "URI", "Pages/Kids/0/Annots/0/A"],
    ["outlines", { catalog: "/Outlines <</First 12 0 R>>" }, "Title", "Outlines/First"],
    ["form values", { catalog: "/AcroForm <</Fields [12 0 R]>>" }, "V", "AcroForm/Fields/0"],
    ["tags", { catalog: "/StructTreeRoot <</K 12 0 R>>" }, "Alt", "StructTreeRoot/K"],
  ])("%s", async (_feature, parts, key, path) => {
    const bytes = await rewritePdf({ ...parts, objects: { 12: `<</${key} (kept)>>` } });

    expect(String(await readCatalogValue(bytes, `${path}/${key}`))).toBe("(kept)");
  });

  test("attachments", async () => {
    const bytes = await rewritePdf({
      catalog: "/Names <</EmbeddedFiles <</Names [(a) <</EF <</F 12 0 R>>>>]>>>>",
      objects: { 12: formatStream("/Type /EmbeddedFile", "endstream\nendobj 1 0 R") },
    });

    const attachment = await readCatalogValue(bytes, "Names/EmbeddedFiles/Names/1/EF/F");
    expect(String(readStreamBytes(attachment))).toBe("endstream\nendobj 1 0 R");
  });

  test("document information", async () => {
    const bytes = await rewritePdf({
      trailer: "/Info 12 0 R",
      objects: { 12: "<</Title (Lease)>>" },
    });

    expect((await loadPdf(bytes)).getTitle()).toBe("Lease");
  });

  test.each([
    ["a string that holds keywords and a reference", "(see 12 0 R (endobj) \\) >> stream\n 5%)"],
    ["names that end like keywords", "[ /endobj /octet-stream ]"],
    ["a value longer than the first read", `(${"long ".repeat(2000)})`],
  ])("%s", async (_kind, value) => {
    const bytes = await rewritePdf({ catalog: "/Extra 12 0 R", objects: { 12: value } });

    expect(String(await readCatalogValue(bytes, "Extra"))).toBe(value);
  });

  test("a reference that a comment interrupts", async () => {
    const bytes = await rewritePdf({
      catalog: "/Extra 12 % (endobj\n0 R",
      objects: { 12: "(kept)" },
    });

    expect(String(await readCatalogValue(bytes, "Extra"))).toBe("(kept)");
  });

  test("a lowercase escape in a stream's dictionary", async () => {
    const bytes = await rewritePdf({ objects: { 4: formatStream("/Extra /Caf#e9", "") } });

    expect(String(await readPageValue(bytes, "Contents/Extra"))).toBe("/Caf#E9");
  });

  test("the plain structure that PDF/A-1 requires", async () => {
    const metadata = formatStream(
      "/Type /Metadata",
      `<pdfaid:part>1</pdfaid:part>${" ".repeat(500)}`,
    );

    const bytes = await rewritePdf({ catalog: "/Metadata 12 0 R", objects: { 12: metadata } });

    expect(String(bytes)).not.toMatch(/ObjStm|FlateDecode|unreachable/);
  });
});

describe("lossless work", () => {
  async function countDistinctXObjects(objects, catalog) {
    return new Set(await readXObjects(await rewritePdf({ objects, catalog }))).size;
  }

  test("drops unreachable objects", async () => {
    const bytes = await rewritePdf({ objects: { 12: formatStream("", createNoise(50_000)) } });

    expect(bytes.length).toBeLessThan(1000);
  });

  test("compresses uncompressed streams", async () => {
    expect((await rewritePdf({ content: TEXT_CONTENT })).length).toBeLessThan(1000);
  });

  test("merges identical streams that refer to identical objects", async () => {
    const objects = {
      10: formatStream("/Extra [12 0 R]", "same"),
      11: formatStream("/Extra [13 0 R]", "same"),
      12: formatStream("", "profile"),
      13: formatStream("", "profile"),
    };

    expect(await countDistinctXObjects(objects)).toBe(1);
  });

  test("keeps apart streams that differ in one byte after the first 8 KB", async () => {
    const objects = {
      10: formatStream("", Buffer.alloc(100_000)),
      11: formatStream("", Buffer.alloc(100_000).fill(1, 70_001, 70_002)),
    };

    expect(await countDistinctXObjects(objects)).toBe(2);
  });

  test.each([
    ["have different dictionaries", "(one)", "(two)"],
    ["belong to different layers of one name", "<</Type /OCG>>", "<</Type /OCG>>"],
    ["refer to circular objects", "[12 0 R]", "[13 0 R]"],
  ])("keeps apart equal bodies that %s", async (_difference, first, second) => {
    const objects = {
      10: formatStream("/OC 12 0 R", "same"),
      11: formatStream("/OC 13 0 R", "same"),
      12: first,
      13: second,
    };

    expect(await countDistinctXObjects(objects)).toBe(2);
  });

  test("keeps apart the appearances of form fields", async () => {
    const appearance = formatStream("/BBox [0 0 9 9]", "/Tx BMC EMC");

    expect(
      await countDistinctXObjects(
        { 10: appearance, 11: appearance },
        "/AcroForm <</Fields [<<>>]>>",
      ),
    ).toBe(2);
  });

  test("returns a copy of a file that rewriting would enlarge", async () => {
    const input = buildPdf({ objects: { 2: "<</Kids [<<>>]>>", 3: null, 4: null, 5: null } });

    expect((await compressBytes(input)).bytes).toEqual(input);
  });
});

describe("signatures", () => {
  const objects = { 12: "<</Type /Sig /ByteRange [0 1 2 3]>>" };
  const SIGNED_FORM = "/AcroForm <</Fields [<</FT /Sig /Kids [<</V 12 0 R>>]>>]>>";

  test.each([
    ["signed", SIGNED_FORM],
    ["certified", "/Perms <</DocMDP 12 0 R>>"],
  ])("refuses a %s PDF", async (_kind, catalog) => {
    await expect(rewritePdf({ catalog, objects })).rejects.toMatchObject({ code: "signed" });
  });

  test("compresses a signed PDF when canBreakSignature is set", async () => {
    const result = await compressBytes(buildPdf({ catalog: SIGNED_FORM, objects }), {
      canBreakSignature: true,
    });

    expect(result.state).toBe("succeeded");
  });

  test("accepts an empty signature field", async () => {
    const result = await compressBytes(
      buildPdf({ catalog: "/AcroForm <</Fields [<</FT /Sig>>]>>" }),
    );

    expect(result.state).toBe("succeeded");
  });

  test("removes Reader usage rights", async () => {
    const bytes = await rewritePdf({ catalog: "/Perms <</UR3 12 0 R>>", objects });

    expect(await readCatalogValue(bytes, "Perms")).toBeUndefined();
  });
});
