import type { Size } from "../../services/imageCodec";
import type { Services } from "../../services/types";
import type { JobContext, JobResult } from "../jobs/job";
import type { CompressionGoal, ConversionOptions, TargetMissReason } from "./options";

export type PdfServices = Pick<Services, "fileSystem" | "imageCodec" | "yieldToEventLoop">;

/** Every URI in a result comes from `createTemporaryUri`, and the caller moves or deletes it. */
export type PdfContext = Pick<JobContext, "signal" | "reportProgress" | "createTemporaryUri">;

/** Clockwise degrees, applied after EXIF orientation. */
export type Rotation = 0 | 90 | 180 | 270;

export interface ImageInspection {
  /** Full-resolution pixels, after EXIF orientation. */
  size: Size;
  thumbnailUri: string;
}

export interface ConversionRequest {
  images: { uri: string; rotation: Rotation }[];
  options: ConversionOptions;
  targetBytes: number | null;
}

export interface PdfResult {
  state: JobResult["state"];
  outputUri: string;
  outputBytes: number;
  pageCount: number;
  /** Null unless `state` is "target_not_met". */
  missReason: TargetMissReason | null;
}

export interface PdfInspection {
  pageCount: number;
  isSigned: boolean;
  /** A small JPEG, or null when the first pages have no image to show. */
  thumbnailUri: string | null;
}

export interface CompressionRequest {
  inputUri: string;
  goal: CompressionGoal;
  canBreakSignature: boolean;
}

export interface CompressionResult extends PdfResult {
  /** The largest re-encoded image, as JPEG or PNG files. Null when no image changed. */
  comparison: { beforeUri: string; beforeExtension: "jpg" | "png"; afterUri: string } | null;
}
