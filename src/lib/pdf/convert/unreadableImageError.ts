import { AppError } from "../../errors";

export class UnreadableImageError extends AppError {
  /** The index in `ConversionRequest.images`. */
  readonly imageIndex: number;

  constructor(imageIndex: number, cause?: unknown) {
    super("unreadable_image", `image at index ${imageIndex} is unreadable: ${cause}`, { cause });
    this.imageIndex = imageIndex;
  }
}
