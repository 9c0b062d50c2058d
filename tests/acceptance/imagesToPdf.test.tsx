import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { createColorImages, findButton, readPdfPages, renderWithImages } from "../support/pdfTools";
import { renderApp } from "../support/renderApp";

test("exports reordered images as A4 landscape pages in the new order", async () => {
  const { services, user } = await renderWithImages(await createColorImages());
  fireEvent(await findButton("Page 3, blue.png"), "accessibilityAction", {
    nativeEvent: { actionName: "Move to start" },
  });
  await user.press(await findButton("PDF options"));
  await user.press(screen.getByRole("radio", { name: "A4" }));
  await user.press(screen.getByRole("radio", { name: "Landscape" }));
  await user.press(await findButton("Done"));

  await user.press(await findButton("Export PDF"));
  await user.press(await findButton("Open"));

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
    const { services, user } = await renderApp({ route: "/images-to-pdf" });
    services.imagePicker.requestPermission.mockResolvedValue(false);

    await user.press(await findButton(source));

    expect(await screen.findByText(title)).toBeOnTheScreen();
    await user.press(await findButton("Settings"));
    expect(openSettings).toHaveBeenCalledTimes(1);
  },
);
