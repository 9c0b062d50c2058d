import { setStringAsync } from "expo-clipboard";

import { showSuccessToast } from "./toasts";

export async function copyPrompt(prompt: string): Promise<void> {
  await setStringAsync(prompt);
  showSuccessToast("Prompt copied");
}
