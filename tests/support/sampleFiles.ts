/** Generates inputs for the PDF tools. A sample is `{ name, mimeType, buffer }`, as in Playwright. */
import { PDFDocument, PDFHexString, PDFName, PDFString, StandardFonts } from "pdf-lib/cjs";
import sharp from "sharp";

const A4_SIZE_POINTS = [595.28, 841.89];

const NOTE_PAGES = [
  [
    "Waves",
    "A wave carries energy, not matter.",
    "Its speed is frequency times wavelength.",
    "Two waves in phase add up, and two in",
    "opposite phase cancel each other out.",
  ],
  [
    "Heat",
    "Heat flows from hot bodies to cold ones.",
    "Water needs 4.18 J to warm 1 g by 1 K.",
    "While ice melts, its temperature stays",
    "the same until all of it is liquid.",
  ],
  [
    "Optics",
    "Light slows down when it enters glass.",
    "It bends towards the normal as it does.",
    "A convex lens brings parallel rays",
    "together at its focal point.",
  ],
  [
    "Motion",
    "Force equals mass times acceleration.",
    "Momentum is conserved in a collision.",
    "The area under a velocity graph gives",
    "the distance that was travelled.",
  ],
];

const BAR_CHART_SVG = [60, 110, 150, 130, 190]
  .map((height, index) => {
    const fill = index === 4 ? "#dd8a2e" : "#5b84b1";
    return `<rect x="${95 + index * 85}" y="${600 - height}" width="58" height="${height}" fill="${fill}"/>`;
  })
  .join("");
const LINE_CHART_SVG = `<path d="M75 580C140 380 200 560 290 490S400 420 525 410" fill="none" stroke="#c0504d" stroke-width="4"/>`;

function createNoteSvg(pageIndex, width, height) {
  const [title, ...lines] = NOTE_PAGES[pageIndex % NOTE_PAGES.length];
  const linesSvg = lines.map(
    (line, index) => `<text x="70" y="${205 + index * 44}" font-size="21">${line}</text>
      <path d="M70 ${218 + index * 44}h455" stroke="#b9b4a6"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 595 842"
      preserveAspectRatio="none" font-family="serif" fill="#2f2d29">
    <linearGradient id="light" x2="1" y2="1"><stop stop-color="#f6f3ea"/><stop offset="1" stop-color="#ddd7c6"/></linearGradient>
    <rect width="595" height="842" fill="url(#light)"/>
    <text x="70" y="130" font-size="52" font-weight="bold">${pageIndex + 1}. ${title}</text>
    ${linesSvg.join("")}
    ${pageIndex % 2 === 0 ? BAR_CHART_SVG : LINE_CHART_SVG}
    <path d="M72 395v206h455" fill="none" stroke="#6d695f" stroke-width="2"/>
    <text x="70" y="645" font-size="16" font-style="italic">Figure ${pageIndex + 1}. Results of five trials</text>
    <path d="M70 695h455M70 739h455M70 783h455" stroke="#b9b4a6"/>
  </svg>`;
}

/** A photo of a page of notes, with sensor noise. It is about 2.5 MB at a `width` of 2480. */
export async function createNotePhoto({
  pageIndex = 0,
  width = 1240,
  name = `IMG_${2041 + pageIndex}.jpg`,
} = {}) {
  const height = Math.round(width * Math.SQRT2);
  const noise = { type: "gaussian", mean: 246, sigma: 5 };
  const buffer = await sharp(Buffer.from(createNoteSvg(pageIndex, width, height)))
    .composite([
      {
        input: { create: { width: 256, height: 256, channels: 3, noise } },
        tile: true,
        blend: "multiply",
      },
    ])
    .jpeg({ quality: 95 })
    .toBuffer();
  return { name, mimeType: "image/jpeg", buffer };
}

/** A single-color image, which a test can identify in a PDF by its pixels. */
export async function createSolidImage({ name, color, width = 300, height = 400 }) {
  const image = sharp({ create: { width, height, channels: 3, background: color } });
  return { name, mimeType: "image/png", buffer: await image.png().toBuffer() };
}

async function savePdf(name, pdf) {
  const bytes = await pdf.save({ useObjectStreams: false });
  return { name, mimeType: "application/pdf", buffer: Buffer.from(bytes) };
}

async function buildScan(pageCount, width) {
  const pdf = await PDFDocument.create();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const { buffer } = await createNotePhoto({ pageIndex, width });
    const page = pdf.addPage(A4_SIZE_POINTS);
    page.drawImage(await pdf.embedJpg(new Uint8Array(buffer)), page.getSize());
  }
  return pdf;
}

/** Photographed pages. The defaults give about 5 MB. */
export async function createScanPdf({ name = "Scan.pdf", pageCount = 2, width = 2480 } = {}) {
  return savePdf(name, await buildScan(pageCount, width));
}

/** A scan with a signed signature field. The signature's bytes are zeros. */
export async function createSignedPdf({ name = "Contract.pdf", width = 2480 } = {}) {
  const pdf = await buildScan(1, width);
  const { context, catalog } = pdf;
  const signature = context.obj({
    Type: "Sig",
    ByteRange: [0, 100, 200, 100],
    Contents: PDFHexString.of("00".repeat(49)),
  });
  const field = context.obj({
    FT: "Sig",
    T: PDFString.of("Signature"),
    V: context.register(signature),
  });
  catalog.set(
    PDFName.of("AcroForm"),
    context.obj({ Fields: [context.register(field)], SigFlags: 3 }),
  );
  return savePdf(name, pdf);
}

async function buildTextDocument(pageCount) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.TimesRoman);
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const text = [`Page ${pageNumber}`, ...NOTE_PAGES.flat()].join("\n");
    pdf.addPage(A4_SIZE_POINTS).drawText(text, { x: 70, y: 770, size: 14, font });
  }
  return pdf;
}

/** Text only, at about 1 KB a page. */
export async function createTextPdf({ name = "Essay.pdf", pageCount = 20 } = {}) {
  return savePdf(name, await buildTextDocument(pageCount));
}

/** Declares encryption in its trailer, which is all that a reader checks before it refuses. */
export async function createEncryptedPdf({ name = "Bank statement.pdf" } = {}) {
  const pdf = await buildTextDocument(1);
  const { context } = pdf;
  context.trailerInfo.Encrypt = context.register(
    context.obj({ Filter: "Standard", V: 1, R: 2, P: -4 }),
  );
  return savePdf(name, pdf);
}

/** Writes `samples` to the cache directory and returns them as a picker does. */
export function writePickedFiles({ fileSystem, createUuid }, samples) {
  return samples.map(({ name, buffer }) => {
    const uri = fileSystem.getCacheUri(`picked/${createUuid()}`);
    const writer = fileSystem.openWriter(uri);
    writer.writeBytes(buffer);
    writer.close();
    return { uri, name, sizeBytes: buffer.length, isTemporaryCopy: true };
  });
}
