import { screen, userEvent } from "@testing-library/react-native";

/** Waits for the control to appear, then presses it. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl("button", name);
}

/** Moves `Date.now` forward for the rest of the test. Timers keep running in real time. */
export function advanceClock(durationMs) {
  jest.spyOn(Date, "now").mockImplementation(() => new Date().getTime() + durationMs);
}
