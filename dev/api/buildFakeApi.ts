import cors from "@fastify/cors";
import type { FastifyInstance } from "fastify";

import { buildServer, type ServerOptions } from "../../server/src/buildServer";
import { createFakeModel } from "./fakeModel";
import { registerFakeModes } from "./fakeModes";
import { createMemoryContentRepository, readFixtures } from "./fixtureContent";

/** Loopback and private addresses. A public web page must not be able to use --real-model. */
const LOCAL_ORIGIN_PATTERN =
  /^http:\/\/(localhost|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+)(:\d+)?$/;

type FakeApiOptions = Partial<ServerOptions> & { generationDelayMs?: number };

/** The production routes over fixture content, a fake model and no rate limit. */
export async function buildFakeApi(options: FakeApiOptions = {}): Promise<FastifyInstance> {
  const { generationDelayMs = 0, ...overrides } = options;
  const fixtures = await readFixtures();
  const server = buildServer({
    modelClient: createFakeModel(fixtures.galleryItems, generationDelayMs),
    rateLimiter: { consumePoints: async () => undefined },
    contentRepository: createMemoryContentRepository(fixtures),
    // A phone uses the LAN address and the browser preview uses localhost.
    getBaseUrl: (request) => `http://${request.host}`,
    ...overrides,
  });

  await server.register(cors, { origin: LOCAL_ORIGIN_PATTERN });
  registerFakeModes(server);
  return server;
}
