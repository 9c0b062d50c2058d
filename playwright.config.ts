import { execSync } from "node:child_process";

import { defineConfig } from "@playwright/test";

import { BROWSER_PREVIEW_PORT } from "./dev/ports";

const baseURL = `http://localhost:${BROWSER_PREVIEW_PORT}`;
const executablePath =
  process.env.CHROMIUM_PATH ?? execSync("command -v chromium", { encoding: "utf8" }).trim();

function createScreenshotProject(width: number, height: number) {
  return {
    name: `${width}x${height}`,
    testMatch: "screens/*.spec.ts",
    use: { viewport: { width, height }, deviceScaleFactor: 2 },
  };
}

export default defineConfig({
  testDir: "e2e",
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  use: {
    baseURL,
    actionTimeout: 30_000,
    launchOptions: { executablePath, args: ["--disable-gpu", "--disable-quic"] },
  },
  projects: [
    { name: "flows", testMatch: "flows/*.spec.ts", use: { viewport: { width: 390, height: 844 } } },
    createScreenshotProject(390, 844),
    createScreenshotProject(320, 568),
  ],
  webServer: { command: "npm run dev", url: baseURL, reuseExistingServer: true, timeout: 180_000 },
});
