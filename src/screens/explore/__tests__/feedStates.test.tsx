import { act, fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { emitAppStateChange } from "../../../../tests/support/appState";
import { listFeedImageFiles, viewBothFeeds } from "../../../../tests/support/feeds";
import { pressButton, pressControl } from "../../../../tests/support/interactions";
import { renderApp } from "../../../../tests/support/renderApp";
import { clearFeedCache } from "../../../store/feeds";

const findFirstItem = () => screen.findByRole("button", { name: /Red and white lighthouse/ });

async function restartWithCache(apiMode) {
  const { services } = await renderApp({ route: "/explore" });
  await findFirstItem();
  return renderApp({ route: "/explore", services, apiMode });
}

describe.each([
  ["/explore?section=gallery", "No inspiration yet"],
  ["/explore?section=posts", "No posts yet"],
])("%s without a cache", (route, emptyTitle) => {
  test("shows a skeleton while it loads", async () => {
    await renderApp({ route, apiMode: "slow" });

    expect(await screen.findByRole("progressbar", { name: "Loading" })).toBeVisible();
  });

  test.each([{ isOnline: false }, { apiMode: "bad_response" }])(
    "asks for a connection with %j",
    async (options) => {
      await renderApp({ route, ...options });

      expect(await screen.findByText("Connect to load inspiration")).toBeVisible();
    },
  );

  test("has a state for an empty feed", async () => {
    await renderApp({ route, apiMode: "empty_feed" });

    expect(await screen.findByText(emptyTitle)).toBeVisible();
  });
});

test("shows the cached copy without waiting for a slow reply", async () => {
  await restartWithCache("slow");

  expect(screen.getByRole("radio", { name: "Landscape" })).toBeVisible();
});

test.each(["rate_limited", "timeout", "malformed"])(
  "keeps the cached copy under a notice when the reply is %s",
  async (apiMode) => {
    await restartWithCache(apiMode);

    expect(await screen.findByText(/^Can't connect\. Last updated/)).toBeVisible();
    expect(await findFirstItem()).toBeVisible();
  },
);

test("Retry replaces the cached copy", async () => {
  const { services } = await restartWithCache("malformed");
  await screen.findByRole("alert");
  services.api.setMode("empty_feed");

  await pressButton("Retry");

  expect(await screen.findByText("No inspiration yet")).toBeVisible();
});

test("loads the feed when the connection returns", async () => {
  const { services } = await renderApp({ route: "/explore", isOnline: false });
  await screen.findByText("Connect to load inspiration");

  act(() => services.network.setOnline(true));

  expect(await findFirstItem()).toBeVisible();
});

test("retries a failed refresh when the app returns to the foreground", async () => {
  const { services } = await restartWithCache("malformed");
  await screen.findByRole("alert");
  services.api.setMode("empty_feed");

  await emitAppStateChange("active");

  expect(await screen.findByText("No inspiration yet")).toBeVisible();
});

test("pulling the list refreshes it", async () => {
  const { services } = await renderApp({ route: "/explore" });
  await findFirstItem();
  services.api.setMode("empty_feed");

  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");

  expect(await screen.findByText("No inspiration yet")).toBeVisible();
});

describe("after the cache is cleared from another screen", () => {
  async function clearFromCreateTab() {
    const result = await viewBothFeeds();
    await pressControl("tab", "Create");
    await act(() => clearFeedCache(result.app));
    return result;
  }

  test("reconnecting fetches nothing", async () => {
    const { app, services } = await clearFromCreateTab();
    const fetchPosts = jest.spyOn(services.api, "fetchPosts");

    await act(async () => services.network.setOnline(false));
    await act(async () => services.network.setOnline(true));

    expect(fetchPosts).not.toHaveBeenCalled();
    expect(app.queryClient.isFetching()).toBe(0);
    expect(listFeedImageFiles(services)).toEqual([]);
  });

  test("returning to Explore fetches again", async () => {
    await clearFromCreateTab();

    await pressControl("tab", "Explore");

    expect(await screen.findByRole("button", { name: /Which aspect ratio/ })).toBeVisible();
  });

  test("returning to Explore offline shows no cached item", async () => {
    const { services } = await clearFromCreateTab();
    act(() => services.network.setOnline(false));

    await pressControl("tab", "Explore");

    expect(await screen.findByText("Connect to load inspiration")).toBeVisible();
  });
});
