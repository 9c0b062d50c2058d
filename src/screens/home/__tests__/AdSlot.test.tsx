import { screen } from "@testing-library/react-native";

import { fixedBoxAdProvider } from "../../../../dev/fakes/FakeAd";
import { renderApp } from "../../../../tests/support/renderApp";
import { createTestServices } from "../../../../tests/support/testServices";

test("requests a non-personalised ad", async () => {
  const { services } = await renderApp();

  expect(services.adProvider.loadBanner).toHaveBeenCalledWith({ isPersonalized: false });
});

test("shows the ad that the provider returns", async () => {
  await renderApp({ services: { ...createTestServices(), adProvider: fixedBoxAdProvider } });

  expect(await screen.findByText("Ad")).toBeVisible();
});
