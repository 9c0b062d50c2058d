import { renderPreviewShell } from "./previewShell";
import { startBrowserApp } from "./startBrowserApp";

const MAX_PHONE_WIDTH = 600;

// A wide window shows the controls beside a phone-sized iframe, which loads this entry again.
if (window.innerWidth > MAX_PHONE_WIDTH) renderPreviewShell();
else void startBrowserApp();
