import cors from "@fastify/cors";
import type { FastifyInstance } from "fastify";

import { buildServer } from "../../server/src/buildServer";
import type { ModelRouteOptions } from "../../server/src/routes/modelRoutes";
import { createFakeModel } from "./fakeModel";
import { registerFakeModes } from "./fakeModes";
import { createMemoryContentRepository, readFixtures } from "./fixtureContent";

type FakeApiOptions = Partial<ModelRouteOptions> & { generationDelayMs?: number };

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

  await server.register(cors, { origin: true });
  registerFakeModes(server);
  // Without this, closing would wait for every request that the slow mode is delaying.
  server.addHook("preClose", async () => server.server.closeAllConnections());
  return server;
}
