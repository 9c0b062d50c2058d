import { z } from "zod";

import {
  ASPECT_RATIO_VALUES,
  ASPECT_RATIOS,
  type AspectRatio,
} from "../../../../contract/aspectRatio";
import { promptSchema } from "../../../../contract/schemas";
import { InputError, parseInput, withInputContext } from "../../inputError";
import {
  createLineSchema,
  getIdFromFileName,
  idSchema,
  publicationDateSchema,
  resolveReference,
} from "./fields";
import { type EncodedImage, readImageFile } from "./images";
import { readTextFile } from "./sourceFiles";

export const galleryFieldsSchema = z.strictObject({
  id: idSchema.optional(),
  prompt: promptSchema,
  category: createLineSchema(30),
  aspectRatio: z.enum(ASPECT_RATIOS).optional(),
  date: publicationDateSchema.optional(),
});

const galleryIndexSchema = z.array(galleryFieldsSchema.extend({ file: z.string().trim().min(1) }));

type GalleryFields = z.infer<typeof galleryFieldsSchema>;

export type GalleryDraft = {
  id: string;
  prompt: string;
  category: string;
  aspectRatio: AspectRatio;
  /** Default: the time of the first publication. */
  date?: Date;
  image: EncodedImage;
};

export async function readGalleryFile(
  imagePath: string,
  fields: GalleryFields,
): Promise<GalleryDraft> {
  const id = fields.id ?? parseInput(idSchema, getIdFromFileName(imagePath), `${imagePath}: id`);
  const image = await readImageFile(imagePath);
  const aspectRatio = findClosestAspectRatio(image);
  if (fields.aspectRatio && fields.aspectRatio !== aspectRatio) {
    throw new InputError(
      `${imagePath}: aspectRatio is ${fields.aspectRatio}, but the image is closest to ${aspectRatio}`,
    );
  }
  return { ...fields, id, aspectRatio, image };
}

/** Reads a JSON array of gallery fields, each with a `file` relative to `indexPath`. */
export async function readGalleryIndex(indexPath: string): Promise<GalleryDraft[]> {
  const text = await readTextFile(indexPath);
  const json: unknown = await withInputContext(indexPath, () => JSON.parse(text));
  const entries = parseInput(galleryIndexSchema, json, indexPath);

  const drafts: GalleryDraft[] = [];
  for (const { file, ...fields } of entries) {
    drafts.push(await readGalleryFile(resolveReference(indexPath, file), fields));
  }
  return drafts;
}

export function findClosestAspectRatio({ width, height }: EncodedImage): AspectRatio {
  const getDistance = (ratio: AspectRatio) =>
    Math.abs(Math.log(width / height / ASPECT_RATIO_VALUES[ratio]));
  return ASPECT_RATIOS.reduce((closest, ratio) =>
    getDistance(ratio) < getDistance(closest) ? ratio : closest,
  );
}
