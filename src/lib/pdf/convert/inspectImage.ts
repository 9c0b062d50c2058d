import { THUMBNAIL_SETTINGS } from "../images/encodeJpeg";
import { keepEncodedImage } from "../task/files";
import { runTask } from "../task/task";
import type { ImageInspection, PdfContext, PdfServices } from "../types";
import { attributeErrors, encodePhoto, getUprightSize, openPhoto } from "./photo";

/** Rejects with the code "unreadable_image" when the file is missing, empty or not decodable. */
export function inspectImage(
  services: PdfServices,
  context: PdfContext,
  uri: string,
): Promise<ImageInspection> {
  return runTask(services, context, (task) =>
    attributeErrors(task, 0, async () => {
      const photo = await openPhoto(task, uri);
      const [thumbnail] = await encodePhoto(task, photo, [THUMBNAIL_SETTINGS]);
      if (!thumbnail) throw new Error(`no thumbnail was encoded for ${uri}`);
      return {
        size: getUprightSize(photo, thumbnail),
        thumbnailUri: await keepEncodedImage(task, thumbnail.uri, "jpg"),
      };
    }),
  );
}
