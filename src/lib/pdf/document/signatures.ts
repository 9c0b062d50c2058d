import { PDFRef } from "pdf-lib/cjs";

import type { PdfTask } from "../task/task";
import { updateDictionary } from "./objects";
import type { PdfReader } from "./pdfReader";

/** True when a form field holds a signature or the document is certified. */
export async function hasSignature(task: PdfTask, { catalog }: PdfReader): Promise<boolean> {
  const fields = catalog.get("AcroForm").get("Fields").listElements();
  const visitedFields = new Set<unknown>();

  for (let field = fields.pop(); field; field = fields.pop()) {
    await task.yieldIfDue();
    if (visitedFields.has(field.object)) continue;
    visitedFields.add(field.object);
    if (field.get("V").get("ByteRange").isDefined) return true;
    for (const kid of field.get("Kids").listElements()) fields.push(kid);
  }
  return catalog.get("Perms").get("DocMDP").isDefined;
}

/** Any rewrite invalidates Reader usage rights, and Acrobat warns about invalid ones. */
export function removeUsageRights(reader: PdfReader): void {
  const { catalog } = reader;
  const dictionary = catalog.asDictionary();
  const permissions = catalog.get("Perms").asDictionary();
  if (!dictionary || !permissions || !(catalog.rawObject instanceof PDFRef)) return;

  const remaining = updateDictionary(permissions, { UR: undefined, UR3: undefined });
  reader.replaceObject(
    catalog.rawObject.objectNumber,
    updateDictionary(dictionary, { Perms: remaining.keys().length > 0 ? remaining : undefined }),
  );
}
