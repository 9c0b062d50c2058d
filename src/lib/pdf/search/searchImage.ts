import type { Size } from "../../../services/imageCodec";
import { getArea, limitLongEdge } from "../geometry";
import type { JpegSettings } from "../images/encodeJpeg";
import type { Step } from "./steps";

export interface Encoding {
  /** The bytes that this version of the image adds to the file. */
  sizeBytes: number;
}

interface EncodableImage<Result extends Encoding> {
  size: Size;
  sourceBytes: number;
  /** Whether the source, at `sourceBytes`, is used in place of a larger encoding. */
  canKeepSource: boolean;
  /** The first page that shows the image. */
  pageIndex: number;
  getMaxEdgePixels(dpi: number): number;
  /** Returns one result per entry of `settingsList`, or null when the source must be kept. */
  encode(settingsList: JpegSettings[]): Promise<Result[] | null>;
}

const getSettingsKey = ({ maxEdgePixels, quality }: JpegSettings) => `${maxEdgePixels} ${quality}`;

/** An image and its encodings so far. Steps that give it equal settings share one encoding. */
export class SearchImage<Result extends Encoding = Encoding> {
  readonly source: EncodableImage<Result>;
  /** The most that the image can add to the file. */
  readonly maxBytes: number;
  private readonly encodings = new Map<string, Result | undefined>();
  private isEncodable = true;

  constructor(source: EncodableImage<Result>) {
    this.source = source;
    this.maxBytes = source.canKeepSource ? source.sourceBytes : Infinity;
  }

  getPixelCount(step: Step): number {
    return getArea(limitLongEdge(this.source.size, this.source.getMaxEdgePixels(step.dpi)));
  }

  getEncoding(step: Step): Result | undefined {
    return this.encodings.get(getSettingsKey(this.getSettings(step)));
  }

  isMeasured(step: Step): boolean {
    return !this.isEncodable || this.getEncoding(step) !== undefined;
  }

  /** Requires `isMeasured(step)`. */
  getOutputBytes(step: Step): number {
    return Math.min(this.maxBytes, this.getEncoding(step)?.sizeBytes ?? Infinity);
  }

  /** Encodes those of `steps` that are not measured yet, from one decode of the source. */
  async measureSteps(steps: Step[]): Promise<void> {
    const missingSettings = new Map(
      steps
        .filter((step) => !this.isMeasured(step))
        .map((step) => this.getSettings(step))
        .map((settings) => [getSettingsKey(settings), settings]),
    );
    if (missingSettings.size === 0) return;

    const results = await this.source.encode([...missingSettings.values()]);
    this.isEncodable = results !== null;
    [...missingSettings.keys()].forEach((key, index) => this.encodings.set(key, results?.[index]));
  }

  private getSettings({ dpi, quality }: Step): JpegSettings {
    return { maxEdgePixels: this.source.getMaxEdgePixels(dpi), quality };
  }
}
