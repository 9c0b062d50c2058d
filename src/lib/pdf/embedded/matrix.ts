import type { Size } from "../../../services/imageCodec";

/** The linear part of a PDF matrix. Translation does not affect sizes. */
export type Matrix = readonly [number, number, number, number];

export const IDENTITY_MATRIX: Matrix = [1, 0, 0, 1];

/** An empty array gives the identity. */
export function createMatrix([a = 1, b = 0, c = 0, d = 1]: number[]): Matrix {
  return [a, b, c, d];
}

/** Returns the matrix that applies the first, and then the second. */
export function multiplyMatrices([a, b, c, d]: Matrix, [e, f, g, h]: Matrix): Matrix {
  return [a * e + b * g, a * f + b * h, c * e + d * g, c * f + d * h];
}

/** Returns the lengths of the unit square's edges after the transformation. */
export function getEdgeLengths([a, b, c, d]: Matrix): Size {
  return { width: Math.hypot(a, b), height: Math.hypot(c, d) };
}

/** Returns the size of the upright box around a transformed rectangle. */
export function getBoundingSize({ width, height }: Size, [a, b, c, d]: Matrix): Size {
  return {
    width: Math.abs(a * width) + Math.abs(c * height),
    height: Math.abs(b * width) + Math.abs(d * height),
  };
}
