import { setImmediate } from "node:timers/promises";

import { createTestServices, listStoredFiles } from "../../../../tests/support/testServices";
import { createFeedImageCache } from "../feedImageCache";
import { resolveFeedImage } from "../feedImages";

const JPEG_BASE64 = "/9j/2Q==";
const IMAGE_PATH = `/images/${"a".repeat(32)}`;

const createSource = (name) => ({ url: `https://api.example/${name}`, fileName: `${name}.jpg` });

const rejectOnAbort = (signal) =>
  new Promise((_resolve, reject) =>
    signal.addEventListener("abort", () => reject(new Error("aborted"))),
  );

/** Each download writes `base64`, then ends as `finishDownload` does. */
function createCache({ base64 = JPEG_BASE64, finishDownload = async () => undefined } = {}) {
  const services = createTestServices();
  const downloadFile = jest.fn((_url, uri, signal) => {
    services.fileSystem.writeBase64(uri, base64);
    return finishDownload(signal);
  });
  services.fileSystem.downloadFile = downloadFile;
  return { services, downloadFile, cache: createFeedImageCache(services) };
}

afterEach(() => jest.useRealTimers());

test("resolves the thumbnail of an API under a path prefix", () => {
  const imageUrl = `https://api.example/v1${IMAGE_PATH}/full.jpg`;

  expect(resolveFeedImage("https://api.example", imageUrl, "thumbnail").url).toBe(
    `https://api.example/v1${IMAGE_PATH}/thumbnail.jpg`,
  );
});

test.each([
  `https://api.example.other.example${IMAGE_PATH}/full.jpg`,
  `https://api.example@other.example${IMAGE_PATH}/full.jpg`,
  `http://api.example${IMAGE_PATH}/full.jpg`,
  "https://api.example/images/../full.jpg",
])("does not resolve %s", (imageUrl) => {
  expect(resolveFeedImage("https://api.example", imageUrl, "full")).toBeNull();
});

test("downloads an image once", async () => {
  const { cache, downloadFile } = createCache();

  await Promise.all([cache.loadImage(createSource("a")), cache.loadImage(createSource("a"))]);
  await cache.loadImage(createSource("a"));

  expect(downloadFile).toHaveBeenCalledTimes(1);
});

test.each([
  ["is interrupted", { finishDownload: () => Promise.reject(new Error("connection lost")) }],
  ["is not a JPEG", { base64: btoa("<html>") }],
])("leaves no file when a download %s", async (_description, options) => {
  const { cache, services } = createCache(options);

  await cache.prefetchImages([createSource("a")]);

  expect(listStoredFiles(services)).toEqual([]);
});

test("aborts a download after 30 seconds", async () => {
  const { cache } = createCache({ finishDownload: rejectOnAbort });
  jest.useFakeTimers();
  const resultPromise = cache.loadImage(createSource("a")).catch((error) => error.message);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(await resultPromise).toBe("aborted");
});

test("a visible image does not wait for queued prefetches", async () => {
  const { cache, downloadFile } = createCache({ finishDownload: rejectOnAbort });
  cache.prefetchImages([..."abcdefgh"].map(createSource));
  await setImmediate();

  cache.loadImage(createSource("h")).catch(() => undefined);
  await setImmediate();
  await cache.clearImages();

  expect(downloadFile.mock.calls.map(([url]) => url.at(-1))).toEqual(["a", "b", "h"]);
});

test("clearing during a prefetch leaves no file", async () => {
  const { cache, services } = createCache({ finishDownload: () => setImmediate() });
  const prefetch = cache.prefetchImages([..."abcdefgh"].map(createSource));
  await cache.loadImage(createSource("a"));

  await cache.clearImages();
  await prefetch;

  expect(listStoredFiles(services)).toEqual([]);
});
