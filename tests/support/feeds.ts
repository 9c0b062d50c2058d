import { screen, waitFor, within } from "@testing-library/react-native";
import { Image } from "expo-image";

import { pressControl } from "./interactions";
import { renderApp } from "./renderApp";
import { listStoredFiles } from "./testServices";

/** The fixtures' 24 thumbnails, plus 8 covers and 1 body image at full size. */
const PREFETCHED_IMAGE_COUNT = 33;

export function listFeedImageFiles(services) {
  return listStoredFiles(services).filter((path) => path.startsWith("documents/feed-images/"));
}

/** Opens the Gallery, then Tech Club, and waits until both are cached with their images. */
export async function viewBothFeeds() {
  const result = await renderApp({ route: "/explore" });
  await screen.findByRole("radio", { name: "All" });
  await pressControl("tab", "Tech Club");
  await waitFor(() =>
    expect(listFeedImageFiles(result.services)).toHaveLength(PREFETCHED_IMAGE_COUNT),
  );
  return result;
}

/** Waits until the button called `name` shows an image, and returns the URI of each. */
export function findImageUris(name) {
  return waitFor(() =>
    within(screen.getByRole("button", { name }))
      .UNSAFE_getAllByType(Image)
      .map((image) => image.props.source),
  );
}
