import { useEffect, useState } from "react";
import { createRoot } from "react-dom/client";

import { colors } from "../../src/styles/theme";
import { FAKE_API_URL, isSwitchOn, setSwitch, SWITCH_LABELS, type SwitchName } from "./switches";

const PHONE_SIZES = ["390x844", "320x568", "360x740", "430x932"];
const MODE_URL = `${FAKE_API_URL}/fake/mode`;

const SHELL_CSS = `
  body { overflow: auto; background: ${colors.controlSelected}; color: ${colors.text}; color-scheme: dark; font: 15px system-ui; }
  main { display: flex; gap: 40px; margin: auto; padding: 24px; align-items: center; }
  iframe { border: 8px solid ${colors.black}; border-radius: 52px; background: ${colors.background}; }
  aside { display: grid; gap: 16px; width: 230px; padding: 20px; border-radius: 20px; background: ${colors.panel}; }
  h1 { margin: 0; font-size: 17px; }
  label { display: flex; justify-content: space-between; align-items: center; accent-color: ${colors.primary}; }
`;

function ApiModeSelect() {
  const [state, setState] = useState({ mode: "", modes: [] as string[] });

  useEffect(() => {
    void fetch(MODE_URL).then(async (response) => setState(await response.json()));
  }, []);

  async function changeMode(mode: string) {
    const headers = { "content-type": "application/json" };
    const response = await fetch(MODE_URL, {
      method: "POST",
      headers,
      body: JSON.stringify({ mode }),
    });
    setState(await response.json());
  }

  return (
    <label>
      API
      <select value={state.mode} onChange={(event) => void changeMode(event.target.value)}>
        {state.modes.map((mode) => (
          <option key={mode}>{mode}</option>
        ))}
      </select>
    </label>
  );
}

function PreviewShell() {
  const [phoneSize, setPhoneSize] = useState("390x844");
  const [launchCount, setLaunchCount] = useState(0);
  const [width, height] = phoneSize.split("x");
  const restartApp = () => setLaunchCount(launchCount + 1);

  function changeSwitch(name: SwitchName, isOn: boolean) {
    setSwitch(name, isOn);
    // The app requests its ad at launch.
    if (name === "hasAd") restartApp();
  }

  return (
    <main>
      <style>{SHELL_CSS}</style>
      <iframe
        key={phoneSize + launchCount}
        title="Sparkfold"
        src={location.href}
        width={width}
        height={height}
      />
      <aside>
        <h1>Preview controls</h1>
        <label>
          Phone
          <select value={phoneSize} onChange={(event) => setPhoneSize(event.target.value)}>
            {PHONE_SIZES.map((size) => (
              <option key={size}>{size}</option>
            ))}
          </select>
        </label>
        <ApiModeSelect />
        {(Object.keys(SWITCH_LABELS) as SwitchName[]).map((name) => (
          <label key={name}>
            {SWITCH_LABELS[name]}
            <input
              type="checkbox"
              defaultChecked={isSwitchOn(name)}
              onChange={(event) => changeSwitch(name, event.target.checked)}
            />
          </label>
        ))}
        <button onClick={restartApp}>Kill and restart the app</button>
      </aside>
    </main>
  );
}

export function renderPreviewShell(): void {
  createRoot(document.getElementById("root") ?? document.body).render(<PreviewShell />);
}
