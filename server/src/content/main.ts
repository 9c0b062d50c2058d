import { type Command, program } from "commander";
import type { Pool } from "pg";
import { pino } from "pino";

import { ASPECT_RATIOS } from "../../../contract/aspectRatio";
import { readDatabaseUrl, readModelConfig } from "../config";
import { applyMigrations } from "../database/migrations";
import { openPool } from "../database/pool";
import { exitWithError } from "../inputError";
import { createHttpModelClient } from "../model/httpModelClient";
import * as commands from "./commands";

const logger = pino(process.stderr);

async function runCommand(command: (pool: Pool) => Promise<string>): Promise<void> {
  const pool = await openPool(readDatabaseUrl(process.env), logger);
  try {
    await applyMigrations(pool);
    console.log(await command(pool));
  } finally {
    await pool.end();
  }
}

function addGalleryOptions(command: Command): Command {
  return command
    .option("--prompt <text>", "the prompt that the app shows")
    .option("--category <name>", "the category chip")
    .option("--date <date>", "publication time, such as 2026-12-31; a future one schedules it");
}

program.name("npm run content --").description("Edits the Gallery and Tech Club at DATABASE_URL.");
program
  .command("list")
  .description("list all gallery items and posts")
  .action(() => runCommand(commands.formatContentList));
program
  .command("import <directory>")
  .description("create or update everything in gallery/index.json and posts/*.md")
  .action((directory: string) => runCommand((pool) => commands.importDirectory(pool, directory)));

const post = program.command("post").description("publish, update or remove a post");
post
  .command("publish <file>")
  .description("publish a Markdown file with front matter")
  .action((file: string) => runCommand((pool) => commands.publishPost(pool, file)));
post
  .command("update <file>")
  .description("replace the post that has the file's id")
  .action((file: string) => runCommand((pool) => commands.updatePost(pool, file)));
post
  .command("remove <id>")
  .description("remove a post and its images")
  .action((id: string) => runCommand((pool) => commands.removeContent(pool, "post", id)));

const gallery = program
  .command("gallery")
  .description("publish, generate, update or remove a gallery item");
addGalleryOptions(gallery.command("publish <file>"))
  .description("publish an image file; requires --prompt and --category")
  .option("--id <id>", "default: the file name")
  .action((file: string, options: unknown) =>
    runCommand((pool) => commands.publishImageFile(pool, file, options)),
  );
addGalleryOptions(gallery.command("generate"))
  .description("publish an image that the model generates; requires --prompt and --category")
  .option("--id <id>", "default: the hash of the image")
  .option("--aspect-ratio <ratio>", `${ASPECT_RATIOS.join(", ")}; default: 1:1`)
  .action((options: unknown) => {
    const modelClient = createHttpModelClient(readModelConfig(process.env), logger);
    return runCommand((pool) => commands.publishGeneratedImage(pool, modelClient, options));
  });
addGalleryOptions(gallery.command("update <id>"))
  .description("change some fields of a gallery item")
  .option("--file <file>", "a replacement image")
  .action((id: string, options: unknown) =>
    runCommand((pool) => commands.updateImage(pool, id, options)),
  );
gallery
  .command("remove <id>")
  .description("remove a gallery item and its image")
  .action((id: string) => runCommand((pool) => commands.removeContent(pool, "gallery", id)));

// npm runs scripts in the repository root; file arguments are relative to the caller's directory.
process.chdir(process.env.INIT_CWD ?? ".");
program.parseAsync().catch(exitWithError);
