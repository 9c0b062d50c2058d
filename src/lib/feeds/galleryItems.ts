import type { GalleryItem } from "../../../contract/schemas";

const MAX_RELATED_ITEM_COUNT = 12;

/** Returns the distinct categories, with the most items first. */
export function listCategories(items: GalleryItem[]): string[] {
  const itemCounts = new Map<string, number>();
  for (const { category } of items) itemCounts.set(category, (itemCounts.get(category) ?? 0) + 1);
  return [...itemCounts]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([category]) => category);
}

export function listRelatedItems(items: GalleryItem[], { id, category }: GalleryItem) {
  return items
    .filter((item) => item.category === category && item.id !== id)
    .slice(0, MAX_RELATED_ITEM_COUNT);
}
