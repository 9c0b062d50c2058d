import { execFile, spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import net from "node:net";
import { pipeline } from "node:stream";

import { Pool } from "pg";

import { readDatabaseUrl } from "../../config";
import { addCleanup } from "./cleanup";
import { createHttpClient } from "./model";

const POSTGRES_DEFAULT_PORT = 5432;

/** Creates a schema that is dropped after the test, and a URL whose connections use only it. */
export async function createTestDatabase() {
  const schemaName = `sparkfold_test_${randomBytes(8).toString("hex")}`;
  const url = new URL(readDatabaseUrl(process.env));
  url.searchParams.set("options", `--search_path=${schemaName}`);

  const pool = new Pool({ connectionString: url.href });
  await pool.query(`CREATE SCHEMA ${schemaName}`);
  addCleanup(async () => {
    await pool.query(`DROP SCHEMA ${schemaName} CASCADE`);
    await pool.end();
  });
  return { url: url.href, selectRows: async (sql) => (await pool.query(sql)).rows };
}

/** A TCP proxy to PostgreSQL. To a client, stopping and restarting it is a database restart. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port) || POSTGRES_DEFAULT_PORT };
  const sockets = [];
  const server = net.createServer((socket) => {
    sockets.push(socket);
    pipeline(socket, net.connect(target), socket, () => undefined);
  });
  const startListening = (port) => once(server.listen(port, "127.0.0.1"), "listening");
  function stopProxy() {
    server.close();
    sockets.splice(0).forEach((socket) => socket.destroy());
  }

  await startListening(0);
  addCleanup(stopProxy);
  url.host = `127.0.0.1:${server.address().port}`;
  return { url: url.href, stopProxy, restartProxy: () => startListening(Number(url.port)) };
}

/** Runs an entry point until it exits. */
export function runEntryPoint(entryPath, parameters, environment) {
  const nodeArguments = ["--import", "tsx", entryPath, ...parameters];
  return new Promise((resolve) => {
    execFile(process.execPath, nodeArguments, { env: environment }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, output: (stdout + stderr).trim() }),
    );
  });
}

/** Starts the production entry point on an ephemeral loopback port. */
export async function startServerProcess(environment) {
  const child = spawn(process.execPath, ["--import", "tsx", "server/src/main.ts"], {
    env: { PORT: "0", PUBLIC_BASE_URL: "https://api.example", ...environment },
  });
  const exitCodePromise = once(child, "close").then(([exitCode]) => exitCode);
  addCleanup(() => child.kill("SIGKILL") && exitCodePromise);

  let log = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (log += chunk));

  async function waitForLog(pattern) {
    while (!pattern.test(log)) {
      if (child.exitCode !== null) throw new Error(`server exited before ${pattern}: ${log}`);
      await Promise.race([once(child.stdout, "data"), exitCodePromise]);
    }
    return pattern.exec(log);
  }

  const [, baseUrl] = await waitForLog(/listening at ([^"]+)"/);
  return {
    ...createHttpClient(baseUrl),
    getLog: () => log,
    waitForLog,
    /** Resolves with the exit code. */
    stopServer() {
      child.kill("SIGTERM");
      return exitCodePromise;
    },
  };
}
