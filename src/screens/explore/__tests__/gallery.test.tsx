import { screen, waitFor } from "@testing-library/react-native";

import { findImageUris, viewBothFeeds } from "../../../../tests/support/feeds";
import { pressButton, pressControl } from "../../../../tests/support/interactions";
import { renderApp } from "../../../../tests/support/renderApp";

const KOI_PROMPT =
  "Three koi circling in a deep teal pond seen from above, translucent fins, gentle ripples, dewy lily pads and pink lotus blossoms";

test("a category chip filters the grid", async () => {
  await renderApp({ route: "/explore" });

  await pressControl("radio", "Animals");

  expect(await screen.findByRole("button", { name: KOI_PROMPT })).toBeVisible();
  expect(screen.queryByRole("button", { name: /lighthouse/ })).toBeNull();
});

test("the grid shows only thumbnails", async () => {
  await renderApp({ route: "/explore" });

  expect(await findImageUris(/lighthouse/)).toEqual([expect.stringMatching(/-thumbnail\.jpg$/)]);
});

test("opening an item loads its full-size image", async () => {
  await renderApp({ route: "/explore" });

  await pressButton(/lighthouse/);

  await waitFor(async () =>
    expect((await findImageUris("View the whole image")).at(-1)).toMatch(/-full\.jpg$/),
  );
});

test("an item first opened offline shows its thumbnail", async () => {
  const { services } = await viewBothFeeds();

  await renderApp({ route: "/gallery/nebula", services, isOnline: false });

  expect(await findImageUris("View the whole image")).toEqual([
    expect.stringMatching(/-thumbnail\.jpg$/),
  ]);
});

test("Try this prompt opens the generator with the prompt and its ratio", async () => {
  await renderApp({ route: "/gallery/koi-pond" });

  await pressButton("Try this prompt");

  expect(await screen.findByDisplayValue(KOI_PROMPT)).toBeVisible();
  expect(screen.getByRole("radio", { name: "3:4" })).toBeChecked();
});

test("copies the prompt", async () => {
  const setStringAsync = jest.spyOn(require("expo-clipboard"), "setStringAsync");
  await renderApp({ route: "/gallery/koi-pond" });

  await pressButton("Copy prompt");

  expect(setStringAsync).toHaveBeenCalledWith(KOI_PROMPT);
});

test("opens another item of the category", async () => {
  await renderApp({ route: "/gallery/koi-pond" });

  await pressButton(/Bioluminescent jellyfish/);

  expect(await screen.findByText(/Bioluminescent jellyfish/)).toBeVisible();
});

test("closing the zoom returns to the detail", async () => {
  await renderApp({ route: "/gallery/koi-pond" });
  await pressButton("Zoom");

  await pressButton("Close");

  expect(screen.getByRole("button", { name: "Try this prompt" })).toBeVisible();
});

test("a removed item leads back to the Gallery", async () => {
  await renderApp({ route: "/gallery/removed" });

  await pressButton("Browse the Gallery");

  expect(await screen.findByRole("radio", { name: "All" })).toBeChecked();
});
