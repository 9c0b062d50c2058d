import { sharePdf } from "../support/downloads";
import { expect, test } from "../support/fixtures";

const FAILURE_MESSAGES = {
  safety_blocked: "Blocked by the safety filter – edit your prompt",
  rate_limited: "Busy, try again shortly",
  timeout: "Request timed out",
  bad_response: "Unexpected response",
  malformed: "Unexpected response",
};

test.beforeEach(async ({ page, preview }) => {
  await preview.openRoute("/");
  await preview.pressButton("Gallery");
  await page.getByRole("radio", { name: "Product" }).click();
  await preview.pressButton(/perfume bottle/);
  await preview.pressButton("Try this prompt");
});

test("a gallery idea becomes four images, and the best three a PDF", async ({ page, preview }) => {
  await preview.pressButton("Open Prompt Builder");
  await expect(page.getByRole("textbox", { name: "Subject" })).toHaveValue(/perfume bottle/);
  await preview.pressButton(/^Lighting/);
  await page.getByRole("radio", { name: "Golden hour" }).click();
  await page.getByRole("textbox", { name: "Negative terms" }).fill("text");
  await preview.pressButton("Use in generator");
  await page.getByRole("button", { name: "More images" }).click({ clickCount: 3, delay: 100 });
  await preview.pressButton("Generate");
  await expect(page.getByLabel("Result 4 of 4")).toBeVisible();

  await preview.pressButton("History");
  await preview.pressButton("Select");
  const images = page.getByRole("checkbox", { name: /golden hour lighting, avoid: text$/ });
  for (const index of [0, 1, 3]) await images.nth(index).click();
  await preview.pressButton("Make PDF");
  await preview.pressButton("Export PDF");

  expect(await sharePdf(page, preview)).toMatchObject({ pageCount: 3 });
});

for (const [mode, message] of Object.entries(FAILURE_MESSAGES)) {
  test(`Retry recovers from the ${mode} failure`, async ({ page, preview }) => {
    await preview.setApiMode(mode);
    await preview.pressButton("Generate");
    await expect(page.getByText(message)).toBeVisible();

    await preview.setApiMode("normal");
    await preview.pressButton("Retry");

    await expect(page.getByLabel("Result 1 of 1")).toBeVisible();
  });
}

test("going offline disables Generate", async ({ page, preview }) => {
  await preview.setSwitch("isOffline", true);

  await expect(page.getByRole("button", { name: "Generate", exact: true })).toBeDisabled();
});

test("a denied photo permission is explained when saving", async ({ page, preview }) => {
  await preview.setSwitch("isPermissionDenied", true);
  await preview.pressButton("Generate");

  await preview.pressButton("Save to device");

  await expect(page.getByText("Allow Sparkfold to add photos")).toBeVisible();
});

test("a double tap followed by going back stores one image", async ({ page, preview }) => {
  await preview.doubleTapButton("Generate");

  await preview.pressButton("Back");
  await preview.pressButton("Back");
  await page.getByRole("tab", { name: "Library" }).click();

  await expect(page.getByRole("tab", { name: "Images" })).toHaveText("Images1");
});
