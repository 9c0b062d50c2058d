import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "../../../../tests/support/interactions";
import { renderApp } from "../../../../tests/support/renderApp";
import { seedImages } from "../../../../tests/support/seedLibrary";
import { createTestServices } from "../../../../tests/support/testServices";

async function renderLibrary(prompts) {
  const services = createTestServices();
  const images = await seedImages(services, prompts);
  await renderApp({ route: "/library", services });
  return { services, images };
}

async function deleteVisibleImage() {
  await pressButton("Delete");
  await pressButton("Delete 1 image");
}

test("opens on the tapped image", async () => {
  await renderLibrary(["first", "second", "third"]);

  await pressButton("second");

  expect(await screen.findByRole("heading", { name: "2 of 3" })).toBeVisible();
});

test("an accessibility action moves to the next image", async () => {
  await renderLibrary(["first", "second"]);
  await pressButton("first");
  await screen.findByText("1 of 2");

  fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });

  expect(await screen.findByText("second")).toBeVisible();
});

test("shows the next image after a deletion", async () => {
  await renderLibrary(["first", "second", "third"]);
  await pressButton("second");

  await deleteVisibleImage();

  expect(await screen.findByText("third")).toBeVisible();
});

test("closes after the last image is deleted", async () => {
  await renderLibrary(["first"]);
  await pressButton("first");

  await deleteVisibleImage();

  expect(await screen.findByText("No images yet")).toBeVisible();
});

test("says when the image's file is missing", async () => {
  const { services, images } = await renderLibrary(["first"]);
  services.fileSystem.deleteEntry(images[0].fileUri);

  await pressButton("first");

  expect(await screen.findByText("This file is no longer on this phone")).toBeVisible();
});

test("Reuse prompt opens the generator with the image's ratio", async () => {
  await renderLibrary(["first"]);
  await pressButton("first");

  await pressButton("Reuse prompt");

  expect(await screen.findByRole("radio", { name: "4:3" })).toBeChecked();
});
