import { screen } from "@testing-library/react-native";

import { pressButton, pressControl } from "../../../../tests/support/interactions";
import { renderApp } from "../../../../tests/support/renderApp";
import { seedDocument } from "../../../../tests/support/seedLibrary";
import { createTestServices, listStoredFiles } from "../../../../tests/support/testServices";

afterEach(() => console.error.mockRestore?.());

describe("when the database fails to open", () => {
  async function renderFailedLaunch() {
    const services = createTestServices();
    await seedDocument(services, "Notes.pdf");
    jest
      .spyOn(services.database, "executeScript")
      .mockRejectedValueOnce(new Error("disk I/O error"));
    return renderApp({ route: "/tools", services });
  }

  test("no file is deleted", async () => {
    const { services } = await renderFailedLaunch();

    await screen.findByText("Your Library couldn't be opened");

    expect(listStoredFiles(services)).toHaveLength(4);
  });

  test("Try again opens the Library", async () => {
    await renderFailedLaunch();

    await pressButton("Try again");

    expect(await screen.findByText("Notes.pdf")).toBeVisible();
  });
});

test("the app opens when the cleanup at launch fails", async () => {
  const services = createTestServices();
  services.fileSystem.deleteEntry = () => {
    throw new Error("deleteEntry failed");
  };

  await renderApp({ services });

  expect(screen.getByRole("heading", { name: "Sparkfold" })).toBeVisible();
});

test("a screen that throws offers a way back", async () => {
  const services = createTestServices();
  await seedDocument(services, "Notes.pdf");
  await renderApp({ services });
  jest.spyOn(console, "error").mockImplementation();
  services.fileSystem.getFileSize = () => {
    throw new Error("getFileSize failed");
  };
  await pressControl("tab", "Tools");

  await pressButton("Back to Create");

  expect(await screen.findByRole("heading", { name: "Sparkfold" })).toBeVisible();
});

test("an unknown link offers a way back", async () => {
  await renderApp({ route: "/unknown" });

  await pressButton("Go to Create");

  expect(await screen.findByRole("heading", { name: "Sparkfold" })).toBeVisible();
});
