import { act, screen } from "@testing-library/react-native";

import { pressButton, pressControl } from "../support/interactions";
import { renderApp } from "../support/renderApp";
import { findImageUris, viewBothFeeds } from "../support/feeds";

const OFFLINE_NOTICE = /^You're offline\. Last updated .* ago\.$/;

async function restartOffline(route) {
  const { services } = await viewBothFeeds();
  return renderApp({ route, services, isOnline: false });
}

test.each([
  ["Gallery", /Red and white lighthouse/],
  ["Tech Club", /Light is half of your prompt/],
])("reopens the cached %s with a notice after going offline", async (section, itemName) => {
  const { services } = await viewBothFeeds();
  await pressControl("tab", "Create");

  act(() => services.network.setOnline(false));
  await pressControl("tab", "Explore");
  await pressControl("tab", section);

  expect(await screen.findByRole("button", { name: itemName })).toBeVisible();
  expect(screen.getByRole("alert")).toHaveTextContent(OFFLINE_NOTICE);
});

test.each([
  ["gallery", /Red and white lighthouse/],
  ["posts", /Which aspect ratio/],
])("shows the cached %s with images after an offline restart", async (section, itemName) => {
  const { services } = await restartOffline(`/explore?section=${section}`);

  const [imageUri] = await findImageUris(itemName);

  expect(services.fileSystem.getFileSize(imageUri)).toBeGreaterThan(0);
  expect(screen.getByRole("alert")).toHaveTextContent(OFFLINE_NOTICE);
});

test("reads a post that was never opened after an offline restart", async () => {
  await restartOffline("/explore?section=posts");

  await pressButton(/Which aspect ratio/);

  expect(await screen.findByRole("heading", { name: "Write for the frame" })).toBeVisible();
});
