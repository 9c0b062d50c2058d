import type { Size } from "../../../services/imageCodec";
import { A4_SIZE_POINTS } from "../geometry";
import type { PdfTask } from "../task/task";
import type { PdfReader } from "./pdfReader";
import { PdfValue } from "./pdfValue";

export interface Page {
  node: PdfValue;
  /** `resources` and `mediaBox` may be inherited. */
  resources: PdfValue;
  mediaBox: PdfValue;
}

/** Returns the size of a rectangle array, or A4's when it is missing. */
export function getRectangleSize(rectangle: PdfValue): Size {
  if (!rectangle.isDefined) return A4_SIZE_POINTS;
  const [left = 0, bottom = 0, right = 0, top = 0] = rectangle.listNumbers();
  return { width: Math.abs(right - left), height: Math.abs(top - bottom) };
}

/** Returns the pages in order. Throws when the page tree is empty, incomplete or circular. */
export async function listPages(task: PdfTask, reader: PdfReader): Promise<Page[]> {
  const pages: Page[] = [];
  const visitedKids = new Set<unknown>();
  const missing = new PdfValue(undefined);
  const stack: Page[] = [
    { node: reader.catalog.get("Pages"), resources: missing, mediaBox: missing },
  ];

  for (let inherited = stack.pop(); inherited; inherited = stack.pop()) {
    await task.yieldIfDue();
    const { node } = inherited;
    if (!node.asDictionary()) {
      throw new Error(`page tree node after page ${pages.length} is missing`);
    }
    const resources = node.get("Resources").orElse(inherited.resources);
    const mediaBox = node.get("MediaBox").orElse(inherited.mediaBox);
    const kids = node.get("Kids");

    if (!kids.isDefined) {
      pages.push({ node, resources, mediaBox });
    } else if (visitedKids.has(kids.object)) {
      throw new Error("page tree is circular");
    } else {
      visitedKids.add(kids.object);
      for (const kid of kids.listElements().reverse()) {
        stack.push({ node: kid, resources, mediaBox });
      }
    }
  }

  if (pages.length === 0) throw new Error("page tree is empty");
  return pages;
}
