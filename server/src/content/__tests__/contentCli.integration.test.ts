import sharp from "sharp";

import { FIXTURE_DIRECTORY } from "../../../../dev/api/fixtureContent";
import { createDirectory, createImage, createPostText } from "../../__tests__/support/files";
import { startModel } from "../../__tests__/support/model";
import {
  createTestDatabase,
  runEntryPoint,
  startServerProcess,
} from "../../__tests__/support/processes";

const GALLERY_OPTIONS = ["--prompt", "a red square", "--category", "Abstract"];

async function createEditor(files = {}) {
  const database = await createTestDatabase();
  const environment = {
    ...(await startModel()).environment,
    DATABASE_URL: database.url,
    INIT_CWD: createDirectory({
      "cover.png": await createImage().png().toBuffer(),
      "hello.md": createPostText(),
      ...files,
    }),
  };
  const startServer = () => startServerProcess(environment);
  return {
    database,
    startServer,
    readFeed: async (path) => (await startServer()).getJson(path),
    runCli: (...parameters) => runEntryPoint("server/src/content/main.ts", parameters, environment),
  };
}

test("imports the fixture directory", async () => {
  const { runCli } = await createEditor();

  expect(await runCli("import", FIXTURE_DIRECTORY)).toEqual({
    exitCode: 0,
    output: "Imported 24 gallery items and 8 posts",
  });
});

test("serves imported gallery items in the order of their index", async () => {
  const { runCli, readFeed } = await createEditor();
  await runCli("import", FIXTURE_DIRECTORY);

  const [first, second] = await readFeed("/gallery");

  expect([first.id, second.id]).toEqual(["lighthouse-dusk", "isometric-reading-room"]);
});

test("a second import changes nothing", async () => {
  const { runCli } = await createEditor();
  await runCli("import", FIXTURE_DIRECTORY);
  const firstList = await runCli("list");

  await runCli("import", FIXTURE_DIRECTORY);

  expect(await runCli("list")).toEqual(firstList);
});

test("imports nothing when one file is invalid", async () => {
  const { runCli } = await createEditor({
    "posts/a.md": createPostText({ cover: "../cover.png" }),
    "posts/b.md": "No front matter",
  });

  await runCli("import", ".");

  expect((await runCli("list")).output).toBe("No content");
});

test("serves a published post, with SQL in its title as text", async () => {
  const { runCli, readFeed } = await createEditor({
    "hello.md": createPostText({ title: "It's $1'); DROP TABLE posts; --", date: "2026-03-04" }),
  });

  await runCli("post", "publish", "hello.md");

  expect(await readFeed("/posts")).toEqual([
    {
      id: "hello",
      title: "It's $1'); DROP TABLE posts; --",
      tag: "Blog",
      coverUrl: expect.stringMatching(/^https:\/\/api\.example\/images\/\w{32}\/full\.jpg$/),
      bodyHtml: "<p>Hello</p>",
      publishedAt: "2026-03-04T00:00:00.000Z",
    },
  ]);
});

test("withholds a post whose date is in the future", async () => {
  const { runCli, readFeed } = await createEditor({
    "later.md": createPostText({ date: "2999-01-01" }),
  });
  await runCli("post", "publish", "hello.md");
  await runCli("post", "publish", "later.md");

  expect(await readFeed("/posts")).toMatchObject([{ id: "hello" }]);
});

test("refuses to publish over an existing id", async () => {
  const { runCli } = await createEditor();
  await runCli("post", "publish", "hello.md");

  expect(await runCli("post", "publish", "hello.md")).toEqual({
    exitCode: 1,
    output: 'post id "hello" exists; choose another id or run "post update"',
  });
});

test("an update without a date keeps the publication time", async () => {
  const { runCli } = await createEditor({
    "hello.md": createPostText({ date: "2026-03-04" }),
    "edit.md": createPostText({ id: "hello", title: "Edited" }),
  });
  await runCli("post", "publish", "hello.md");

  await runCli("post", "update", "edit.md");

  expect((await runCli("list")).output).toBe("post\t2026-03-04T00:00:00.000Z\thello\tBlog: Edited");
});

test("removing a post deletes its images", async () => {
  const { runCli, database } = await createEditor();
  await runCli("post", "publish", "hello.md");

  const { output } = await runCli("post", "remove", "hello");

  expect(output).toBe("Removed hello");
  expect(await database.selectRows("SELECT id FROM images")).toEqual([]);
});

test("removing a gallery item keeps an image that a post's body uses", async () => {
  const { runCli, database } = await createEditor({
    "blue.png": await createImage({ background: "blue" }).png().toBuffer(),
    "hello.md": createPostText({ body: "![Blue](blue.png)" }),
  });
  await runCli("post", "publish", "hello.md");
  await runCli("gallery", "publish", "blue.png", ...GALLERY_OPTIONS);

  await runCli("gallery", "remove", "blue");

  expect(await database.selectRows("SELECT id FROM images")).toHaveLength(2);
});

test("names an id that does not exist", async () => {
  const { runCli } = await createEditor();

  expect(await runCli("gallery", "remove", "missing")).toEqual({
    exitCode: 1,
    output: 'gallery id "missing" does not exist; "list" shows every id',
  });
});

test("updates only the given fields of a gallery item", async () => {
  const { runCli, readFeed } = await createEditor();
  await runCli("gallery", "publish", "cover.png", ...GALLERY_OPTIONS);

  await runCli("gallery", "update", "cover", "--category", "Shapes");

  expect(await readFeed("/gallery")).toMatchObject([
    { id: "cover", prompt: "a red square", category: "Shapes", aspectRatio: "4:3" },
  ]);
});

test("serves the image that the model generated for a gallery item", async () => {
  const { runCli, startServer } = await createEditor();
  await runCli("gallery", "generate", "--aspect-ratio", "4:3", ...GALLERY_OPTIONS);
  const server = await startServer();

  const [item] = await server.getJson("/gallery");
  const response = await server.sendRequest(new URL(item.imageUrl).pathname);

  const metadata = await sharp(Buffer.from(await response.arrayBuffer())).metadata();
  expect(metadata).toMatchObject({ format: "jpeg", width: 40, height: 30 });
});
