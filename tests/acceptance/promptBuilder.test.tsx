import { screen, userEvent } from "@testing-library/react-native";

import { pressButton, pressControl } from "../support/interactions";
import { renderApp } from "../support/renderApp";

test("Use in generator fills the generator with the assembled prompt", async () => {
  await renderApp({ route: "/prompt-builder" });
  await userEvent.type(screen.getByLabelText("Subject"), "cat");
  await pressButton("Style: Any");
  await pressControl("radio", "Watercolor");
  await userEvent.type(await screen.findByLabelText("Negative terms"), "text");

  await pressButton("Use in generator");

  expect(await screen.findByLabelText("Prompt")).toHaveDisplayValue(
    "cat, watercolor style, avoid: text",
  );
});
