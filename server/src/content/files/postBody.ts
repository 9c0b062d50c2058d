import MarkdownIt from "markdown-it";
import sanitizeHtml, { type Attributes } from "sanitize-html";

import { getImagePath } from "../../../../contract/imagePaths";
import { InputError } from "../../inputError";
import { resolveReference } from "./fields";
import { type EncodedImage, readImageFile } from "./images";

const MAX_BODY_HTML_LENGTH = 40_000;
const MAX_BODY_IMAGE_COUNT = 20;

/** The tags that the app's reader renders. */
const ALLOWED_TAGS = [
  ...["h2", "h3", "p", "ul", "ol", "li", "blockquote", "pre", "hr", "img"],
  ...["a", "strong", "em", "s", "code", "br"],
];
/** The post's title is the only top-level heading. */
const TAG_REPLACEMENTS = { h1: "h2", h4: "h3", h5: "h3", h6: "h3" };

/** Raw HTML stays text, so that a placeholder such as <subject> in a prompt guide survives. */
const markdownRenderer = new MarkdownIt({ html: false });

type PostBody = { bodyHtml: string; bodyImages: EncodedImage[] };

/** Renders `markdown` as sanitized HTML, and encodes the image files that it references. */
export async function renderPostBody(markdown: string, postPath: string): Promise<PostBody> {
  const unsafeHtml = markdownRenderer.render(markdown);

  const imagesBySource = new Map<string, EncodedImage>();
  for (const source of listImageSources(unsafeHtml)) {
    // markdown-it percent-encodes the path.
    const imagePath = resolveReference(postPath, markdownRenderer.utils.lib.mdurl.decode(source));
    imagesBySource.set(source, await readImageFile(imagePath));
  }

  const bodyHtml = sanitizeHtml(unsafeHtml, {
    allowedTags: ALLOWED_TAGS,
    allowedAttributes: { a: ["href"], ol: ["start"], img: ["src", "alt", "width", "height"] },
    allowedSchemes: ["https"],
    allowProtocolRelative: false,
    transformTags: {
      ...TAG_REPLACEMENTS,
      img: (tagName, { src = "", alt = "" }) => ({
        tagName,
        attribs: createImageAttributes(imagesBySource.get(src), alt),
      }),
    },
  }).trim();

  if (bodyHtml.length === 0) throw new InputError("the body is empty");
  if (bodyHtml.length > MAX_BODY_HTML_LENGTH) {
    throw new InputError(
      `body length ${bodyHtml.length} exceeds the limit of ${MAX_BODY_HTML_LENGTH} characters of HTML`,
    );
  }
  return { bodyHtml, bodyImages: [...imagesBySource.values()] };
}

/** Also validates every tag, so that an invalid post fails before its images are encoded. */
function listImageSources(html: string): Set<string> {
  const sources = new Set<string>();
  sanitizeHtml(html, {
    onOpenTag(tagName, attributes) {
      validateTag(tagName, attributes);
      if (tagName === "img" && attributes.src) sources.add(attributes.src);
    },
  });
  if (sources.size > MAX_BODY_IMAGE_COUNT) {
    throw new InputError(
      `image count ${sources.size} exceeds the limit of ${MAX_BODY_IMAGE_COUNT}`,
    );
  }
  return sources;
}

/** Rejects content whose meaning the sanitizer would silently remove. */
function validateTag(tagName: string, { href, src = "" }: Attributes): void {
  if (tagName === "table") {
    throw new InputError("the reader does not render tables; use a list");
  }
  if (tagName === "a" && href !== undefined && !/^https:\/\//i.test(href)) {
    throw new InputError(`link "${href}" must start with https://`);
  }
  if (tagName === "img" && /^(https?:|data:|\/\/)/i.test(src)) {
    throw new InputError(`image "${src.slice(0, 80)}" must be a path to a local file`);
  }
}

function createImageAttributes(image: EncodedImage | undefined, alt: string): Attributes {
  if (!image) throw new InputError(`image "${alt}" has no path`);
  const src = getImagePath(image.id, "full");
  return { src, alt, width: String(image.width), height: String(image.height) };
}
