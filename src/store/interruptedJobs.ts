import type { JobKind } from "../lib/jobs/jobStates";
import type { AppRuntime } from "./appRuntime";
import { retryCompression } from "./compressionActions";
import { startConversion } from "./conversionActions";
import { startGeneration } from "./generatorDraft";

/** Starts new jobs from the draft, which still holds the inputs of the interrupted ones. */
export function retryInterruptedJobs(app: AppRuntime, kind: JobKind): Promise<void> {
  const startJobs = {
    generate: startGeneration,
    convert: startConversion,
    compress: retryCompression,
  }[kind];
  return startJobs(app);
}

export function dismissInterruption({ stores }: AppRuntime, kind: JobKind): void {
  stores.session.setState(({ interruptedKinds }) => ({
    interruptedKinds: interruptedKinds.filter((interruptedKind) => interruptedKind !== kind),
  }));
}
