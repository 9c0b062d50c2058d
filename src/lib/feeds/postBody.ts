import { DomUtils, parseDocument } from "htmlparser2";

type HtmlNode = ReturnType<typeof parseDocument>["children"][number];
type HtmlElement = Extract<HtmlNode, { attribs: unknown }>;

export type TextMark = "strong" | "emphasis" | "code" | "strikethrough";

export interface TextSpan {
  text: string;
  marks: TextMark[];
  /** Always an HTTPS URL. */
  href?: string;
}

type SpanStyle = Omit<TextSpan, "text">;
type TextBlockType = "paragraph" | "heading" | "subheading";

export type PostBlock =
  | { type: TextBlockType; spans: TextSpan[] }
  | { type: "list"; startNumber: number | null; items: PostBlock[][] }
  | { type: "quote"; blocks: PostBlock[] }
  | { type: "code"; text: string }
  | { type: "image"; url: string; caption: string; aspectRatio: number }
  | { type: "rule" };

/** Content nested deeper is dropped, which bounds the recursion and the native view hierarchy. */
const MAX_NESTING_DEPTH = 24;
const DEFAULT_IMAGE_ASPECT_RATIO = 16 / 9;
const WORDS_PER_MINUTE = 200;

const HIDDEN_TAGS = new Set(["script", "style", "head", "template", "iframe", "svg"]);

const TEXT_MARKS = new Map<string, TextMark>([
  ["strong", "strong"],
  ["em", "emphasis"],
  ["code", "code"],
  ["s", "strikethrough"],
]);

/** Converts `bodyHtml` to blocks. An unknown tag contributes its text and has no other effect. */
export function parsePostBody(bodyHtml: string): PostBlock[] {
  return groupSpans(convertNodes(parseDocument(bodyHtml).children, { marks: [] }, 0), "paragraph");
}

export function listBodyImageUrls(bodyHtml: string): string[] {
  if (!bodyHtml.includes("<img")) return [];
  const elements = DomUtils.findAll(({ name }) => name === "img", parseDocument(bodyHtml).children);
  return elements.flatMap((element) => element.attribs.src ?? []);
}

export function estimateReadingMinutes(bodyHtml: string): number {
  const wordCount = bodyHtml.replace(/<[^<>]*>/g, " ").match(/\S+/g)?.length ?? 1;
  return Math.ceil(wordCount / WORDS_PER_MINUTE);
}

function convertNodes(
  nodes: HtmlNode[],
  style: SpanStyle,
  depth: number,
): (PostBlock | TextSpan)[] {
  return nodes.flatMap((node) => {
    if (DomUtils.isText(node)) return [{ ...style, text: node.data.replace(/[ \t\r\n]+/g, " ") }];
    if (!DomUtils.isTag(node) || HIDDEN_TAGS.has(node.name) || depth > MAX_NESTING_DEPTH) return [];
    return convertElement(node, style, depth + 1);
  });
}

function convertElement(
  element: HtmlElement,
  style: SpanStyle,
  depth: number,
): (PostBlock | TextSpan)[] {
  const { name, attribs, children } = element;
  const convertBlocks = (nodes: HtmlNode[], textType: TextBlockType = "paragraph") =>
    groupSpans(convertNodes(nodes, style, depth), textType);

  switch (name) {
    case "p":
    case "div":
      return convertBlocks(children);
    case "h1":
    case "h2":
      return convertBlocks(children, "heading");
    case "h3":
    case "h4":
      return convertBlocks(children, "subheading");
    case "blockquote":
      return [{ type: "quote", blocks: convertBlocks(children) }];
    case "ul":
    case "ol": {
      const startNumber = name === "ol" ? Number(attribs.start?.match(/^\d+$/)?.[0] ?? 1) : null;
      const items = children.filter(DomUtils.isTag).map((item) => convertBlocks([item]));
      return [{ type: "list", startNumber, items }];
    }
    case "pre":
      return [{ type: "code", text: DomUtils.textContent(element).trimEnd() }];
    case "img": {
      const ratio = Number(attribs.width) / Number(attribs.height);
      const aspectRatio = Number.isFinite(ratio) && ratio > 0 ? ratio : DEFAULT_IMAGE_ASPECT_RATIO;
      return [{ type: "image", url: attribs.src ?? "", caption: attribs.alt ?? "", aspectRatio }];
    }
    case "hr":
      return [{ type: "rule" }];
    case "br":
      return [{ ...style, text: "\n" }];
    case "a": {
      const href = attribs.href?.match(/^https:\/\/\S+$/i)?.[0];
      return convertNodes(children, { ...style, href }, depth);
    }
    default: {
      const marks = style.marks.concat(TEXT_MARKS.get(name) ?? []);
      return convertNodes(children, { ...style, marks }, depth);
    }
  }
}

/** Wraps each sequence of adjacent spans in a block of `textType`. */
function groupSpans(entries: (PostBlock | TextSpan)[], textType: TextBlockType): PostBlock[] {
  const blocks: PostBlock[] = [];
  let spans: TextSpan[] = [];

  for (const entry of entries) {
    if ("type" in entry) {
      blocks.push(entry);
      spans = [];
      continue;
    }
    // As in HTML, a space is dropped at the start of a line and after another space.
    const isAfterWhitespace = /[ \n]$/.test(spans.at(-1)?.text ?? "\n");
    const text = isAfterWhitespace ? entry.text.replace(/^ /, "") : entry.text;
    if (text === "") continue;
    if (spans.length === 0) blocks.push({ type: textType, spans });
    spans.push({ ...entry, text });
  }
  return blocks;
}
