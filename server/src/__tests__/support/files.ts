import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import sharp from "sharp";

import { addCleanup } from "./cleanup";

/** Writes `files`, a map from relative path to contents, into a new temporary directory. */
export function createDirectory(files) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "sparkfold-content-"));
  addCleanup(() => fs.rmSync(directory, { recursive: true }));
  for (const [relativePath, contents] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, contents);
  }
  return directory;
}

export function createImage({ width = 40, height = 30, background = "red" } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

export function createPostText({ body = "Hello", ...fields } = {}) {
  const frontMatter = { title: "A title", tag: "Blog", cover: "cover.png", ...fields };
  const lines = Object.entries(frontMatter)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}: ${value}`);
  return ["---", ...lines, "---", "", body, ""].join("\n");
}
