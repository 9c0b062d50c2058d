import { createChatReply, replyWithImages, startModel } from "./support/model";
import {
  createTestDatabase,
  runEntryPoint,
  startDatabaseProxy,
  startServerProcess,
} from "./support/processes";
import { CHAT_FAILURES, IMAGE_FAILURES } from "./support/upstreamReplies";

async function startDeployment({ createReply, environment, replicaCount = 1 } = {}) {
  const database = await createTestDatabase();
  const proxy = await startDatabaseProxy(database.url);
  const model = await startModel(createReply);
  const replicas = await Promise.all(
    Array.from({ length: replicaCount }, () =>
      startServerProcess({
        ...model.environment,
        DATABASE_URL: proxy.url,
        TRUSTED_PROXIES: "127.0.0.1",
        ...environment,
      }),
    ),
  );
  return { database, proxy, model, replicas, server: replicas[0] };
}

const forwardAddress = (address) => ({ headers: { "x-forwarded-for": address } });

test("migrates an empty database and generates images", async () => {
  const { server } = await startDeployment();

  const response = await server.generateImages({ count: 2 });

  expect((await response.json()).images).toHaveLength(2);
});

test.each([
  ["/generate", IMAGE_FAILURES, (server) => server.generateImages()],
  ["/enhance", CHAT_FAILURES, (server) => server.enhancePrompt("a cat")],
])("%s maps every known upstream failure", async (_route, failures, sendRequest) => {
  const { server } = await startDeployment({ createReply: ({ index }) => failures[index][2] });

  const results = [];
  for (const [description] of failures) {
    results.push([description, await (await sendRequest(server)).json()]);
  }

  expect(results).toEqual(
    failures.map(([description, code]) => [description, { error: { code } }]),
  );
});

test("two processes under concurrent requests never exceed the daily total", async () => {
  const { replicas, model } = await startDeployment({
    replicaCount: 2,
    environment: { DAILY_LIMIT: "25" },
  });

  const responses = await Promise.all(
    Array.from({ length: 80 }, (_, index) =>
      replicas[index % 2].generateImages({ count: 2 }, forwardAddress(`203.0.113.${index}`)),
    ),
  );

  expect(model.requests).toHaveLength(24);
  expect(responses.filter((response) => response.status === 429)).toHaveLength(68);
});

test("two processes share one client's limit", async () => {
  const { replicas } = await startDeployment({
    replicaCount: 2,
    environment: { CLIENT_HOURLY_LIMIT: "4" },
  });
  await replicas[0].generateImages({ count: 4 });

  expect((await replicas[1].generateImages()).status).toBe(429);
});

test("stores a client only as an expiring hash", async () => {
  const { server, database } = await startDeployment();

  await server.generateImages({}, forwardAddress("203.0.113.7"));

  expect(await database.selectRows("SELECT * FROM rate_limits WHERE key LIKE 'client%'")).toEqual([
    { key: expect.stringMatching(/^client:[\w-]{43}$/), points: 1, expire: expect.any(String) },
  ]);
});

test("logs no prompt, key or client address", async () => {
  const echoRequest = ({ body, headers }) => ({
    status: 401,
    body: { error: { message: `${body.prompt} ${headers.authorization}`, code: body.prompt } },
  });
  const replies = [replyWithImages, echoRequest, () => createChatReply("a private rewrite")];
  const { server, proxy } = await startDeployment({
    createReply: (request) => replies[request.index](request),
  });
  const client = forwardAddress("203.0.113.7");

  await server.generateImages({ prompt: "a private prompt" }, client);
  await server.generateImages({ prompt: "a private prompt" }, client);
  await server.enhancePrompt("a private prompt", client);
  await server.generateImages({ prompt: "a private prompt", aspectRatio: "private" }, client);
  await server.generateImages({}, { ...client, body: '{"prompt": private' });
  await server.sendRequest("/private?prompt=private", client);
  proxy.stopProxy();
  await server.generateImages({ prompt: "a private prompt" }, client);
  await server.sendRequest("/gallery?private", client);
  await server.stopServer();

  expect(server.getLog()).toContain("model returned status 401");
  expect(server.getLog()).not.toMatch(/private|test-model-key|203\.0\.113\.7|remoteAddress/);
});

test("does not call the model while the database is down", async () => {
  const { server, proxy, model } = await startDeployment();
  proxy.stopProxy();

  const response = await server.generateImages();

  expect(response.status).toBe(429);
  expect(model.requests).toHaveLength(0);
});

test("fails the health check while the database is down", async () => {
  const { server, proxy } = await startDeployment();
  proxy.stopProxy();

  expect((await server.sendRequest("/health")).status).toBe(503);
});

test("recovers after the database restarts", async () => {
  const { server, proxy } = await startDeployment();
  proxy.stopProxy();
  await server.generateImages();

  await proxy.restartProxy();

  expect((await server.generateImages()).status).toBe(200);
  expect(await server.getJson("/health")).toEqual({ status: "ok" });
});

test("finishes a running generation before it exits on SIGTERM", async () => {
  const { server, model } = await startDeployment({
    createReply: async (request) => {
      await server.waitForLog(/shutting down/);
      return replyWithImages(request);
    },
  });
  const responsePromise = server.generateImages();
  await model.waitForRequests(1);

  const exitCode = await server.stopServer();

  expect((await responsePromise).status).toBe(200);
  expect(exitCode).toBe(0);
});

test("names DATABASE_URL when the database is unreachable at start", async () => {
  const proxy = await startDatabaseProxy(process.env.DATABASE_URL);
  const { environment } = await startModel();
  proxy.stopProxy();

  const result = await runEntryPoint("server/src/main.ts", [], {
    ...environment,
    DATABASE_URL: proxy.url,
  });

  expect(result).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^Cannot connect to DATABASE_URL: connect ECONNREFUSED \S+$/),
  });
});
