import { createHash } from "node:crypto";

import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { LRUCache } from "lru-cache";

import { getImagePath, IMAGE_VARIANTS } from "../../../contract/imagePaths";
import type { ContentRepository } from "../content/contentRepository";
import { loadGalleryFeed, loadPostFeed } from "../content/feeds";
import { describeError } from "../describeError";

const FEED_CACHE_TTL_MS = 5_000;
const MAX_CACHED_BASE_URLS = 8;

/** Phones revalidate on every request, so that pull to refresh works. A CDN may wait a minute. */
const FEED_HEADERS = {
  "content-type": "application/json; charset=utf-8",
  "cache-control": "public, max-age=0, s-maxage=60",
};
const IMAGE_HEADERS = {
  "content-type": "image/jpeg",
  "cache-control": "public, max-age=31536000, immutable",
};

type Representation = { body: Buffer; etag: string };

export type ContentRouteOptions = {
  contentRepository: ContentRepository;
  /** Returns the prefix of the image URLs in a feed, without a trailing slash. */
  getBaseUrl: (request: FastifyRequest) => string;
};

export function registerContentRoutes(server: FastifyInstance, options: ContentRouteOptions): void {
  const { contentRepository, getBaseUrl } = options;

  function registerFeedRoute(url: string, loadFeed: (baseUrl: string) => Promise<unknown[]>) {
    const cache = new LRUCache<string, Representation>({
      max: MAX_CACHED_BASE_URLS,
      ttl: FEED_CACHE_TTL_MS,
      // The last feed stays available while the database is down.
      allowStaleOnFetchRejection: true,
      async fetchMethod(baseUrl) {
        const body = Buffer.from(JSON.stringify(await loadFeed(baseUrl)));
        return { body, etag: `"${createHash("sha256").update(body).digest("base64url")}"` };
      },
    });

    server.get(url, async (request, reply) => {
      const feed = await cache.forceFetch(getBaseUrl(request));
      return sendRepresentation(request, reply.headers(FEED_HEADERS), feed);
    });
  }

  registerFeedRoute("/gallery", (baseUrl) => loadGalleryFeed(contentRepository, baseUrl));
  registerFeedRoute("/posts", (baseUrl) => loadPostFeed(contentRepository, baseUrl));

  for (const variant of IMAGE_VARIANTS) {
    const url = getImagePath(":imageId(^[0-9a-f]+$)", variant);
    server.get<{ Params: { imageId: string } }>(url, async (request, reply) => {
      const { imageId } = request.params;
      const body = await contentRepository.readImage(imageId, variant);
      if (!body) return reply.callNotFound();
      const etag = `"${imageId}-${variant}"`;
      return sendRepresentation(request, reply.headers(IMAGE_HEADERS), { body, etag });
    });
  }

  server.get("/health", async (request, reply) => {
    void reply.header("cache-control", "no-store");
    try {
      await contentRepository.checkHealth();
      return { status: "ok" };
    } catch (error) {
      request.log.error(`health check failed with ${describeError(error)}`);
      return reply.status(503).send({ status: "unavailable" });
    }
  });
}

function sendRepresentation(
  request: FastifyRequest,
  reply: FastifyReply,
  { body, etag }: Representation,
): FastifyReply {
  // `includes` also matches a list of tags, and the W/ prefix that compressing proxies add.
  const isUnmodified = request.headers["if-none-match"]?.includes(etag);
  void reply.header("etag", etag);
  return isUnmodified ? reply.status(304).send() : reply.send(body);
}
