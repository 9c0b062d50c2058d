import type { Size } from "../../../services/imageCodec";
import {
  A4_SIZE_POINTS,
  getLongEdge,
  getShortEdge,
  isLandscape,
  scaleSize,
  transposeSize,
} from "../geometry";
import type { ConversionOptions, PageMargin } from "../options";
import type { Rotation } from "../types";

interface Rectangle extends Size {
  x: number;
  y: number;
}

/** In points. `imageBox` is the box of the rotated image. */
export interface PageLayout {
  pageSize: Size;
  imageBox: Rectangle;
}

const PORTRAIT_SIZES_POINTS = {
  A4: A4_SIZE_POINTS,
  Letter: { width: 612, height: 792 },
  Legal: { width: 612, height: 1008 },
};

/** As shares of the page's short edge. */
const MARGIN_RATIOS: Record<PageMargin, number> = { none: 0, small: 0.04, large: 0.09 };

const MAX_FIT_SHORT_EDGE_POINTS = 595;
/** Acrobat crops a longer page. */
const MAX_PAGE_EDGE_POINTS = 14_400;

export function rotateSize(size: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? size : transposeSize(size);
}

function getPageSize(imageSize: Size, { pageSize, orientation }: ConversionOptions): Size {
  if (pageSize === "Fit") {
    const pointsPerPixel = Math.min(
      1,
      MAX_FIT_SHORT_EDGE_POINTS / getShortEdge(imageSize),
      MAX_PAGE_EDGE_POINTS / getLongEdge(imageSize),
    );
    return scaleSize(imageSize, pointsPerPixel);
  }

  const portraitSize = PORTRAIT_SIZES_POINTS[pageSize];
  const isPageLandscape =
    orientation === "auto" ? isLandscape(imageSize) : orientation === "landscape";
  return isPageLandscape ? transposeSize(portraitSize) : portraitSize;
}

/** Centers the image, as large as fits inside the margins. Previews and the export both use it. */
export function computePageLayout(
  imageSize: Size,
  rotation: Rotation,
  options: ConversionOptions,
): PageLayout {
  const rotatedSize = rotateSize(imageSize, rotation);
  const pageSize = getPageSize(rotatedSize, options);
  const marginPoints = getShortEdge(pageSize) * MARGIN_RATIOS[options.margin];
  const scale = Math.min(
    (pageSize.width - 2 * marginPoints) / rotatedSize.width,
    (pageSize.height - 2 * marginPoints) / rotatedSize.height,
  );
  const { width, height } = scaleSize(rotatedSize, scale);

  return {
    pageSize,
    imageBox: { x: (pageSize.width - width) / 2, y: (pageSize.height - height) / 2, width, height },
  };
}
