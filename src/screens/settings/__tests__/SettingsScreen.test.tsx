import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { emitAppStateChange } from "../../../../tests/support/appState";
import { generateImages } from "../../../../tests/support/generatorActions";
import { pressButton, pressControl } from "../../../../tests/support/interactions";
import { renderApp } from "../../../../tests/support/renderApp";
import { seedDocument, seedImages, seedPreset } from "../../../../tests/support/seedLibrary";
import { createTestServices } from "../../../../tests/support/testServices";

const route = "/settings";
const DENIED_MESSAGE = "Your phone blocks Sparkfold's notifications";

async function renderWithDeniedPermission() {
  const { services } = await renderApp({ route });
  services.notifications.permissionAnswer = "denied";
  await pressControl("switch", "New posts");
  await screen.findByText(DENIED_MESSAGE);
  return services;
}

async function renderWithRecords() {
  const services = createTestServices();
  await seedImages(services, ["first", "second"], Buffer.alloc(600_000));
  await seedPreset(services);
  await seedDocument(services, "Notes.pdf");
  return renderApp({ route, services });
}

test("a toggle survives a restart", async () => {
  const { services } = await renderApp({ route });
  await pressControl("switch", "Job finished");

  await renderApp({ route, services });

  expect(screen.getByRole("switch", { name: "Job finished" })).not.toBeChecked();
});

test("a denied permission links to the system settings", async () => {
  await renderWithDeniedPermission();

  await pressButton("Allow");

  expect(Linking.openSettings).toHaveBeenCalled();
});

test("the denial notice goes when the user returns with permission", async () => {
  const services = await renderWithDeniedPermission();
  services.notifications.permission = "granted";

  await emitAppStateChange("active");

  await waitFor(() => expect(screen.queryByText(DENIED_MESSAGE)).toBeNull());
});

test("shows the storage that images use", async () => {
  await renderWithRecords();

  expect(await screen.findByText("Images 1.2 MB")).toBeVisible();
});

test("Delete all data says how many records it deletes", async () => {
  await renderWithRecords();

  await pressButton("Delete all data");

  expect(await screen.findByText(/2 images, 1 prompt and 1 document/)).toBeVisible();
});

test("generation works after Delete all data, without a restart", async () => {
  const { user } = await renderWithRecords();
  await pressButton("Delete all data");
  await pressButton("Delete everything");
  await screen.findByText("All data deleted");

  await pressButton("Back");
  await pressButton("Image Generator");
  await generateImages(user);

  expect(await screen.findByRole("button", { name: "Result 1 of 1" })).toBeVisible();
});

test.each([
  ["Privacy", "What stays on this phone"],
  ["Open-source licences", "@expo/vector-icons"],
])("About leads to %s", async (pageName, expectedText) => {
  await renderApp({ route });

  await pressButton("About");
  await pressButton(pageName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
