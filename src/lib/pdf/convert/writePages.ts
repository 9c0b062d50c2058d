import {
  concatTransformationMatrix,
  drawObject,
  type PDFDict,
  type PDFOperator,
  type PDFRef,
  PDFString,
  popGraphicsState,
  pushGraphicsState,
} from "pdf-lib/cjs";

import { encodeLatin1 } from "../bytes/byteSource";
import { createDictionary } from "../document/objects";
import { type PdfFormat, type PdfWriter, writePdf } from "../document/pdfWriter";
import { createMemoryStream } from "../document/streamContents";
import { writeImageObject } from "../images/imageObject";
import type { ProgressReporter } from "../task/progress";
import type { PdfTask } from "../task/task";
import type { EncodedPage } from "./pageImages";

const FORMAT: PdfFormat = { version: "1.7", hasObjectStreams: false };
const IMAGE_NAME = "Image";
const MAX_DOCUMENT_STRUCTURE_BYTES = 400;
const MAX_PAGE_STRUCTURE_BYTES = 360;

/** Returns an upper bound on the bytes of a file, without its images. */
export function getStructureBytes(pageCount: number): number {
  return MAX_DOCUMENT_STRUCTURE_BYTES + pageCount * MAX_PAGE_STRUCTURE_BYTES;
}

const roundPoints = (points: number) => Math.round(points * 1000) / 1000;

/** Maps the unit square to `imageBox`. Rotating by matrix leaves the pixels untouched. */
function createImageTransform({ layout: { imageBox }, rotation }: EncodedPage): PDFOperator {
  const width = roundPoints(imageBox.width);
  const height = roundPoints(imageBox.height);
  const left = roundPoints(imageBox.x);
  const bottom = roundPoints(imageBox.y);
  const right = roundPoints(left + width);
  const top = roundPoints(bottom + height);

  switch (rotation) {
    case 0:
      return concatTransformationMatrix(width, 0, 0, height, left, bottom);
    case 90:
      return concatTransformationMatrix(0, -height, width, 0, left, top);
    case 180:
      return concatTransformationMatrix(-width, 0, 0, -height, right, top);
    case 270:
      return concatTransformationMatrix(0, height, -width, 0, right, bottom);
  }
}

async function addDictionary(writer: PdfWriter, dictionary: PDFDict): Promise<PDFRef> {
  const reference = writer.allocateReference();
  await writer.writeObject(reference.objectNumber, dictionary.toString());
  return reference;
}

async function addPage(task: PdfTask, writer: PdfWriter, page: EncodedPage, parent: PDFRef) {
  const image = writer.allocateReference();
  await writeImageObject(writer, image, page.imageObject);
  task.fileSystem.deleteEntry(page.jpeg.uri);

  const operators = [
    pushGraphicsState(),
    createImageTransform(page),
    drawObject(IMAGE_NAME),
    popGraphicsState(),
  ];
  const body = encodeLatin1(operators.join("\n"));
  const contents = await writer.addStream(createMemoryStream(createDictionary({}), body));

  const { width, height } = page.layout.pageSize;
  return addDictionary(
    writer,
    createDictionary({
      Type: "Page",
      Parent: parent,
      MediaBox: [0, 0, roundPoints(width), roundPoints(height)],
      Resources: createDictionary({ XObject: createDictionary({ [IMAGE_NAME]: image }) }),
      Contents: contents,
    }),
  );
}

/** Streams each page's JPEG from its file into a new PDF at `uri`, and returns the PDF's size. */
export function writePages(
  task: PdfTask,
  uri: string,
  pages: EncodedPage[],
  progress: ProgressReporter,
): Promise<number> {
  return writePdf(task, uri, FORMAT, async (writer) => {
    const pageTree = writer.allocateReference();
    const kids: PDFRef[] = [];
    for (const page of pages) {
      kids.push(await addPage(task, writer, page, pageTree));
      progress.reportWriting(kids.length / pages.length);
    }

    const pageTreeNode = createDictionary({ Type: "Pages", Kids: kids, Count: kids.length });
    await writer.writeObject(pageTree.objectNumber, pageTreeNode.toString());
    const catalog = createDictionary({ Type: "Catalog", Pages: pageTree });
    const info = createDictionary({ Producer: PDFString.of("Sparkfold") });
    return writer.finishFile(
      createDictionary({
        Root: await addDictionary(writer, catalog),
        Info: await addDictionary(writer, info),
      }),
    );
  });
}
