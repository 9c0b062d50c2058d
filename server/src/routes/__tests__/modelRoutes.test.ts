import { startTestApi } from "../../__tests__/support/testApi";

test.each([
  ["a blank prompt", { prompt: "     " }],
  ["a prompt of 1,001 characters", { prompt: "a".repeat(1001) }],
  ["an unknown ratio", { aspectRatio: "2:1" }],
  ["a count of 0", { count: 0 }],
  ["a count of 5", { count: 5 }],
  ["a count as a string", { count: "1" }],
  ["an oversized body", { padding: "a".repeat(10_000) }],
])("rejects %s", async (_description, fields) => {
  const api = await startTestApi();

  const response = await api.generateImages(fields);

  expect(response.status).toBe(400);
  expect(await response.json()).toEqual({ error: { code: "invalid_request" } });
});

test.each(["{", "", "null"])("rejects the body %j", async (body) => {
  const api = await startTestApi();

  const response = await api.generateImages({}, { body });

  expect(await response.json()).toEqual({ error: { code: "invalid_request" } });
});

test("accepts 1,000 characters that are all JSON escapes", async () => {
  const api = await startTestApi();
  const body = `{"prompt":"${"\\u732b".repeat(1000)}","aspectRatio":"1:1","count":1}`;

  expect((await api.generateImages({}, { body })).status).toBe(200);
});

test("an invalid request costs no rate limit points", async () => {
  const api = await startTestApi({ limits: { clientHourlyLimit: 1 } });
  await api.generateImages({ count: 5 });

  expect((await api.generateImages()).status).toBe(200);
});

test("forbids caching of generated images", async () => {
  const api = await startTestApi();

  expect((await api.generateImages()).headers.get("cache-control")).toBe("no-store");
});

test("sets no cookie", async () => {
  const api = await startTestApi();

  expect((await api.generateImages()).headers.has("set-cookie")).toBe(false);
});

test("allows no cross-origin request", async () => {
  const api = await startTestApi();

  const response = await api.generateImages({}, { headers: { origin: "http://localhost:8082" } });

  expect(response.headers.has("access-control-allow-origin")).toBe(false);
});

test("logs an unexpected error without its message", async () => {
  const generateImages = ({ prompt }) => Promise.reject(new TypeError(`cannot draw ${prompt}`));
  const api = await startTestApi({ modelClient: { generateImages } });

  await api.generateImages({ prompt: "a secret garden" });

  expect(api.getLog()).toContain("TypeError");
  expect(api.getLog()).not.toContain("secret garden");
});
