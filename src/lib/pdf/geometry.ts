import type { Size } from "../../services/imageCodec";

export const POINTS_PER_INCH = 72;
export const A4_SIZE_POINTS: Size = { width: 595.28, height: 841.89 };

export const getLongEdge = ({ width, height }: Size) => Math.max(width, height);
export const getShortEdge = ({ width, height }: Size) => Math.min(width, height);
export const getArea = ({ width, height }: Size) => width * height;
export const isLandscape = ({ width, height }: Size) => width > height;
export const transposeSize = ({ width, height }: Size): Size => ({ width: height, height: width });

export function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: width * scale, height: height * scale };
}

/** Returns whole pixels with the aspect ratio of `size`. It never enlarges. */
export function limitLongEdge(size: Size, maxEdgePixels: number): Size {
  const { width, height } = scaleSize(size, Math.min(1, maxEdgePixels / getLongEdge(size)));
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
}

/** Returns the long edge, in pixels, that gives both axes at least `dpi`. It never enlarges. */
export function getLongEdgeAtDpi(pixelSize: Size, drawnSizePoints: Size, dpi: number): number {
  const pointsPerPixel = Math.max(
    drawnSizePoints.width / pixelSize.width,
    drawnSizePoints.height / pixelSize.height,
  );
  const scale = Math.min(1, (pointsPerPixel * dpi) / POINTS_PER_INCH);
  return Math.max(1, Math.round(getLongEdge(pixelSize) * scale));
}

/** Returns the long edge at which an image with the shape of `size` has `pixelCount` pixels. */
export function getLongEdgeAtArea(size: Size, pixelCount: number): number {
  return Math.floor(getLongEdge(size) * Math.sqrt(pixelCount / getArea(size)));
}
