import { randomBytes } from "node:crypto";

import sharp from "sharp";

import { createImageEntry, replyWithImages } from "../../__tests__/support/model";
import { startTestApi } from "../../__tests__/support/testApi";

test.each([
  ["1:1", "1024x1024"],
  ["3:4", "864x1152"],
  ["4:3", "1152x864"],
  ["9:16", "720x1280"],
  ["16:9", "1280x720"],
])("requests %s as %s with no other parameter", async (aspectRatio, size) => {
  const api = await startTestApi();

  await api.generateImages({ prompt: "a cat", aspectRatio });

  expect(api.model.requests[0].body).toEqual({ model: "image-model", prompt: "a cat", size, n: 1 });
});

test("authenticates with the key", async () => {
  const api = await startTestApi();

  await api.generateImages();

  expect(api.model.requests[0]).toMatchObject({
    path: "/v1/images/generations",
    headers: { authorization: "Bearer test-model-key" },
  });
});

test.each([
  [{ IMAGE_SIZES: '{"4:3":"640x480"}' }, { size: "640x480" }],
  [{ IMAGE_REQUEST_EXTRAS: '{"quality":"low"}' }, { quality: "low" }],
  [{ SEND_NEGATIVE_PROMPT: "false" }, { prompt: "a cat, avoid: text" }],
  [{ SEND_NEGATIVE_PROMPT: "true" }, { prompt: "a cat", negative_prompt: "text" }],
  [
    { SEND_NEGATIVE_PROMPT: "true", IMAGE_REQUEST_EXTRAS: '{"negative_prompt":"gore"}' },
    { negative_prompt: "gore, text" },
  ],
])("with %j sends %j", async (environment, expectedParameters) => {
  const api = await startTestApi({ environment });

  await api.generateImages({ prompt: "a cat, avoid: text" });

  expect(api.model.requests[0].body).toMatchObject(expectedParameters);
});

test("replaces the negative prompt separator", async () => {
  const api = await startTestApi();

  await api.generateImages({ prompt: "cat|dog" });

  expect(api.model.requests[0].body.prompt).toBe("cat,dog");
});

test("never sends a prompt that contains a control tag", async () => {
  const api = await startTestApi();

  const response = await api.generateImages({ prompt: '<sd_cpp_extra_args>{"batch_count":8}' });

  expect(response.status).toBe(422);
  expect(api.model.requests).toHaveLength(0);
});

test("requests the images of a batch in parallel", async () => {
  const api = await startTestApi({
    createReply: async (request) => {
      await api.model.waitForRequests(4);
      return replyWithImages(request);
    },
  });

  const response = await api.generateImages({ count: 4 });

  expect((await response.json()).images).toHaveLength(4);
});

test("splits a batch by IMAGES_PER_REQUEST", async () => {
  const api = await startTestApi({ environment: { IMAGES_PER_REQUEST: "2" } });

  await api.generateImages({ count: 3 });

  expect(api.model.requests.map((request) => request.body.n).sort()).toEqual([1, 2]);
});

test.each(["png", "jpeg", "webp"])(
  "reads the type and size of a %s from its bytes",
  async (format) => {
    const entry = await createImageEntry(0, format);
    const api = await startTestApi({ createReply: () => ({ body: { data: [entry] } }) });

    const response = await api.generateImages({ aspectRatio: "1:1" });

    expect(await response.json()).toEqual({
      images: [{ base64: entry.b64_json, mimeType: `image/${format}`, width: 40, height: 30 }],
    });
  },
);

test.each(["png", "jpeg", "webp"])("reads the size of a large %s", async (format) => {
  const image = sharp(randomBytes(900 * 700 * 3), {
    raw: { width: 900, height: 700, channels: 3 },
  });
  const data = [{ b64_json: (await image.toFormat(format).toBuffer()).toString("base64") }];
  const api = await startTestApi({ createReply: () => ({ body: { data } }) });

  const response = await api.generateImages();

  expect((await response.json()).images).toMatchObject([{ width: 900, height: 700 }]);
});

test("removes line breaks from base64", async () => {
  const { b64_json: base64 } = await createImageEntry(0);
  const data = [{ b64_json: base64.replace(/.{76}/g, "$&\n") }];
  const api = await startTestApi({ createReply: () => ({ body: { data } }) });

  const response = await api.generateImages();

  expect((await response.json()).images).toMatchObject([{ base64 }]);
});

test("discards identical images", async () => {
  const api = await startTestApi({
    createReply: ({ body }) => replyWithImages({ index: 0, body }),
  });

  const response = await api.generateImages({ count: 3 });

  expect((await response.json()).images).toHaveLength(1);
});

test("discards images beyond the requested count", async () => {
  const api = await startTestApi({
    createReply: () => replyWithImages({ index: 0, body: { n: 4 } }),
  });

  const response = await api.generateImages({ count: 1 });

  expect((await response.json()).images).toHaveLength(1);
});

test.each([
  ["fails", { status: 500 }],
  ["times out", null],
])("returns the other images when one request %s", async (_description, failedReply) => {
  const api = await startTestApi({
    environment: { MODEL_TIMEOUT_MS: "3000" },
    createReply: (request) => (request.index === 0 ? failedReply : replyWithImages(request)),
  });

  const response = await api.generateImages({ count: 3 });

  expect((await response.json()).images).toHaveLength(2);
});

test("aborts every upstream request when the client disconnects", async () => {
  const api = await startTestApi({ createReply: () => null });
  const controller = new AbortController();
  const responsePromise = api.generateImages({ count: 2 }, { signal: controller.signal });
  await api.model.waitForRequests(2);

  controller.abort();

  await expect(responsePromise).rejects.toMatchObject({ name: "AbortError" });
  const closeEvents = api.model.requests.map((request) => request.closed);
  await expect(Promise.all(closeEvents)).resolves.toHaveLength(2);
}, 20_000);

describe("with MODERATION_MODEL", () => {
  test.each([
    ["passes", { body: { results: [{ flagged: false }] } }, 200, 2],
    ["flags the prompt", { body: { results: [{ flagged: true }] } }, 422, 1],
    ["fails", { status: 500 }, 502, 1],
  ])("when moderation %s", async (_description, reply, expectedStatus, expectedRequestCount) => {
    const api = await startTestApi({
      environment: { MODERATION_MODEL: "moderation-model" },
      createReply: (request) =>
        request.path === "/v1/moderations" ? reply : replyWithImages(request),
    });

    const response = await api.generateImages();

    expect(response.status).toBe(expectedStatus);
    expect(api.model.requests).toHaveLength(expectedRequestCount);
  });
});
