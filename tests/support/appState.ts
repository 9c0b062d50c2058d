import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

/** Sets the state that React Native's Jest mock of `AppState` reports. */
export function setAppState(state) {
  AppState.currentState = state;
}

/** Emits a change event to the most recent `AppState` listener. */
export async function emitAppStateChange(state) {
  setAppState(state);
  await act(async () => AppState.addEventListener.mock.lastCall[1](state));
}

afterEach(() => setAppState("active"));
