import type { Pool } from "pg";

import { runExclusiveTransaction } from "./pool";

/** Append only: the version of a migration is its index plus one. */
const MIGRATIONS = [
  `CREATE TABLE images (
     id text PRIMARY KEY,
     full_jpeg bytea NOT NULL,
     thumbnail_jpeg bytea NOT NULL
   );

   CREATE TABLE gallery_items (
     id text PRIMARY KEY,
     image_id text NOT NULL REFERENCES images,
     prompt text NOT NULL,
     category text NOT NULL,
     aspect_ratio text NOT NULL,
     published_at timestamptz NOT NULL
   );
   CREATE INDEX ON gallery_items (published_at DESC, id);

   CREATE TABLE posts (
     id text PRIMARY KEY,
     title text NOT NULL,
     tag text NOT NULL,
     cover_image_id text NOT NULL REFERENCES images,
     body_html text NOT NULL,
     body_image_ids text[] NOT NULL,
     published_at timestamptz NOT NULL
   );
   CREATE INDEX ON posts (published_at DESC, id);

   -- rate-limiter-flexible prescribes these columns and their order.
   CREATE TABLE rate_limits (
     key varchar(255) PRIMARY KEY,
     points integer NOT NULL DEFAULT 0,
     expire bigint
   );`,
];

/** Safe to call from several replicas at once. */
export function applyMigrations(pool: Pool): Promise<void> {
  return runExclusiveTransaction(pool, async (client) => {
    await client.query("CREATE TABLE IF NOT EXISTS migrations (version integer PRIMARY KEY)");
    const { rows: appliedRows } = await client.query("SELECT version FROM migrations");

    for (const [index, statements] of MIGRATIONS.entries()) {
      if (index < appliedRows.length) continue;
      await client.query(statements);
      await client.query("INSERT INTO migrations VALUES ($1)", [index + 1]);
    }
  });
}
