import path from "node:path";

import { createDirectory, createImage, createPostText } from "../../../__tests__/support/files";
import { readPostFile } from "../postFiles";

async function readPost(contents, fileName = "post.md") {
  const imageBytes = await createImage().png().toBuffer();
  const files = { [fileName]: contents, "cover.png": imageBytes, "art/café 1.png": imageBytes };
  return readPostFile(path.join(createDirectory(files), fileName));
}

test.each([
  ["LF line endings", createPostText()],
  ["CRLF line endings", createPostText().replaceAll("\n", "\r\n")],
  ["a byte order mark", `\uFEFF${createPostText()}`],
  ["a leading blank line", `\n${createPostText()}`],
  ["no-break spaces", createPostText().replaceAll(" ", "\u00A0")],
  ["trailing spaces", createPostText().replaceAll("\n", " \n")],
  ["a Windows path to the cover", createPostText({ cover: "art\\café 1.png" })],
])("reads a post with %s", async (_description, contents) => {
  expect(await readPost(contents)).toMatchObject({
    title: "A title",
    tag: "Blog",
    bodyHtml: "<p>Hello</p>",
  });
});

test.each([
  ["My First Post!.md", "my-first-post"],
  ["光と影.md", "光と影"],
])("derives the id of %s", async (fileName, expectedId) => {
  expect((await readPost(createPostText(), fileName)).id).toBe(expectedId);
});

test.each([
  ["1.50", "1.50"],
  ["No", "No"],
  ['"Tip #1: light"', "Tip #1: light"],
])("reads the title %s as text", async (title, expectedTitle) => {
  expect((await readPost(createPostText({ title }))).title).toBe(expectedTitle);
});

test.each([
  ["2026-03-04", "2026-03-04T00:00:00.000Z"],
  ['"2026-03-04"', "2026-03-04T00:00:00.000Z"],
  ["2026-03-04 09:30", "2026-03-04T09:30:00.000Z"],
  ["2026-03-04T09:30:15.250Z", "2026-03-04T09:30:15.250Z"],
  ["2026-03-04 09:30:00 +0100", "2026-03-04T08:30:00.000Z"],
])("reads the date %s", async (date, expectedTimestamp) => {
  expect((await readPost(createPostText({ date }))).date.toISOString()).toBe(expectedTimestamp);
});

test.each([
  ["# One", "<h2>One</h2>"],
  ["#### Four", "<h3>Four</h3>"],
  ["<script>run()</script>", "<p>&lt;script&gt;run()&lt;/script&gt;</p>"],
  ["[a](javascript:run())", "<p>[a](javascript:run())</p>"],
  ["```js\nrun()\n```", "<pre><code>run()\n</code></pre>"],
  ['`<img src="x">`', '<p><code>&lt;img src="x"&gt;</code></p>'],
  ["Write <subject>, then a style", "<p>Write &lt;subject&gt;, then a style</p>"],
])("renders %j as %j", async (body, expectedHtml) => {
  expect((await readPost(createPostText({ body }))).bodyHtml).toBe(expectedHtml);
});

test("replaces an image's file path with its API path and size", async () => {
  const post = await readPost(createPostText({ body: "![Red](<art/café 1.png>)" }));

  expect(post.bodyHtml).toBe(
    `<p><img src="/images/${post.bodyImages[0].id}/full.jpg" alt="Red" width="40" height="30" /></p>`,
  );
});

test.each([
  [{ title: undefined }, "title: is required"],
  [{ title: "Tips: light" }, "line 2"],
  [{ title: "Tip #1" }, 'title: "#" starts a YAML comment'],
  [{ dat: "2026-03-04" }, 'Unrecognized key: "dat"'],
  [{ date: "03/04/2026" }, 'date: "03/04/2026" is not a date like 2026-12-31'],
  [{ date: "2026-02-30" }, 'date: "2026-02-30" is not a date'],
  [{ cover: "missing.png" }, "no such file"],
  [{ cover: "post.md" }, "export it as JPEG, PNG or WebP"],
  [{ body: "" }, "the body is empty"],
  [{ body: "[a](http://site.example)" }, "must start with https://"],
  [{ body: "![a](https://site.example/a.png)" }, "must be a path to a local file"],
  [{ body: "| a |\n| - |\n| b |" }, "does not render tables"],
])("rejects %j with %j", async (fields, expectedMessage) => {
  await expect(readPost(createPostText(fields))).rejects.toThrow(expectedMessage);
});

test.each([
  ["no front matter", "Hello", "must start with front matter"],
  ["UTF-16 text", Buffer.from(`\uFEFF${createPostText()}`, "utf16le"), "must be saved as UTF-8"],
  ["a long body", createPostText({ body: "a".repeat(40_000) }), "limit of 40000 characters"],
  ["over 1 MB", "a".repeat(1_000_001), "limit of 1000000 bytes"],
])("names a file with %s and the cause", async (_description, contents, expectedMessage) => {
  await expect(readPost(contents)).rejects.toThrow(new RegExp(`post\\.md: .*${expectedMessage}`));
});
