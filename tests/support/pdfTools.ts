import fs from "node:fs";
import { fileURLToPath } from "node:url";

import { screen, waitFor } from "@testing-library/react-native";
import { PDFDict, PDFDocument, PDFName } from "pdf-lib/cjs";
import sharp from "sharp";

import { pressButton } from "./interactions";
import { renderApp } from "./renderApp";
import { createSolidImage, writePickedFiles } from "./sampleFiles";

const CHANNEL_COLORS = ["red", "green", "blue"];

export const findButton = (name) => screen.findByRole("button", { name });

/** Returns red.png, green.png and blue.png. */
export function createColorImages() {
  return Promise.all(
    CHANNEL_COLORS.map((color) => createSolidImage({ name: `${color}.png`, color })),
  );
}

/** Opens Images to PDF and picks `samples`. */
export async function renderWithImages(samples) {
  const result = await renderApp({ route: "/images-to-pdf" });
  const { services } = result;
  services.imagePicker.pickPhotos.mockResolvedValueOnce(writePickedFiles(services, samples));
  await pressButton("Choose photos");
  await findButton("Export PDF");
  await waitFor(() => expect(screen.queryByText(/^Adding/)).not.toBeOnTheScreen());
  return result;
}

/** Opens the compressor and picks `samples`. */
export async function renderWithPdfs(samples) {
  const result = await renderApp({ route: "/compressor" });
  const { services } = result;
  services.documentPicker.pickPdfs.mockResolvedValueOnce(writePickedFiles(services, samples));
  await pressButton("Choose PDFs");
  await findButton("Start");
  await waitFor(() => expect(screen.queryAllByText("Reading…").length).toBe(0));
  return result;
}

/** Holds every job at its next image decode, until the returned function is called. */
export function pauseDecoding({ imageCodec }) {
  const { decodeImage } = imageCodec;
  let resumeDecoding;
  const resumed = new Promise((resolve) => (resumeDecoding = resolve));
  imageCodec.decodeImage = (...parameters) => resumed.then(() => decodeImage(...parameters));
  return resumeDecoding;
}

/** Returns each page's size in whole points, and the strongest color channel of its image. */
export async function readPdfPages(uri) {
  const pdf = await PDFDocument.load(new Uint8Array(fs.readFileSync(fileURLToPath(uri))));
  const pages = pdf.getPages().map(async (page) => {
    const [imageRef] = page.node.Resources().lookup(PDFName.of("XObject"), PDFDict).values();
    const { channels } = await sharp(Buffer.from(pdf.context.lookup(imageRef).contents)).stats();
    const means = channels.map((channel) => channel.mean);
    const color = CHANNEL_COLORS[means.indexOf(Math.max(...means))];
    return { width: Math.round(page.getWidth()), height: Math.round(page.getHeight()), color };
  });
  return Promise.all(pages);
}
