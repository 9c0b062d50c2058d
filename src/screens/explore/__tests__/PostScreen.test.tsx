import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { pressButton, pressControl } from "../../../../tests/support/interactions";
import { renderApp } from "../../../../tests/support/renderApp";
import { createTestServices } from "../../../../tests/support/testServices";

async function openPost(fields) {
  const services = createTestServices();
  const post = {
    id: "post",
    title: "A title",
    tag: "Blog",
    coverUrl: "https://other.example/cover.jpg",
    bodyHtml: "",
    publishedAt: "2020-03-04T12:00:00Z",
    ...fields,
  };
  services.api.fetchPosts = async () => [post];
  services.fileSystem.downloadFile = jest.fn();
  await renderApp({ route: "/explore?section=posts", services });
  await pressButton(/A title/);
  return services;
}

test("opens a post at a cold start with no cache", async () => {
  await renderApp({ route: "/posts/photograph-a-page" });

  expect(await screen.findByRole("heading", { name: "Take the photo" })).toBeVisible();
});

test("opens a post whose id is not ASCII", async () => {
  await openPost({ id: "光と影" });

  expect(await screen.findByRole("heading", { name: "A title" })).toBeVisible();
});

test("shows the reading time", async () => {
  await openPost({ bodyHtml: "<p>word</p>".repeat(201) });

  expect(await screen.findByText(/Mar 2020 · 2 min read/)).toBeVisible();
});

test("numbers a list from its start", async () => {
  await openPost({ bodyHtml: '<ol start="4"><li>Four</li><li>Five</li></ol>' });

  expect(await screen.findByText("5.")).toBeVisible();
});

test("opens an HTTPS link", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await openPost({ bodyHtml: '<p>See <a href="https://site.example/a">the guide</a></p>' });

  await pressControl("link", "the guide");

  expect(openUrl).toHaveBeenCalledWith("https://site.example/a");
});

test("downloads no image from another origin", async () => {
  const imageUrl = `https://other.example/images/${"a".repeat(32)}/full.jpg`;
  const services = await openPost({ bodyHtml: `<img src="${imageUrl}" alt="A caption">` });

  await screen.findByText("A caption");

  expect(services.fileSystem.downloadFile).not.toHaveBeenCalled();
});

test("says that a removed post is gone", async () => {
  await renderApp({ route: "/posts/removed" });

  expect(await screen.findByText("This post is no longer here")).toBeVisible();
});

test("asks for a connection when an uncached post is opened offline", async () => {
  await renderApp({ route: "/posts/photograph-a-page", isOnline: false });

  expect(await screen.findByText("Connect to load inspiration")).toBeVisible();
});
