import { expect, test } from "../support/fixtures";

const selectSection = (page, name) => page.getByRole("tab", { name }).click();
const openItem = (page, name) => page.getByRole("button", { name }).click();
const waitForImages = (page) => page.locator("img[src^='blob:']:visible").first().waitFor();

async function scrollContent(page, distance) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

test("gallery", async ({ page, preview }) => {
  await preview.openRoute("/explore");
  await waitForImages(page);
  await preview.captureScreen("gallery");

  await page.getByRole("radio", { name: "Animals" }).click();
  await preview.captureScreen("gallery-category");
});

test("gallery detail", async ({ page, preview }) => {
  await preview.openRoute("/gallery/aurora-lake");
  await waitForImages(page);
  await preview.captureScreen("gallery-detail");

  await openItem(page, /Red and white lighthouse/);
  await preview.pressButton("Copy prompt");
  await preview.captureScreen("gallery-detail-copied");
});

test("gallery zoom", async ({ page, preview }) => {
  await preview.openRoute("/gallery/koi-pond");
  await preview.pressButton("Zoom");
  await preview.captureScreen("gallery-zoom");

  await page.mouse.dblclick(160, 300, { delay: 40 });
  await preview.captureScreen("gallery-zoom-in");
});

test("posts and reader", async ({ page, preview }) => {
  await preview.openRoute("/explore?section=posts");
  await waitForImages(page);
  await preview.captureScreen("posts");

  await openItem(page, /Light is half of your prompt/);
  await preview.captureScreen("reader");
  await scrollContent(page, 2000);
  await preview.captureScreen("reader-end");

  await preview.pressButton("Back");
  await openItem(page, /Which aspect ratio/);
  await preview.captureScreen("reader-link");
  await scrollContent(page, 2000);
  await preview.captureScreen("reader-image");

  await preview.openRoute("/posts/anatomy-of-a-prompt");
  await page.getByText("Only the subject is required").scrollIntoViewIfNeeded();
  await preview.captureScreen("reader-code");
});

test("cached feeds without a connection", async ({ page, preview }) => {
  await preview.openRoute("/explore?section=posts");
  await waitForImages(page);
  await selectSection(page, "Gallery");
  await waitForImages(page);
  await page.waitForLoadState("networkidle");

  await preview.setApiMode("bad_response");
  await preview.openRoute("/explore");
  await expect(page.getByText(/Can't connect/)).toBeVisible();
  await preview.captureScreen("explore-gallery-refresh-failed");

  await preview.setSwitch("isOffline", true);
  await preview.captureScreen("explore-gallery-offline");
  await selectSection(page, "Tech Club");
  await preview.captureScreen("explore-posts-offline");
});

test("offline without a cache", async ({ page, preview }) => {
  await preview.openRoute("/");
  await preview.setSwitch("isOffline", true);
  await selectSection(page, "Explore");
  await expect(page.getByText("Connect to load inspiration")).toBeVisible();
  await preview.captureScreen("explore-no-cache");
});

const PLACEHOLDER_STATES = [
  ["explore-gallery-loading", "slow", "/explore", "progressbar", "Loading"],
  ["explore-posts-loading", "slow", "/explore?section=posts", "progressbar", "Loading"],
  ["explore-item-loading", "slow", "/posts/which-aspect-ratio", "progressbar", "Loading"],
  ["explore-gallery-empty", "empty_feed", "/explore", "button", "Refresh"],
  ["explore-posts-empty", "empty_feed", "/explore?section=posts", "button", "Refresh"],
  ["explore-unreachable", "bad_response", "/explore", "button", "Try again"],
  ["explore-item-removed-image", "normal", "/gallery/removed", "button", "Browse the Gallery"],
  ["explore-item-removed-post", "normal", "/posts/removed", "button", "See all posts"],
];

for (const [screenshotName, apiMode, route, role, name] of PLACEHOLDER_STATES) {
  test(screenshotName, async ({ page, preview }) => {
    await preview.setApiMode(apiMode);
    await preview.openRoute(route);
    await expect(page.getByRole(role, { name })).toBeVisible();
    await preview.captureScreen(screenshotName);
  });
}
