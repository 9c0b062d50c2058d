import fc from "fast-check";

import { inspectPdf } from "../compress/inspectPdf";
import { appendSection, buildPdf, formatFlateImage, formatJpegImage } from "./support/buildPdf";
import { loadPdf } from "./support/readPdf";
import { compressBytes, createTestEngine } from "./support/testEngine";
import { createSamples } from "./support/testImages";

const RUN_OPTIONS = { seed: 20_240_229, numRuns: 80, timeout: 10_000 };
const ACCEPTED_OUTCOMES = ["valid", "invalid_pdf"];
const SIZE = { width: 26, height: 24 };

async function buildTablePdf() {
  const objects = {
    10: await formatJpegImage({ width: 48, height: 48 }),
    11: formatFlateImage(SIZE, "/ColorSpace /DeviceRGB", createSamples(SIZE)),
  };
  const original = buildPdf({
    objects,
    content: "9 0 0 9 0 0 cm /A Do /B Do",
    catalog: "/Extra 12 0 R",
  });
  return appendSection(original, { 12: "<</Title (updated)>>" });
}

const buildPackedPdf = async () => Buffer.from(await (await loadPdf(await buildTablePdf())).save());

/** Returns "valid" for a readable output that is no larger, else the error code or the fault. */
async function getOutcome(bytes) {
  const engine = createTestEngine();
  const result = await compressBytes(bytes, { engine }).catch((error) => ({ error }));
  if (engine.openResources.size > 0) return "leaked a resource";
  if ("error" in result) return result.error.code ?? String(result.error);
  if (result.outputBytes > bytes.length) return "enlarged";

  const { pageCount } = await inspectPdf(engine.services, engine.context, result.outputUri);
  return pageCount === result.pageCount ? "valid" : "lost pages";
}

describe.each([
  ["a table", buildTablePdf],
  ["object streams", buildPackedPdf],
])("a file with %s gives a valid result or a typed error", (_structure, buildOriginal) => {
  async function checkDamagedFiles(createDamage) {
    const original = await buildOriginal();
    const damagedFiles = createDamage(original, fc.nat(original.length - 1).noBias());
    const property = fc.asyncProperty(damagedFiles, async (bytes) => {
      expect(ACCEPTED_OUTCOMES).toContain(await getOutcome(bytes));
    });
    await fc.assert(property, RUN_OPTIONS);
  }

  test("when it is truncated", () =>
    checkDamagedFiles((original, offsets) => offsets.map((end) => original.subarray(0, end))));

  test("when bytes are overwritten", () =>
    checkDamagedFiles((original, offsets) =>
      fc
        .array(fc.tuple(offsets, fc.nat(255)), { minLength: 1, maxLength: 12 })
        .map((edits) =>
          edits.reduce(
            (bytes, [offset, byte]) => bytes.fill(byte, offset, offset + 1),
            Buffer.from(original),
          ),
        ),
    ));

  test("when a number is replaced", () =>
    checkDamagedFiles((original) => {
      const text = original.toString("latin1");
      const numbers = fc.constantFrom(...text.matchAll(/(?<=[ [\n])\d+/g));
      const replacements = fc.constantFrom("0", "1", "2", "-1", "0.5", "99999999999", "(", "2 0 R");
      return fc
        .tuple(numbers, replacements)
        .map(([match, replacement]) =>
          Buffer.from(
            text.slice(0, match.index) + replacement + text.slice(match.index + match[0].length),
            "latin1",
          ),
        );
    }));
});
