import { getImagePath, type ImageVariant, parseImageUrl } from "../../../contract/imagePaths";
import type { GalleryItem, Post } from "../../../contract/schemas";
import { listBodyImageUrls } from "./postBody";

export interface FeedImageSource {
  url: string;
  fileName: string;
}

/** Returns null for any URL other than an image of the API at `apiOrigin`. */
export function resolveFeedImage(
  apiOrigin: string,
  imageUrl: string,
  variant: ImageVariant,
): FeedImageSource | null {
  const urlParts = imageUrl.startsWith(`${apiOrigin}/`) ? parseImageUrl(imageUrl) : null;
  if (!urlParts) return null;
  const { baseUrl, imageId } = urlParts;
  return { url: baseUrl + getImagePath(imageId, variant), fileName: `${imageId}-${variant}.jpg` };
}

/**
 * `prefetched` is what the feeds need offline. `retained` adds the full-size gallery images, which
 * are downloaded only when the user opens one.
 */
export function listFeedImages(apiOrigin: string, galleryItems: GalleryItem[], posts: Post[]) {
  const resolveUrls = (urls: string[], variant: ImageVariant) =>
    urls.flatMap((url) => resolveFeedImage(apiOrigin, url, variant) ?? []);
  const galleryUrls = galleryItems.map((item) => item.imageUrl);
  const postUrls = posts.flatMap((post) => [post.coverUrl, ...listBodyImageUrls(post.bodyHtml)]);

  const prefetched = [
    ...resolveUrls([...postUrls, ...galleryUrls], "thumbnail"),
    ...resolveUrls(postUrls, "full"),
  ];
  return { prefetched, retained: [...prefetched, ...resolveUrls(galleryUrls, "full")] };
}
