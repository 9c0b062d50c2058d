import type { LibraryDocument } from "../../lib/library/documentRepository";
import { Badge } from "../common/Badge";

/** Shows how much a compression saved. Renders nothing for a conversion or a saving under 1%. */
export function SavingsBadge({ document }: { document: LibraryDocument }) {
  const { kind, state, originalBytes, outputBytes } = document;
  if (kind !== "compress" || !originalBytes) return null;

  const savedPercent = Math.floor((100 * (originalBytes - outputBytes)) / originalBytes);
  if (savedPercent < 1) return null;
  return <Badge label={`−${savedPercent}%`} color={state === "done" ? "success" : "primary"} />;
}
