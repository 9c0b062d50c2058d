import { createTestServices, listStoredFiles } from "../../../tests/support/testServices";
import { readStoredFeed } from "../../lib/feeds/feedStorage";
import { createAppRuntime } from "../appRuntime";
import { clearFeedCache, fetchLatestPosts } from "../feeds";

jest.mock("react-native", () => ({}));

let app;

beforeEach(() => {
  app = createAppRuntime(createTestServices());
});
afterEach(() => clearFeedCache(app));

test("stores the fetched posts with no screen mounted", async () => {
  await fetchLatestPosts(app);

  expect(readStoredFeed(app.services.keyValueStore, "posts").items).toHaveLength(8);
});

test("fetches even when the cached posts are fresh", async () => {
  await fetchLatestPosts(app);
  app.services.api.setMode("empty_feed");

  expect(await fetchLatestPosts(app)).toEqual([]);
});

test("sets lastFeedFetch after a successful fetch", async () => {
  await fetchLatestPosts(app);

  expect(app.stores.settings.getState().lastFeedFetch).toMatch(/^\d{4}-.*Z$/);
});

test("leaves lastFeedFetch after a failed fetch", async () => {
  app.services.api.setMode("malformed");

  await expect(fetchLatestPosts(app)).rejects.toMatchObject({ code: "bad_response" });

  expect(app.stores.settings.getState().lastFeedFetch).toBeNull();
});

test("adds the fetched ids to knownPostIds", async () => {
  app.stores.settings.setState({ knownPostIds: ["removed-post", "which-aspect-ratio"] });

  await fetchLatestPosts(app);

  expect(app.stores.settings.getState().knownPostIds).toHaveLength(9);
});

test("deletes an image that is in neither feed", async () => {
  const { fileSystem } = app.services;
  fileSystem.writeBase64(fileSystem.getDocumentUri("feed-images/removed-full.jpg"), "AAAA");

  await fetchLatestPosts(app);

  expect(listStoredFiles(app.services)).not.toContain("documents/feed-images/removed-full.jpg");
});

test("a fetch that was running when the cache was cleared stores nothing", async () => {
  const postsPromise = fetchLatestPosts(app);

  await clearFeedCache(app);
  await postsPromise;

  expect(readStoredFeed(app.services.keyValueStore, "posts")).toBeNull();
});

test.each(["{", '{"items":[{"id":1}]}'])("ignores the corrupt stored feed %s", (json) => {
  app.services.keyValueStore.setItem("feed.posts", json);

  expect(readStoredFeed(app.services.keyValueStore, "posts")).toBeNull();
});
