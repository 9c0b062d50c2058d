import type { ColorName } from "../../../styles/theme";

export function getTagColor(tag: string): ColorName {
  return tag === "Tech Club" ? "rose" : "sky";
}
