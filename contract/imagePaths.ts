/** The API serves every feed image as a JPEG in each of these sizes. */
export const IMAGE_VARIANTS = ["full", "thumbnail"] as const;

export type ImageVariant = (typeof IMAGE_VARIANTS)[number];

const IMAGE_PATH_PATTERN = /\/images\/([0-9a-f]{32})\/full\.jpg$/;

/** `imageId` is a hash of the image, so the bytes behind a path never change. */
export function getImagePath(imageId: string, variant: ImageVariant): string {
  return `/images/${imageId}/${variant}.jpg`;
}

/** Splits an image URL from a feed. Returns null if `imageUrl` does not end in an image path. */
export function parseImageUrl(imageUrl: string): { baseUrl: string; imageId: string } | null {
  const match = IMAGE_PATH_PATTERN.exec(imageUrl);
  return match?.[1] ? { baseUrl: imageUrl.slice(0, match.index), imageId: match[1] } : null;
}
