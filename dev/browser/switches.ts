import { FAKE_API_PORT } from "../ports";

export const SWITCH_LABELS = {
  isOffline: "Offline",
  isPermissionDenied: "Permissions denied",
  hasAd: "Fixed-box ad",
};

export type SwitchName = keyof typeof SWITCH_LABELS;

/** The `preview.apiUrl` item points one browser profile at another fake API. */
export const FAKE_API_URL =
  localStorage.getItem("preview.apiUrl") ?? `http://${location.hostname}:${FAKE_API_PORT}`;

/** Switches live in localStorage, which the shell shares with the iframe. */
export function isSwitchOn(name: SwitchName): boolean {
  return localStorage.getItem(`preview.${name}`) === "true";
}

export function setSwitch(name: SwitchName, isOn: boolean): void {
  localStorage.setItem(`preview.${name}`, String(isOn));
}
