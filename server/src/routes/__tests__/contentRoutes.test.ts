import sharp from "sharp";

import { galleryItemSchema, postSchema } from "../../../../contract/schemas";
import { createMemoryContentRepository, readFixtures } from "../../../../dev/api/fixtureContent";
import { startTestApi } from "../../__tests__/support/testApi";

let fixtures;

beforeAll(async () => {
  fixtures = await readFixtures();
});

function startContentApi(overrides = {}) {
  const contentRepository = { ...createMemoryContentRepository(fixtures), ...overrides };
  return startTestApi({ contentRepository });
}

test.each([
  ["/gallery", galleryItemSchema, 24],
  ["/posts", postSchema, 8],
])("%s matches the contract", async (path, itemSchema, expectedLength) => {
  const api = await startContentApi();

  expect(itemSchema.array().parse(await api.getJson(path))).toHaveLength(expectedLength);
});

test("bounds the gallery to 200 items", async () => {
  const galleryItems = Array(201).fill(fixtures.galleryItems[0]);
  const api = await startContentApi(createMemoryContentRepository({ galleryItems, posts: [] }));

  expect(await api.getJson("/gallery")).toHaveLength(200);
});

test("gives the images in a post's body the public base URL", async () => {
  const api = await startContentApi();

  const post = (await api.getJson("/posts")).find(({ id }) => id === "which-aspect-ratio");

  expect(post.bodyHtml).toContain('<img src="https://api.example/images/');
});

test.each(["", "W/"])("answers 304 to the feed's ETag with the prefix %j", async (prefix) => {
  const api = await startContentApi();
  const etag = (await api.sendRequest("/posts")).headers.get("etag");

  const response = await api.sendRequest("/posts", { headers: { "if-none-match": prefix + etag } });

  expect(response.status).toBe(304);
});

test("lets only shared caches reuse a feed", async () => {
  const api = await startContentApi();

  const response = await api.sendRequest("/gallery");

  expect(response.headers.get("cache-control")).toBe("public, max-age=0, s-maxage=60");
});

test("concurrent feed requests share one query", async () => {
  const listPosts = jest.fn(async () => []);
  const api = await startContentApi({ listPosts });

  await Promise.all([api.getJson("/posts"), api.getJson("/posts"), api.getJson("/posts")]);

  expect(listPosts).toHaveBeenCalledTimes(1);
});

test("does not cache a failed feed query", async () => {
  const listPosts = jest.fn(async () => []).mockRejectedValueOnce(new Error("connection lost"));
  const api = await startContentApi({ listPosts });
  await api.sendRequest("/posts");

  expect(await api.getJson("/posts")).toEqual([]);
});

test.each([
  ["full", 1280],
  ["thumbnail", 540],
])("serves the %s variant %i pixels wide", async (variant, width) => {
  const api = await startContentApi();

  const response = await api.sendRequest(
    `/images/${fixtures.galleryItems[0].image.id}/${variant}.jpg`,
  );

  const metadata = await sharp(Buffer.from(await response.arrayBuffer())).metadata();
  expect(metadata).toMatchObject({ format: "jpeg", width });
});

test("marks images as immutable", async () => {
  const api = await startContentApi();

  const response = await api.sendRequest(`/images/${fixtures.galleryItems[0].image.id}/full.jpg`);

  expect(response.headers.get("cache-control")).toBe("public, max-age=31536000, immutable");
});

test.each(["/images/0123/full.jpg", "/images/%00/full.jpg", "/fake/mode"])(
  "answers 404 to %s",
  async (path) => {
    const api = await startContentApi();

    expect((await api.sendRequest(path)).status).toBe(404);
  },
);
