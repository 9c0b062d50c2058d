import { isScalar, parseDocument, visit } from "yaml";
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
  // Pasted text often has no-break spaces, which neither YAML nor Markdown reads as a separator.
  const text = (await readTextFile(postPath)).replace(/\r\n?/g, "\n").replaceAll("\u00A0", " ");

  return withInputContext(postPath, async () => {
    const [, yaml, markdown = ""] = FRONT_MATTER_PATTERN.exec(text) ?? [];
    if (!yaml) throw new InputError('must start with front matter between two "---" lines');

    const { cover, ...fields } = parseFrontMatter(yaml);

    return {
      ...fields,
      ...(await renderPostBody(markdown, postPath)),
      id: fields.id ?? parseInput(idSchema, getIdFromFileName(postPath), "id"),
      coverImage: await readImageFile(resolveReference(postPath, cover)),
    };
  });
}

function parseFrontMatter(yaml: string): z.infer<typeof frontMatterSchema> {
  // The failsafe schema keeps every value a string: `title: 1.50` is not a number.
  const document = parseDocument(yaml, { schema: "failsafe" });
  const [syntaxError] = document.errors;
  if (syntaxError) {
    throw new InputError(`${syntaxError.message}\nA value that contains ": " must be in quotes.`);
  }

  // YAML would silently read `title: Tip #1` as "Tip".
  visit(document, {
    Pair(_index, { key, value }) {
      if (isScalar(value) && value.type === "PLAIN" && /^\S/.test(value.comment ?? "")) {
        throw new InputError(`${String(key)}: "#" starts a YAML comment; put the value in quotes`);
      }
    },
  });
  return parseInput(frontMatterSchema, document.toJS(), "front matter");
}
