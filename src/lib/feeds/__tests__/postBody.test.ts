import { parsePostBody } from "../postBody";

const createTextBlock = (text, type = "paragraph") => ({ type, spans: [{ text, marks: [] }] });

test.each([
  ["<h2>A</h2>\n<h3>B</h3>", [createTextBlock("A", "heading"), createTextBlock("B", "subheading")]],
  ["<p>\n  A &amp;\n  B</p>", [createTextBlock("A & B")]],
  ["Bare text", [createTextBlock("Bare text")]],
  ["<p>A<p>B", [createTextBlock("A"), createTextBlock("B")]],
  ["<constructor>A</constructor>", [createTextBlock("A")]],
  ["<script>run()</script><style>p {}</style><!-- note --><p> </p>", []],
  ["<blockquote>\n<p>A</p>\n</blockquote>", [{ type: "quote", blocks: [createTextBlock("A")] }]],
  ["<pre><code>a\n  &lt;b&gt;\n</code></pre>", [{ type: "code", text: "a\n  <b>" }]],
  ["<hr>", [{ type: "rule" }]],
])("parses %j", (html, expectedBlocks) => {
  expect(parsePostBody(html)).toEqual(expectedBlocks);
});

test("keeps the space between two marked words", () => {
  expect(parsePostBody("<strong><em>A</em></strong> <code>B</code>")[0].spans).toEqual([
    { text: "A", marks: ["strong", "emphasis"] },
    { text: " ", marks: [] },
    { text: "B", marks: ["code"] },
  ]);
});

test("drops the whitespace after a line break", () => {
  const [{ spans }] = parsePostBody("A<br />\nB");

  expect(spans.map((span) => span.text)).toEqual(["A", "\n", "B"]);
});

test("nests lists", () => {
  const innerList = { type: "list", startNumber: null, items: [[createTextBlock("B")]] };

  expect(parsePostBody("<ol>\n<li>A<ul><li>B</li></ul></li>\n</ol>")).toEqual([
    { type: "list", startNumber: 1, items: [[createTextBlock("A"), innerList]] },
  ]);
});

test("splits a paragraph around an image", () => {
  expect(parsePostBody('<p>A<img src="u" alt="C" width="40" height="20">B</p>')).toEqual([
    createTextBlock("A"),
    { type: "image", url: "u", caption: "C", aspectRatio: 2 },
    createTextBlock("B"),
  ]);
});

test.each(["http://site.example", "javascript:run()", "sparkfold://settings", "//site.example"])(
  "renders a link to %s as plain text",
  (href) => {
    expect(parsePostBody(`<a href="${href}">A</a>`)).toEqual([createTextBlock("A")]);
  },
);

test("drops content that is nested too deeply", () => {
  expect(parsePostBody(`A${"<div>".repeat(20_000)}B`)).toEqual([createTextBlock("A")]);
});
