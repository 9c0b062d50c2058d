import type { Connection } from "./connection";

/** The script at index N upgrades schema version N to N + 1. A released script is never edited. */
const MIGRATIONS = [
  `
  CREATE TABLE generation_jobs (
    id TEXT PRIMARY KEY,
    prompt TEXT NOT NULL,
    aspect_ratio TEXT NOT NULL,
    count INTEGER NOT NULL,
    received_count INTEGER NOT NULL DEFAULT 0,
    state TEXT NOT NULL,
    error_code TEXT,
    error_message TEXT,
    started_at TEXT NOT NULL,
    finished_at TEXT
  );
  CREATE INDEX generation_jobs_by_state ON generation_jobs (state);

  CREATE TABLE generated_images (
    id TEXT PRIMARY KEY,
    job_id TEXT NOT NULL REFERENCES generation_jobs (id),
    prompt TEXT NOT NULL,
    aspect_ratio TEXT NOT NULL,
    file_path TEXT NOT NULL,
    thumbnail_path TEXT NOT NULL,
    mime_type TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    search_text TEXT NOT NULL,
    created_at TEXT NOT NULL
  );
  CREATE INDEX generated_images_by_date ON generated_images (created_at DESC);
  CREATE INDEX generated_images_by_job ON generated_images (job_id);

  CREATE TABLE prompt_presets (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    subject TEXT NOT NULL,
    style TEXT,
    medium TEXT,
    lighting TEXT,
    mood TEXT,
    framing TEXT,
    palette TEXT,
    extra TEXT NOT NULL,
    negative TEXT NOT NULL,
    assembled TEXT NOT NULL,
    search_text TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );
  CREATE INDEX prompt_presets_by_date ON prompt_presets (updated_at);

  CREATE TABLE pdf_jobs (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    source_name TEXT NOT NULL,
    source_paths TEXT NOT NULL,
    file_name TEXT NOT NULL,
    page_size TEXT,
    orientation TEXT,
    margin TEXT,
    quality TEXT,
    original_bytes INTEGER,
    target_bytes INTEGER,
    output_path TEXT,
    output_bytes INTEGER,
    page_count INTEGER,
    thumbnail_path TEXT,
    before_image_path TEXT,
    after_image_path TEXT,
    miss_reason TEXT,
    progress INTEGER NOT NULL DEFAULT 0,
    state TEXT NOT NULL,
    error_code TEXT,
    error_message TEXT,
    search_text TEXT NOT NULL,
    created_at TEXT NOT NULL,
    finished_at TEXT
  );
  CREATE INDEX pdf_jobs_by_date ON pdf_jobs (created_at);

  CREATE TABLE pending_deletions (path TEXT PRIMARY KEY);
  `,
];

/** Applies each missing migration in its own transaction. */
export async function migrateDatabase(connection: Connection, migrations = MIGRATIONS) {
  const [row] = await connection.selectRows<{ user_version: number }>("PRAGMA user_version");
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > migrations.length) {
    throw new Error(`user_version ${schemaVersion} exceeds supported version ${migrations.length}`);
  }

  for (const [index, script] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await connection.runTransaction((transaction) =>
      transaction.executeScript(`${script}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
