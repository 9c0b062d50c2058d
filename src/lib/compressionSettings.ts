import { z } from "zod";

import { formatBytes } from "./format";
import type { CompressionGoal, CompressionPreset } from "./pdf/options";
import { type TargetSizeInput, targetSizeSchema } from "./targetSize";
import { abbreviateName } from "./text";

export interface CompressionSettings {
  mode: "target" | "preset";
  target: TargetSizeInput;
  preset: CompressionPreset;
}

type GoalResult =
  { goal: CompressionGoal; errorMessage?: undefined } | { goal: null; errorMessage: string };

/** Returns the goal for `files`, or the user's message. A target must be below every file's size. */
export function parseCompressionGoal(
  { mode, target, preset }: CompressionSettings,
  files: { name: string; sizeBytes: number }[],
): GoalResult {
  if (mode === "preset") return { goal: { preset } };

  const { data: targetBytes, error } = targetSizeSchema.safeParse(target);
  if (error) return { goal: null, errorMessage: z.flattenError(error).formErrors.join() };

  const [smallestFile] = [...files].sort((first, second) => first.sizeBytes - second.sizeBytes);
  if (!smallestFile || targetBytes < smallestFile.sizeBytes) return { goal: { targetBytes } };

  // Rounding up would ask for a size below 2.5 MB when 2.49 MB was just refused.
  const isTargetNearSize = formatBytes(targetBytes) === formatBytes(smallestFile.sizeBytes);
  const sizeText = formatBytes(smallestFile.sizeBytes, isTargetNearSize ? Math.floor : Math.round);
  return {
    goal: null,
    errorMessage: `Choose a size below ${sizeText}, the size of ${abbreviateName(smallestFile.name)}`,
  };
}
