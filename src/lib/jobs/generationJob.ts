import type { GenerateRequest, ImagePayload } from "../../../contract/schemas";
import type { DecodedImage } from "../../services/imageCodec";
import type { Services } from "../../services/types";
import { AppError, throwIfCancelled } from "../errors";
import { insertGenerationJob, saveReceivedCount } from "../library/generationJobRecords";
import { IMAGE_EXTENSIONS, type ImageRow, insertImage } from "../library/imageRepository";
import type { Job, JobContext } from "./job";

type GenerationServices = Pick<Services, "api" | "fileSystem" | "imageCodec" | "createUuid">;

/** Covers a tile of a two-column grid on a 3x display. */
const THUMBNAIL_SHORT_EDGE_PIXELS = 576;
const THUMBNAIL_QUALITY = 0.8;

export function createGenerationJob(services: GenerationServices, request: GenerateRequest): Job {
  const jobId = services.createUuid();
  const { prompt, aspectRatio } = request;

  return {
    id: jobId,
    kind: "generate",

    insertRecord: (transaction) => insertGenerationJob(transaction, jobId, request),

    async execute(context) {
      const payloads = await services.api.generateImages(request, context.signal);
      const createdAt = new Date().toISOString();
      const images: ImageRow[] = [];
      for (const payload of payloads) {
        throwIfCancelled(context.signal);
        const files = await storeImage(services, context, payload);
        const id = services.createUuid();
        if (files) images.push({ ...files, id, jobId, prompt, aspectRatio, createdAt });
      }
      if (images.length === 0) {
        throw new AppError("bad_response", `0 of ${payloads.length} images could be decoded`);
      }

      return {
        state: "succeeded",
        async saveOutput(transaction) {
          for (const image of images) await insertImage(transaction, image);
          await saveReceivedCount(transaction, jobId, images.length);
        },
      };
    },
  };
}

/** Returns null when the payload is not an image. Dimensions come from the decoded pixels. */
async function storeImage(
  { fileSystem, imageCodec }: GenerationServices,
  context: JobContext,
  { base64, mimeType }: ImagePayload,
) {
  const extension = IMAGE_EXTENSIONS[mimeType];
  const temporaryUri = context.createTemporaryUri(extension);
  fileSystem.writeBase64(temporaryUri, base64);

  const image = await imageCodec.decodeImage(temporaryUri).catch(() => null);
  if (!image) return null;
  try {
    return {
      mimeType,
      width: image.width,
      height: image.height,
      thumbnailPath: await context.storeFile(await encodeThumbnail(image), "jpg"),
      filePath: await context.storeFile(temporaryUri, extension),
    };
  } finally {
    image.release();
  }
}

async function encodeThumbnail(image: DecodedImage): Promise<string> {
  const scale = Math.min(1, THUMBNAIL_SHORT_EDGE_PIXELS / Math.min(image.width, image.height));
  const thumbnail = await image.resize({
    width: Math.round(image.width * scale),
    height: Math.round(image.height * scale),
  });
  try {
    return (await thumbnail.encode({ format: "jpeg", quality: THUMBNAIL_QUALITY })).uri;
  } finally {
    thumbnail.release();
  }
}
