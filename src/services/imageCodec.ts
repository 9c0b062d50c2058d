export interface Size {
  width: number;
  height: number;
}

/** A new file in the cache directory. The caller moves or deletes it. */
export interface EncodedImage extends Size {
  uri: string;
}

/** `quality` is in the range 0 to 1. */
export type EncodeOptions = { format: "jpeg"; quality: number } | { format: "png" };

/** Pixels in native memory. Every instance must be released, including derived ones. */
export interface DecodedImage extends Size {
  /** Requires positive integers. Android aliases when one call reduces by more than 2x. */
  resize(size: Size): Promise<DecodedImage>;
  rotate(clockwiseDegrees: 90 | 180 | 270): Promise<DecodedImage>;
  /** Writes no EXIF. In a JPEG, transparent pixels may become black. */
  encode(options: EncodeOptions): Promise<EncodedImage>;
  release(): void;
}

export interface ImageCodec {
  /**
   * Applies EXIF orientation. With `maxEdgePixels`, subsamples while decoding, never upscales, and
   * caches by `uri`, so a URI must never be reused for different contents.
   */
  decodeImage(uri: string, maxEdgePixels?: number): Promise<DecodedImage>;
  /** Deletes the copies that decoding and image views have cached. Safe during a job. */
  clearCache(): Promise<void>;
  /** Deletes every `EncodedImage` that was not moved. Unsafe during a job. */
  deleteEncodedImages(): void;
}
