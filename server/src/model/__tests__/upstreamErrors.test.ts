import { startTestApi } from "../../__tests__/support/testApi";
import { IMAGE_FAILURES } from "../../__tests__/support/upstreamReplies";
import { createImageEntry, replyWithImages } from "../../__tests__/support/model";
import { classifyUpstreamError } from "../upstreamErrors";

afterEach(() => jest.restoreAllMocks());

test.each(IMAGE_FAILURES)("maps %s to %s without a retry", async (_description, code, reply) => {
  const api = await startTestApi({ createReply: () => reply });

  const response = await api.generateImages();

  expect(await response.json()).toEqual({ error: { code } });
  expect(api.model.requests).toHaveLength(1);
});

test("answers 504 after MODEL_TIMEOUT_MS", async () => {
  const api = await startTestApi({
    environment: { MODEL_TIMEOUT_MS: "50" },
    createReply: () => null,
  });

  expect((await api.generateImages()).status).toBe(504);
});

test("answers 502 when the model closes the connection", async () => {
  const api = await startTestApi({ createReply: () => api.model.close() });

  expect((await api.generateImages()).status).toBe(502);
});

test("answers 502 when the reply exceeds the size limit", async () => {
  const body = { data: [await createImageEntry(0)], padding: "a".repeat(12_000_000) };
  const api = await startTestApi({ createReply: () => ({ body }) });

  expect((await api.generateImages()).status).toBe(502);
});

test("reports a safety block over any other failure of the batch", async () => {
  const replies = [
    { status: 429 },
    { status: 400, body: { error: { code: "moderation_blocked" } } },
  ];
  const api = await startTestApi({ createReply: ({ index }) => replies[index] });

  expect((await api.generateImages({ count: 2 })).status).toBe(422);
});

test.each([1, 2])("logs a quota failure in a batch of %i", async (count) => {
  const quotaReply = { status: 429, body: { error: { code: "insufficient_quota" } } };
  const api = await startTestApi({
    createReply: (request) => (request.index === 0 ? quotaReply : replyWithImages(request)),
  });

  await api.generateImages({ count });

  expect(api.getLog()).toContain("model quota exhausted");
});

test("forwards Retry-After", async () => {
  const reply = { status: 429, headers: { "retry-after": "17" } };
  const api = await startTestApi({ createReply: () => reply });

  expect((await api.generateImages()).headers.get("retry-after")).toBe("17");
});

test.each([
  [{ "retry-after-ms": "2500", "retry-after": "9" }, 3],
  [{ "retry-after": "9" }, 9],
  [{ "retry-after": "Thu, 01 Jan 2026 00:02:00 GMT" }, 120],
  [{ "retry-after": "Wed, 31 Dec 2025 00:00:00 GMT" }, 1],
  [{ "retry-after": "soon" }, undefined],
  [{}, undefined],
])("reads the headers %j as a delay of %s seconds", (headers, expectedSeconds) => {
  jest.spyOn(Date, "now").mockReturnValue(Date.parse("2026-01-01T00:00:00Z"));

  const error = classifyUpstreamError({ status: 429, headers, body: "" });

  expect(error.retryAfterSeconds).toBe(expectedSeconds);
});
