import { formatDay } from "../../lib/format";
import type { GeneratedImage } from "../../lib/library/imageRepository";

export const COLUMN_COUNT = 3;

interface ImageGridRow {
  id: string;
  /** Set on the first row of each day. */
  dayLabel: string | null;
  images: GeneratedImage[];
}

/** Splits `images`, which are newest first, into rows that never span two local days. */
export function groupImagesIntoRows(images: GeneratedImage[], now = new Date()): ImageGridRow[] {
  const rows: ImageGridRow[] = [];
  let previousDay = "";

  for (const image of images) {
    const day = new Date(image.createdAt).toDateString();
    const lastRow = rows.at(-1);
    if (day === previousDay && lastRow && lastRow.images.length < COLUMN_COUNT) {
      lastRow.images.push(image);
    } else {
      const dayLabel = day === previousDay ? null : formatDay(image.createdAt, now);
      rows.push({ id: image.id, dayLabel, images: [image] });
    }
    previousDay = day;
  }
  return rows;
}
