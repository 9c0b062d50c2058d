import { parse as parseYaml } from "yaml";
import { z } from "zod";

import { InputError, parseInput, withInputContext } from "../../inputError";
import {
  createLineSchema,
  getIdFromFileName,
  idSchema,
  publicationDateSchema,
  resolveReference,
} from "./fields";
import { type EncodedImage, readImageFile } from "./images";
import { renderPostBody } from "./postBody";
import { readTextFile } from "./sourceFiles";

/** The opening line stays in the YAML, so that error messages have the file's line numbers. */
const FRONT_MATTER_PATTERN = /^(\s*---[ \t]*\n.*?\n)---[ \t]*(?:\n|$)(.*)$/s;

const frontMatterSchema = z.strictObject({
  id: idSchema.optional(),
  title: createLineSchema(120),
  tag: createLineSchema(30),
  cover: z.string().trim().min(1),
  date: publicationDateSchema.optional(),
});

export type PostDraft = {
  id: string;
  title: string;
  tag: string;
  /** Default: the time of the first publication. */
  date?: Date;
  coverImage: EncodedImage;
  bodyHtml: string;
  bodyImages: EncodedImage[];
};

/** Reads a Markdown file with YAML front matter. Image paths are relative to the file. */
export async function readPostFile(postPath: string): Promise<PostDraft> {
  const text = await readTextFile(postPath);

  return withInputContext(postPath, async () => {
    const [, yaml, markdown = ""] = FRONT_MATTER_PATTERN.exec(text.replace(/\r\n?/g, "\n")) ?? [];
    if (!yaml) throw new InputError('must start with front matter between two "---" lines');

    // The failsafe schema keeps every value a string: `title: 1984` is not a number.
    const frontMatter: unknown = parseYaml(yaml, { schema: "failsafe" });
    const { cover, ...fields } = parseInput(frontMatterSchema, frontMatter, "front matter");

    return {
      ...fields,
      ...(await renderPostBody(markdown, postPath)),
      id: fields.id ?? parseInput(idSchema, getIdFromFileName(postPath), "id"),
      coverImage: await readImageFile(resolveReference(postPath, cover)),
    };
  });
}
