import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import { createNodeEngine } from "../../../../../dev/pdf/nodeEngine";
import { compressPdf } from "../../compress/compressPdf";
import { convertImagesToPdf } from "../../convert/convertImages";

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "sparkfold-pdf-test-"));
afterAll(() => fs.rmSync(temporaryDirectory, { recursive: true }));

export const DEFAULT_OPTIONS = {
  pageSize: "A4",
  orientation: "auto",
  margin: "none",
  quality: "high",
};

let inputCount = 0;

export function writeInput(bytes, extension = "bin") {
  const filePath = path.join(temporaryDirectory, `input-${inputCount++}.${extension}`);
  fs.writeFileSync(filePath, bytes);
  return pathToFileURL(filePath).href;
}

export const readUri = (uri) => fs.readFileSync(fileURLToPath(uri));

/** Adds each decoded image and file handle to `openResources` until it is released or closed. */
function trackResources(engine) {
  const { imageCodec, fileSystem } = engine.services;

  function trackResource(resource, releaseMethod) {
    engine.openResources.add(resource);
    const releaseResource = () => {
      engine.openResources.delete(resource);
      resource[releaseMethod]();
    };
    return { ...resource, [releaseMethod]: releaseResource };
  }

  const trackImage = (image) => ({
    ...trackResource(image, "release"),
    rotate: async (degrees) => trackImage(await image.rotate(degrees)),
    async resize(size) {
      engine.resizeRatios.push(image.width / size.width);
      return trackImage(await image.resize(size));
    },
    async encode(options) {
      const output = await image.encode(options);
      const bytes = await engine.transformCodecOutput(readUri(output.uri));
      fs.writeFileSync(fileURLToPath(output.uri), bytes);
      return output;
    },
  });

  const { decodeImage } = imageCodec;
  const { openReader, openWriter } = fileSystem;
  imageCodec.decodeImage = jest.fn(async (uri, edge) => trackImage(await decodeImage(uri, edge)));
  fileSystem.openReader = (uri) => trackResource(openReader(uri), "close");
  fileSystem.openWriter = (uri) => trackResource(openWriter(uri), "close");
}

/** Replace `transformCodecOutput` to imitate a phone's encoder. */
export function createTestEngine() {
  const rootDirectory = fs.mkdtempSync(path.join(temporaryDirectory, "engine-"));
  const nodeEngine = createNodeEngine(rootDirectory);
  const engine = {
    ...nodeEngine,
    context: { ...nodeEngine.context, reportProgress: jest.fn() },
    openResources: new Set(),
    resizeRatios: [],
    transformCodecOutput: (bytes) => bytes,
    listFileUris: () =>
      [...fs.readdirSync(rootDirectory, { recursive: true, withFileTypes: true })]
        .filter((entry) => entry.isFile())
        .map((entry) => pathToFileURL(path.join(entry.parentPath, entry.name)).href)
        .sort(),
  };
  trackResources(engine);
  return engine;
}

export function fillDisk({ services: { fileSystem } }) {
  const { openWriter } = fileSystem;
  fileSystem.openWriter = (uri) => ({
    ...openWriter(uri),
    writeBytes() {
      throw new Error("ENOSPC: no space left on device");
    },
  });
}

export function cancelAtPercent({ context, abortController }, minPercent) {
  context.reportProgress.mockImplementation(({ percent }) => {
    if (percent >= minPercent) abortController.abort();
  });
}

export const listProgress = ({ context }) =>
  context.reportProgress.mock.calls.map(([progress]) => progress);

/** Uses the High preset unless `preset` or `targetBytes` is given. */
export async function compressBytes(
  inputBytes,
  { engine = createTestEngine(), preset = "high", targetBytes = 0, canBreakSignature = false } = {},
) {
  const goal = targetBytes ? { targetBytes } : { preset };
  const request = { inputUri: writeInput(inputBytes), goal, canBreakSignature };
  const result = await compressPdf(engine.services, engine.context, request);
  return { ...result, inputUri: request.inputUri, bytes: readUri(result.outputUri) };
}

export function createConversionRequest(
  files,
  { rotation = 0, targetBytes = null, ...options } = {},
) {
  const images = files.map((bytes) => ({ uri: writeInput(bytes), rotation }));
  return { images, options: { ...DEFAULT_OPTIONS, ...options }, targetBytes };
}

export async function convertFiles(files, { engine = createTestEngine(), ...settings } = {}) {
  const request = createConversionRequest(files, settings);
  const result = await convertImagesToPdf(engine.services, engine.context, request);
  return { ...result, bytes: readUri(result.outputUri) };
}
