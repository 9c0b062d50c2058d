import { screen } from "@testing-library/react-native";

import { renderApp } from "../support/renderApp";

test("Use in generator fills the generator with the assembled prompt", async () => {
  const { user } = await renderApp({ route: "/prompt-builder" });
  await user.type(screen.getByLabelText("Subject"), "cat");
  await user.press(screen.getByRole("button", { name: "Style: Any" }));
  await user.press(screen.getByRole("radio", { name: "Watercolor" }));
  await user.type(await screen.findByLabelText("Negative terms"), "text");

  await user.press(screen.getByRole("button", { name: "Use in generator" }));

  expect(await screen.findByLabelText("Prompt")).toHaveDisplayValue(
    "cat, watercolor style, avoid: text",
  );
});
