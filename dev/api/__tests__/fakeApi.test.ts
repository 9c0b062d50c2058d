import axios from "axios";
import sharp from "sharp";

import { createHttpClient, startModel } from "../../../server/src/__tests__/support/model";
import { addCleanup } from "../../../server/src/__tests__/support/cleanup";
import { readModelConfig } from "../../../server/src/config";
import { buildFakeApi } from "../buildFakeApi";
import { FIXTURE_DIRECTORY } from "../fixtureContent";
import { createRealModelOptions } from "../realModel";

const sharedApi = createHttpClient(process.env.FAKE_API_URL);
const selectMode = (mode) => ({ headers: { "x-fake-mode": mode } });

async function startOwnApi(options) {
  const server = await buildFakeApi(options);
  addCleanup(() => server.close());
  return createHttpClient(await server.listen({ host: "127.0.0.1", port: 0 }));
}

test("generates distinct images in the requested ratio", async () => {
  const response = await sharedApi.generateImages({ aspectRatio: "9:16", count: 4 });

  const { images } = await response.json();
  expect(new Set(images.map((image) => image.base64)).size).toBe(4);
  const metadata = await sharp(Buffer.from(images[3].base64, "base64")).metadata();
  expect(metadata).toMatchObject({ width: 720, height: 1280 });
});

test("picks the artwork that matches the prompt", async () => {
  const artworkStats = await sharp(`${FIXTURE_DIRECTORY}/gallery/watercolor-cat.jpg`).stats();

  const response = await sharedApi.generateImages({ prompt: "two cats", aspectRatio: "1:1" });

  const [image] = (await response.json()).images;
  const imageStats = await sharp(Buffer.from(image.base64, "base64")).stats();
  expect(imageStats.channels[0].mean).toBeCloseTo(artworkStats.channels[0].mean, -1);
});

test("builds image URLs from the address that the client used", async () => {
  const { data: items } = await axios.get(`${sharedApi.baseUrl}/gallery`, {
    headers: { host: "192.168.1.20:8787" },
    proxy: false,
  });

  expect(new URL(items[0].imageUrl).origin).toBe("http://192.168.1.20:8787");
});

test.each([
  ["safety_blocked", 422],
  ["rate_limited", 429],
  ["timeout", 504],
  ["bad_response", 502],
  ["invalid_request", 400],
])("the mode %s answers %i", async (code, expectedStatus) => {
  const response = await sharedApi.generateImages({}, selectMode(code));

  expect(response.status).toBe(expectedStatus);
  expect(await response.json()).toEqual({ error: { code } });
});

test("the partial mode returns half of a batch", async () => {
  const response = await sharedApi.generateImages({ count: 4 }, selectMode("partial"));

  expect((await response.json()).images).toHaveLength(2);
});

test("the global switch applies to later requests", async () => {
  const api = await startOwnApi();

  await api.postJson("/fake/mode", { mode: "empty_feed" });

  expect(await api.getJson("/gallery")).toEqual([]);
});

test.each([
  ["http://localhost:8082", true],
  ["http://192.168.1.20:8082", true],
  ["https://site.example", false],
])("CORS for the origin %s is %s", async (origin, isAllowed) => {
  const response = await sharedApi.sendRequest("/posts", { headers: { origin } });

  expect(response.headers.has("access-control-allow-origin")).toBe(isAllowed);
});

test("the real model is called only up to the daily limit", async () => {
  const model = await startModel();
  const options = createRealModelOptions(readModelConfig(model.environment), 2);
  const api = await startOwnApi({ ...options, logger: undefined });

  await api.generateImages({ count: 2 });
  await api.generateImages({ count: 1 });

  expect(model.requests).toHaveLength(2);
});
