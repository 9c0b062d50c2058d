import type { LibraryDocument } from "../../lib/library/documentRepository";
import type { TargetMissReason } from "../../lib/pdf/options";
import { formatTargetSize } from "../../lib/targetSize";

const MISS_REASON_MESSAGES: Record<TargetMissReason, string> = {
  text_and_fonts: "Mostly text and fonts.",
  attachments: "Mostly attached files.",
  kept_images: "Its pictures can't be shrunk safely.",
  lowest_quality: "Already at lowest quality.",
};

/** Names the missed target and, when it is known, the reason. Null when no target was missed. */
export function describeTargetMiss({
  state,
  targetBytes,
  missReason,
}: LibraryDocument): string | null {
  if (state !== "target_not_met" || targetBytes === null) return null;
  const message = `Couldn't reach ${formatTargetSize(targetBytes)}.`;
  return missReason ? `${message} ${MISS_REASON_MESSAGES[missReason]}` : message;
}
