import { RateLimiterMemory } from "rate-limiter-flexible";

import { startTestApi } from "../../__tests__/support/testApi";
import { createRateLimiter } from "../rateLimiter";

function createLimiter(options) {
  const limiter = createRateLimiter({
    createCounter: (counterOptions) => new RateLimiterMemory(counterOptions),
    clientHourlyLimit: 4,
    dailyLimit: 8,
    hashSecret: "secret",
    ...options,
  });
  /** Resolves with "allowed", or with the seconds until a retry. */
  return (address, points) =>
    limiter.consumePoints(address, points).then(
      () => "allowed",
      (error) => error.retryAfterSeconds,
    );
}

describe("at 22:00 UTC", () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date("2026-06-01T22:00:00Z") }));
  afterEach(() => jest.useRealTimers());

  test.each([
    ["203.0.113.1", "203.0.113.1", 3600],
    ["203.0.113.1", "::ffff:203.0.113.1", 3600],
    ["2001:db8:0:1::1", "2001:0DB8:0:1:ffff::2", 3600],
    ["unknown", "also unknown", 3600],
    ["203.0.113.1", "203.0.113.2", "allowed"],
    ["::ffff:203.0.113.1", "::ffff:203.0.113.2", "allowed"],
    ["2001:db8:0:1::1", "2001:db8:0:2::1", "allowed"],
  ])("after %s reaches its limit, %s gets %s", async (first, second, expectedResult) => {
    const consumePoints = createLimiter();
    await consumePoints(first, 4);

    expect(await consumePoints(second, 1)).toBe(expectedResult);
  });

  test("allows a smaller batch after refusing a larger one", async () => {
    const consumePoints = createLimiter();
    await consumePoints("203.0.113.1", 3);
    await consumePoints("203.0.113.1", 4);

    expect(await consumePoints("203.0.113.1", 1)).toBe("allowed");
  });

  test("a refused client does not consume the daily total", async () => {
    const consumePoints = createLimiter();
    await consumePoints("203.0.113.1", 4);
    await consumePoints("203.0.113.1", 4);

    expect(await consumePoints("203.0.113.2", 4)).toBe("allowed");
  });

  test("refuses every client until midnight once the daily total is reached", async () => {
    const consumePoints = createLimiter({ dailyLimit: 4 });
    await consumePoints("203.0.113.1", 4);

    expect(await consumePoints("203.0.113.2", 1)).toBe(7200);
  });

  test("resets the daily total at midnight", async () => {
    const consumePoints = createLimiter({ dailyLimit: 4 });
    await consumePoints("203.0.113.1", 4);

    jest.setSystemTime(new Date("2026-06-02T00:00:00Z"));

    expect(await consumePoints("203.0.113.2", 4)).toBe("allowed");
  });

  test("a daily total of 0 refuses everything", async () => {
    expect(await createLimiter({ dailyLimit: 0 })("203.0.113.1", 1)).toBe(7200);
  });

  test("fails closed when the store fails", async () => {
    const createCounter = () => ({ consume: () => Promise.reject(new Error("connection lost")) });

    expect(await createLimiter({ createCounter })("203.0.113.1", 1)).toBe(30);
  });
});

test("counts each image, and answers /enhance with 429 and Retry-After", async () => {
  const api = await startTestApi({ limits: { clientHourlyLimit: 4 } });
  await api.generateImages({ count: 4 });

  const response = await api.enhancePrompt("a cat");

  expect(response.status).toBe(429);
  expect(response.headers.get("retry-after")).toMatch(/^3\d{3}$/);
});

test.each([
  ["ignores X-Forwarded-For by default", undefined, "203.0.113.2", 429],
  ["ignores X-Forwarded-For from an untrusted peer", ["10.0.0.0/8"], "203.0.113.2", 429],
  ["honours X-Forwarded-For from a trusted proxy", ["127.0.0.1"], "203.0.113.2", 200],
  ["ignores entries that the client prepended", ["127.0.0.1"], "203.0.113.2, 203.0.113.1", 429],
])("%s", async (_description, trustedProxies, secondHeader, expectedStatus) => {
  const api = await startTestApi({ trustedProxies, limits: { clientHourlyLimit: 1 } });
  await api.generateImages({}, { headers: { "x-forwarded-for": "203.0.113.1" } });

  const response = await api.generateImages({}, { headers: { "x-forwarded-for": secondHeader } });

  expect(response.status).toBe(expectedStatus);
});
