import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { pressButton, pressControl } from "../support/interactions";
import { findButton, pauseDecoding, renderWithPdfs } from "../support/pdfTools";
import { createScanPdf } from "../support/sampleFiles";

let scans;
beforeAll(async () => {
  scans = await Promise.all(
    ["Transcript.pdf", "Lab report.pdf"].map((name) => createScanPdf({ name })),
  );
});

test("each PDF shows its own progress while the batch runs in order", async () => {
  const { services } = await renderWithPdfs(scans);
  const resumeDecoding = pauseDecoding(services);

  await pressButton("Start");

  await waitFor(() =>
    expect(
      screen.getByRole("progressbar", { name: "Transcript.pdf" }),
    ).not.toHaveAccessibilityValue({ now: 0 }),
  );
  expect(screen.getByRole("progressbar", { name: "Lab report.pdf" })).toHaveAccessibilityValue({
    now: 0,
  });
  resumeDecoding();
});

test("compresses two 5 MB PDFs to a 1 MB target", async () => {
  const { app, services } = await renderWithPdfs(scans);
  await pressControl("radio", "1 MB");

  await pressButton("Start");

  await findButton("Share all");
  expect(screen.getAllByText(/^Done · [45](\.\d)? MB → \d+ KB$/)).toHaveLength(2);
  const documents = await app.library.documents.listPage({ query: "", offset: 0, limit: 10 });
  const outputSizes = documents.map(({ outputUri }) => services.fileSystem.getFileSize(outputUri));
  expect(outputSizes.map((sizeBytes) => sizeBytes > 0 && sizeBytes <= 1_000_000)).toEqual([
    true,
    true,
  ]);
});

test("a target larger than the original disables Start and names the file", async () => {
  await renderWithPdfs([scans[0]]);

  await userEvent.paste(screen.getByLabelText("Each file at most"), "6");

  expect(await findButton("Start")).toBeDisabled();
  expect(
    screen.getByText(/^Choose a size below [45](\.\d)? MB, the size of Transcript\.pdf$/),
  ).toBeOnTheScreen();
});
