import { AxiosError, create as createHttpClient } from "axios";

import { createApiClient } from "../apiClient";

const REQUEST = { prompt: "a lighthouse", aspectRatio: "1:1", count: 1 };
const GALLERY_ITEM = {
  id: "g1",
  imageUrl: "https://api.example/g1.jpg",
  prompt: "neon street in rain",
  category: "City",
  aspectRatio: "3:4",
  publishedAt: "2025-01-10T09:00:00Z",
};

function createClient(adapter) {
  return createApiClient(createHttpClient({ adapter }), "https://api.example");
}

function respondWith(status, data) {
  return jest.fn(async (config) => ({ status, data, headers: {}, config }));
}

function failWithNetworkErrorAfter(delayMs) {
  return () =>
    new Promise((_resolve, reject) =>
      setTimeout(reject, delayMs, new AxiosError("Network Error", "ERR_NETWORK")),
    );
}

function waitForAbort({ signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener("abort", reject));
}

async function getErrorCodeAfter(requestPromise, elapsedMs) {
  const codePromise = requestPromise.catch((error) => error.code);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return codePromise;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("reports an early network error as no_connection", async () => {
  const request = createClient(failWithNetworkErrorAfter(200)).generateImages(REQUEST);

  expect(await getErrorCodeAfter(request, 200)).toBe("no_connection");
});

test("reports Android's network error at the deadline as timeout", async () => {
  const request = createClient(failWithNetworkErrorAfter(59_950)).generateImages(REQUEST);

  expect(await getErrorCodeAfter(request, 59_950)).toBe("timeout");
});

test("aborts a request that has no response after 60 seconds", async () => {
  const request = createClient(waitForAbort).generateImages(REQUEST);

  expect(await getErrorCodeAfter(request, 60_000)).toBe("timeout");
});

test("reports the caller's abort as cancelled", async () => {
  const controller = new AbortController();
  const request = createClient(waitForAbort).generateImages(REQUEST, controller.signal);

  setTimeout(() => controller.abort(), 100);

  expect(await getErrorCodeAfter(request, 100)).toBe("cancelled");
});

test.each([
  [422, { error: { code: "safety_blocked" } }, "safety_blocked"],
  [400, { error: { code: "invalid_request" } }, "bad_response"],
  [429, "Too Many Requests", "rate_limited"],
  [504, "<html>Gateway Timeout</html>", "timeout"],
  [200, "<html>Sign in to this network</html>", "bad_response"],
  [200, { images: [] }, "bad_response"],
])("maps status %d with body %j to %s", async (status, body, expectedCode) => {
  const request = createClient(respondWith(status, body)).generateImages(REQUEST);

  await expect(request).rejects.toMatchObject({ code: expectedCode });
});

test("sends no cookies", async () => {
  const adapter = respondWith(200, []);

  await createClient(adapter).fetchPosts();

  expect(adapter.mock.calls[0][0].withCredentials).toBe(false);
});

test("keeps the valid items of a feed", async () => {
  const client = createClient(respondWith(200, [{ id: "broken" }, GALLERY_ITEM]));

  expect(await client.fetchGallery()).toEqual([GALLERY_ITEM]);
});

test("rejects a feed whose items are all invalid", async () => {
  const client = createClient(respondWith(200, [{ id: "broken" }]));

  await expect(client.fetchGallery()).rejects.toMatchObject({ code: "bad_response" });
});
