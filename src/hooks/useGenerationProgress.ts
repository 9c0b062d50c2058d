import { useEffect, useState } from "react";

const UPDATE_INTERVAL_MS = 250;
const MAX_PERCENT = 95;
/** The estimate reaches 60% after this long. */
const TIME_CONSTANT_MS = 10_000;

/** The model reports no progress, so `percent` is an estimate that rises with the elapsed time. */
export function useGenerationProgress(startedAtMs: number) {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const elapsedMs = Math.max(0, nowMs - startedAtMs);
  return {
    elapsedSeconds: Math.floor(elapsedMs / 1000),
    percent: Math.round(MAX_PERCENT * (1 - Math.exp(-elapsedMs / TIME_CONSTANT_MS))),
  };
}
