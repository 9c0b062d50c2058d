import { screen } from "@testing-library/react-native";

import { fixedBoxAdProvider } from "../../../../dev/fakes/FakeAd";
import { pressButton } from "../../../../tests/support/interactions";
import { renderApp } from "../../../../tests/support/renderApp";
import { seedDocument } from "../../../../tests/support/seedLibrary";
import { createTestServices } from "../../../../tests/support/testServices";

test("requests a non-personalised ad", async () => {
  const { services } = await renderApp();

  expect(services.adProvider.loadBanner).toHaveBeenCalledWith({ isPersonalized: false });
});

test("shows the ad that the provider returns", async () => {
  await renderApp({ services: { ...createTestServices(), adProvider: fixedBoxAdProvider } });

  expect(await screen.findByText("Ad")).toBeVisible();
});

test("hides the ad while an export dialog is open", async () => {
  const services = { ...createTestServices(), adProvider: fixedBoxAdProvider };
  services.fileExporter.shareFiles.mockReturnValue(new Promise(() => undefined));
  await seedDocument(services, "Notes.pdf");
  await renderApp({ route: "/tools", services });
  await screen.findByText("Ad");

  await pressButton("More actions for Notes.pdf");
  await pressButton("Share");

  expect(screen.queryByText("Ad", { includeHiddenElements: true })).toBeNull();
});
