import { screen, waitFor } from "@testing-library/react-native";

import { pressButton, pressControl } from "../support/interactions";
import { renderApp } from "../support/renderApp";
import { seedDocument } from "../support/seedLibrary";
import { createTestServices, listStoredFiles } from "../support/testServices";

test.each([
  ["Images", "No images yet", "Image Generator"],
  ["Prompts", "No prompts yet", "Prompt Builder"],
  ["Documents", "No documents yet", "Images to PDF"],
  ["Documents", "No documents yet", "PDF Compressor"],
])("on a fresh install, %s shows %j and links to %s", async (segment, emptyTitle, toolName) => {
  await renderApp();
  await pressControl("tab", "Library");
  await pressControl("tab", segment);
  await screen.findByRole("heading", { name: emptyTitle });

  await pressButton(`Open ${toolName}`);

  expect(await screen.findByRole("heading", { name: toolName })).toBeVisible();
});

describe("deleting a document that was shared", () => {
  async function shareAndDeleteDocument() {
    const services = createTestServices();
    await seedDocument(services, "Notes.pdf");
    const { app } = await renderApp({ route: "/library?segment=documents", services });
    await pressButton("More actions for Notes.pdf");
    await pressButton("Share");
    await waitFor(() => expect(services.fileExporter.shareFiles).toHaveBeenCalled());

    await pressButton("More actions for Notes.pdf");
    await pressButton("Delete");
    await pressButton("Delete 1 document");
    await screen.findByText("1 document deleted");
    return app;
  }

  test("removes its record", async () => {
    const app = await shareAndDeleteDocument();

    expect(await app.library.connection.selectRows("SELECT id FROM pdf_jobs")).toEqual([]);
  });

  test("removes its file, thumbnail, Compare images and export copy", async () => {
    const app = await shareAndDeleteDocument();

    expect(listStoredFiles(app.services)).toEqual([]);
  });

  test("leaves no way to share it", async () => {
    await shareAndDeleteDocument();

    await screen.findByText("No documents yet");

    expect(screen.queryByRole("button", { name: /Share|Notes\.pdf/ })).toBeNull();
  });
});
