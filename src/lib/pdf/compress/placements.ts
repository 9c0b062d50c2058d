import type { Size } from "../../../services/imageCodec";
import { getRectangleSize, type Page } from "../document/pages";
import type { PdfValue } from "../document/pdfValue";
import { createPageImageFinder, type DrawnImage } from "../embedded/pageImageFinder";
import {
  A4_SIZE_POINTS,
  getArea,
  getLongEdge,
  getShortEdge,
  POINTS_PER_INCH,
  scaleSize,
} from "../geometry";
import { type PdfTask, tryOrNull } from "../task/task";

/** Twice A4, with room for rounding. */
const A3_AREA_POINTS = getArea(A4_SIZE_POINTS) * 2.02;
const MAX_SCREEN_DPI = 96.5;
const MIN_FILLED_SHARE = 0.9;

export interface Placement {
  /** The largest size at which the image is drawn. */
  sizePoints: Size;
  firstPageIndex: number;
}

/** True when the page took its size from the pixels of the image that fills it. */
function isSizedByImage(pageSize: Size, { stream, drawnSize }: DrawnImage): boolean {
  const dpi = ((stream.get("Width").asNumber() ?? 0) / drawnSize.width) * POINTS_PER_INCH;
  return dpi <= MAX_SCREEN_DPI && getArea(drawnSize) >= getArea(pageSize) * MIN_FILLED_SHARE;
}

/** A photo placed at one point per pixel is measured as if its page were A4. */
function getPointsPerUnit(page: Page, images: DrawnImage[]): number {
  const pageSize = getRectangleSize(page.mediaBox);
  const isPhotoPage =
    getArea(pageSize) > A3_AREA_POINTS && images.every((image) => isSizedByImage(pageSize, image));
  if (isPhotoPage) return A4_SIZE_POINTS.width / getShortEdge(pageSize);
  return page.node.get("UserUnit").asNumber() ?? 1;
}

/** For content that cannot be traced: each XObject may be as large as the page. */
function assumeFullPageImages(page: Page): DrawnImage[] {
  const edge = getLongEdge(getRectangleSize(page.mediaBox));
  const streams = page.resources.get("XObject").listValues();
  return streams.map((stream) => ({ stream, drawnSize: { width: edge, height: edge } }));
}

/** Returns the placement of each drawn image, by the key that `getImageKey` gives its stream. */
export async function findPlacements<Key>(
  task: PdfTask,
  pages: Page[],
  getImageKey: (stream: PdfValue) => Key,
): Promise<Map<Key, Placement>> {
  const placements = new Map<Key, Placement>();
  const findPageImages = createPageImageFinder(task);

  for (const [pageIndex, page] of pages.entries()) {
    await task.yieldIfDue();
    const images =
      (await tryOrNull(task, () => findPageImages(page))) ?? assumeFullPageImages(page);
    const pointsPerUnit = getPointsPerUnit(page, images);

    for (const { stream, drawnSize } of images) {
      await task.yieldIfDue();
      const key = getImageKey(stream);
      const previous = placements.get(key);
      const { width, height } = scaleSize(drawnSize, pointsPerUnit);
      placements.set(key, {
        // An unreadable matrix gives NaN or 0, which must not shrink the image.
        sizePoints: {
          width: Math.max(width || Infinity, previous?.sizePoints.width ?? 0),
          height: Math.max(height || Infinity, previous?.sizePoints.height ?? 0),
        },
        firstPageIndex: previous?.firstPageIndex ?? pageIndex,
      });
    }
  }
  return placements;
}
