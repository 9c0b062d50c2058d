import { type GenerateRequest, generateRequestSchema } from "../../contract/schemas";
import { createGenerationJob } from "../lib/jobs/generationJob";
import { isActiveState } from "../lib/jobs/jobStates";
import type { KeyValueStore } from "../services/storage";
import type { AppRuntime } from "./appRuntime";
import { createPersistedStore } from "./persistedStore";
import type { Stores } from "./stores";

interface GeneratorDraft extends GenerateRequest {
  /** The most recent job and what it asked for, which the other fields may no longer match. */
  lastJob: ({ id: string } & Omit<GenerateRequest, "prompt">) | null;
}

export function createGeneratorDraftStore(keyValueStore: KeyValueStore) {
  return createPersistedStore<GeneratorDraft>(keyValueStore, "generatorDraft", {
    prompt: "",
    aspectRatio: "1:1",
    count: 1,
    lastJob: null,
  });
}

function hasActiveJob(stores: Stores): boolean {
  const { lastJob } = stores.generatorDraft.getState();
  return lastJob !== null && isActiveState(stores.jobs.getState()[lastJob.id]?.state);
}

/** Sets `fields`, and clears the results or error of the previous prompt unless its job is active. */
export function replaceGeneratorDraft(stores: Stores, fields: Partial<GenerateRequest>): void {
  stores.generatorDraft.setState(hasActiveJob(stores) ? fields : { ...fields, lastJob: null });
}

/** Starts a job from the draft. Does nothing when the draft is invalid or its job is active. */
export async function startGeneration({ services, stores, jobRunner }: AppRuntime): Promise<void> {
  const request = generateRequestSchema.safeParse(stores.generatorDraft.getState()).data;
  if (!request || hasActiveJob(stores)) return;

  const job = createGenerationJob(services, request);
  const { aspectRatio, count } = request;
  stores.generatorDraft.setState({ lastJob: { id: job.id, aspectRatio, count } });
  await jobRunner.runBatch([job]);
}
