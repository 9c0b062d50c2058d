import { createHmac } from "node:crypto";

import ipaddr from "ipaddr.js";
import { type RateLimiterAbstract, RateLimiterRes } from "rate-limiter-flexible";

import { ApiError } from "../apiError";
import { describeError } from "../describeError";

const SECONDS_PER_HOUR = 3_600;
const SECONDS_PER_DAY = 86_400;
const STORE_FAILURE_RETRY_AFTER_SECONDS = 30;
/** Four 16-bit groups are the /64 prefix. */
const IPV6_PREFIX_GROUP_COUNT = 4;

export interface RateLimiter {
  /** Rejects with `rate_limited` unless both the client and the service have `points` left. */
  consumePoints(clientAddress: string, points: number): Promise<void>;
}

type CounterOptions = { keyPrefix: string; points: number; duration: number };

type RateLimiterOptions = {
  createCounter: (options: CounterOptions) => RateLimiterAbstract;
  clientHourlyLimit: number;
  dailyLimit: number;
  /** Keys the hashes of client addresses. Every replica needs the same value. */
  hashSecret: string;
};

export function createRateLimiter(options: RateLimiterOptions): RateLimiter {
  const clientCounter = options.createCounter({
    keyPrefix: "client",
    points: options.clientHourlyLimit,
    duration: SECONDS_PER_HOUR,
  });
  const dailyCounter = options.createCounter({
    keyPrefix: "daily",
    points: options.dailyLimit,
    duration: SECONDS_PER_DAY,
  });

  return {
    async consumePoints(clientAddress, points) {
      const now = new Date();
      const utcDate = now.toISOString().slice(0, "YYYY-MM-DD".length);
      const secondsUntilMidnight =
        SECONDS_PER_DAY - (Math.floor(now.getTime() / 1000) % SECONDS_PER_DAY);
      const clientKey = createHmac("sha256", options.hashSecret)
        .update(getClientNetwork(clientAddress))
        .digest("base64url");

      try {
        // The client's limit comes first, so that one client cannot exhaust the daily total.
        await clientCounter.consume(clientKey, points);
        await dailyCounter.consume(utcDate, points, { customDuration: secondsUntilMidnight });
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) {
          const message = `rate limit store failed with ${describeError(rejection)}`;
          throw new ApiError("rate_limited", message, STORE_FAILURE_RETRY_AFTER_SECONDS);
        }
        // `consume` also counts a refused request. Without the refund, a refused batch of four
        // would block a single image. A failed refund only makes the limit stricter.
        await clientCounter.reward(clientKey, points).catch(() => undefined);
        const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
        const message = `consumedPoints ${rejection.consumedPoints} exceeds a rate limit`;
        throw new ApiError("rate_limited", message, retryAfterSeconds);
      }
    },
  };
}

/** An IPv6 subscriber controls a whole /64. All unparsable addresses count as one client. */
function getClientNetwork(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) return "invalid";
  const address = ipaddr.process(clientAddress);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, IPV6_PREFIX_GROUP_COUNT).join(":")
    : address.toString();
}
