import { once } from "node:events";
import { createServer, type IncomingHttpHeaders } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";

type MockRequest = {
  /** Position in the order of arrival. */
  index: number;
  path: string | undefined;
  headers: IncomingHttpHeaders;
  body: unknown;
  /** Resolves when the response ends or the client disconnects. */
  closed: Promise<unknown>;
};

/** A Buffer `body` is sent as it is, and any other as JSON. */
type MockReply = { status?: number; headers?: Record<string, string>; body?: unknown };

/** A scriptable HTTP stand-in for the model, on loopback. A null reply leaves the request open. */
export async function startMockModelServer(
  createReply: (request: MockRequest) => MockReply | null | Promise<MockReply | null>,
) {
  const requests: MockRequest[] = [];
  const server = createServer(async (incoming, response) => {
    const closed = once(response, "close");
    const body = await json(incoming).catch(() => undefined);
    const { url: path, headers } = incoming;
    const request = { index: requests.length, path, headers, body, closed };
    requests.push(request);
    server.emit("recorded");

    const reply = await createReply(request);
    if (!reply) return;
    response.writeHead(reply.status ?? 200, reply.headers);
    response.end(Buffer.isBuffer(reply.body) ? reply.body : JSON.stringify(reply.body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    async waitForRequests(requestCount: number) {
      while (requests.length < requestCount) await once(server, "recorded");
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
