import { useQuery } from "@tanstack/react-query";

import type { ImageVariant } from "../../contract/imagePaths";
import { resolveFeedImage } from "../lib/feeds/feedImages";
import { createFeedImageQuery } from "../store/feeds";
import { useApp } from "./useApp";

/** Downloads the image unless it is cached. `fileUri` stays null if it cannot be loaded. */
export function useFeedImage(imageUrl: string | null, variant: ImageVariant) {
  const app = useApp();
  const source = imageUrl ? resolveFeedImage(app.services.api.origin, imageUrl, variant) : null;
  const { data, isPending } = useQuery(createFeedImageQuery(app, source));
  return { fileUri: data ?? null, isPending };
}
