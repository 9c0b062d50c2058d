import type { Size } from "../../../services/imageCodec";
import { getRectangleSize, type Page } from "../document/pages";
import type { PdfValue } from "../document/pdfValue";
import { MAX_DRAW_COUNT_PER_PAGE, MAX_NESTING_DEPTH } from "../limits";
import type { PdfTask } from "../task/task";
import { type Draw, listDraws } from "./contentScanner";
import {
  createMatrix,
  getBoundingSize,
  getEdgeLengths,
  IDENTITY_MATRIX,
  type Matrix,
  multiplyMatrices,
} from "./matrix";

export interface DrawnImage {
  stream: PdfValue;
  /** In the page's units, along the image's own axes. */
  drawnSize: Size;
}

/** Page content, a form, a tiling pattern or an annotation's appearance. */
interface Content {
  streams: PdfValue;
  resources: PdfValue;
  matrix: Matrix;
  depth: number;
}

const readMatrix = (form: PdfValue) => createMatrix(form.get("Matrix").listNumbers());

function enterForm(parent: Content, form: PdfValue, matrix: Matrix): Content {
  if (parent.depth === MAX_NESTING_DEPTH) {
    throw new Error(`forms exceed MAX_NESTING_DEPTH ${MAX_NESTING_DEPTH}`);
  }
  return {
    streams: form,
    resources: form.get("Resources").orElse(parent.resources),
    matrix: multiplyMatrices(readMatrix(form), matrix),
    depth: parent.depth + 1,
  };
}

/** An appearance is scaled so that its box fills the annotation's rectangle. */
function listAppearances(pageContent: Content, annotation: PdfValue): Content[] {
  const appearance = annotation.get("AP").get("N");
  const forms = appearance.asStream() ? [appearance] : appearance.listValues();
  return forms
    .filter((form) => form.asStream())
    .map((form) => {
      const { width, height } = getRectangleSize(annotation.get("Rect"));
      const box = getBoundingSize(getRectangleSize(form.get("BBox")), readMatrix(form));
      return enterForm(pageContent, form, [width / box.width, 0, 0, height / box.height]);
    });
}

/** Returns a function that lists every drawing of an image on a page. Forms are scanned once. */
export function createPageImageFinder(task: PdfTask): (page: Page) => Promise<DrawnImage[]> {
  const drawsByContent = new Map<unknown, Draw[]>();

  async function getDraws({ streams, resources }: Content): Promise<Draw[]> {
    if (!resources.get("XObject").asDictionary()?.keys().length) return [];
    const draws = drawsByContent.get(streams.object) ?? (await listDraws(task, streams));
    drawsByContent.set(streams.object, draws);
    return draws;
  }

  return async ({ node, resources }) => {
    const pageContent = {
      streams: node.get("Contents"),
      resources,
      matrix: IDENTITY_MATRIX,
      depth: 0,
    };
    const contents = [pageContent];
    for (const annotation of node.get("Annots").listElements()) {
      await task.yieldIfDue();
      contents.push(...listAppearances(pageContent, annotation));
    }

    const images: DrawnImage[] = [];
    const visitedPatterns = new Set<unknown>();
    let drawCount = 0;
    for (let content = contents.pop(); content; content = contents.pop()) {
      for (const pattern of content.resources.get("Pattern").listValues()) {
        await task.yieldIfDue();
        if (!pattern.asStream() || visitedPatterns.has(pattern.object)) continue;
        visitedPatterns.add(pattern.object);
        contents.push(enterForm(content, pattern, content.matrix));
      }

      for (const draw of await getDraws(content)) {
        await task.yieldIfDue();
        drawCount += 1;
        if (drawCount > MAX_DRAW_COUNT_PER_PAGE) {
          throw new Error(`drawCount ${drawCount} is too large`);
        }
        const stream = content.resources.get("XObject").get(draw.name);
        const matrix = multiplyMatrices(draw.matrix, content.matrix);
        const subtype = stream.get("Subtype").asName();
        if (subtype === "Image") images.push({ stream, drawnSize: getEdgeLengths(matrix) });
        if (subtype === "Form") contents.push(enterForm(content, stream, matrix));
      }
    }
    return images;
  };
}
