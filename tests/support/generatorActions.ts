import { fireEvent, screen } from "@testing-library/react-native";

export async function generateImages(
  user,
  { prompt = "a lighthouse at dusk", aspectRatio = "1:1", count = 1 } = {},
) {
  fireEvent.changeText(screen.getByLabelText("Prompt"), prompt);
  await user.press(screen.getByRole("radio", { name: aspectRatio }));
  for (let imageCount = 1; imageCount < count; imageCount++) {
    await user.press(screen.getByRole("button", { name: "More images" }));
  }
  await user.press(screen.getByRole("button", { name: "Generate" }));
}
