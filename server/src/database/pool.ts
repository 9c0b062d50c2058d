import { Pool, type PoolClient } from "pg";
import type { BaseLogger } from "pino";

import { describeError } from "../describeError";
import { InputError } from "../inputError";

const DATABASE_TIMEOUT_MS = 5_000;

/** Opens a pool, which replaces lost connections on demand, and verifies that it can connect. */
export async function openPool(databaseUrl: string, logger: BaseLogger): Promise<Pool> {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
    keepAlive: true,
  });
  // Without a listener, a database restart would terminate the process.
  pool.on("error", (error) => logger.warn(`database connection lost: ${describeError(error)}`));

  try {
    await pool.query("SELECT 1");
  } catch (cause) {
    const reason = (cause instanceof Error && cause.message) || describeError(cause);
    throw new InputError(`Cannot connect to DATABASE_URL: ${reason}`);
  }
  return pool;
}

/** Runs `operation` in a transaction, serialized with every other call in any process. */
export async function runExclusiveTransaction<Result>(
  pool: Pool,
  operation: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query("BEGIN");
    await client.query("SELECT pg_advisory_xact_lock(hashtext('sparkfold.' || current_schema()))");
    const result = await operation(client);
    await client.query("COMMIT");
    client.release();
    return result;
  } catch (error) {
    // Destroying the connection rolls back, even after a query has timed out.
    client.release(true);
    throw error;
  }
}
