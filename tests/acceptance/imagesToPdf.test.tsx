import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { pressButton, pressControl } from "../support/interactions";
import { createColorImages, findButton, readPdfPages, renderWithImages } from "../support/pdfTools";
import { renderApp } from "../support/renderApp";

test("exports reordered images as A4 landscape pages in the new order", async () => {
  const { services } = await renderWithImages(await createColorImages());
  fireEvent(await findButton("Page 3, blue.png"), "accessibilityAction", {
    nativeEvent: { actionName: "Move to start" },
  });
  await pressButton("PDF options");
  await pressControl("radio", "A4");
  await pressControl("radio", "Landscape");
  await pressButton("Done");

  await pressButton("Export PDF");
  await pressButton("Open");

  await waitFor(() => expect(services.fileExporter.openFile).toHaveBeenCalled());
  const [openedFile] = services.fileExporter.openFile.mock.lastCall;
  expect(await readPdfPages(openedFile.uri)).toEqual([
    { width: 842, height: 595, color: "blue" },
    { width: 842, height: 595, color: "red" },
    { width: 842, height: 595, color: "green" },
  ]);
});

test.each([
  ["Choose photos", "Allow access to your photos"],
  ["Camera", "Allow access to your camera"],
])(
  "a denied permission for %s shows an explanation with a Settings button",
  async (source, title) => {
    const openSettings = jest.spyOn(Linking, "openSettings").mockClear();
    const { services } = await renderApp({ route: "/images-to-pdf" });
    services.imagePicker.requestPermission.mockResolvedValue(false);

    await pressButton(source);

    expect(await screen.findByText(title)).toBeOnTheScreen();
    await pressButton("Settings");
    expect(openSettings).toHaveBeenCalledTimes(1);
  },
);
