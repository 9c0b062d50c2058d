import type { ConversionSettingsInput } from "../lib/conversionSettings";
import { isActiveState, type JobState } from "../lib/jobs/jobStates";
import type { InputFile } from "../lib/jobs/loadInputFile";
import type { ImageInspection, Rotation } from "../lib/pdf/types";
import type { KeyValueStore } from "../services/storage";
import type { AppRuntime } from "./appRuntime";
import { createInputDraftStore, type DraftInput, removeInputs, updateInput } from "./draftInputs";
import type { Stores } from "./stores";

export interface ConversionPage extends DraftInput<InputFile<ImageInspection>> {
  rotation: Rotation;
}

interface ConversionDraft {
  inputs: ConversionPage[];
  settings: ConversionSettingsInput;
  /** The job that exports exactly this draft. Each edit resets it. */
  jobId: string | null;
}

const NEXT_ROTATIONS: Record<Rotation, Rotation> = { 0: 90, 90: 180, 180: 270, 270: 0 };

export function createConversionDraftStore(keyValueStore: KeyValueStore) {
  return createInputDraftStore<ConversionDraft>(keyValueStore, "conversionDraft", {
    inputs: [],
    settings: {
      fileName: "",
      pageSize: "A4",
      orientation: "portrait",
      margin: "small",
      quality: "medium",
      target: null,
    },
    jobId: null,
  });
}

export function getConversionState({ conversionDraft, jobs }: Stores): JobState | undefined {
  const { jobId } = conversionDraft.getState();
  return jobId ? jobs.getState()[jobId]?.state : undefined;
}

export function setConversionSettings(stores: Stores, settings: ConversionSettingsInput): void {
  stores.conversionDraft.setState({ settings, jobId: null });
}

export function rotatePage(stores: Stores, page: ConversionPage): void {
  if (isActiveState(getConversionState(stores))) return;
  const { conversionDraft } = stores;
  updateInput(conversionDraft, page.id, { rotation: NEXT_ROTATIONS[page.rotation] });
  conversionDraft.setState({ jobId: null });
}

export function movePage(stores: Stores, fromIndex: number, toIndex: number): void {
  if (fromIndex === toIndex || isActiveState(getConversionState(stores))) return;
  const { conversionDraft } = stores;
  const inputs = [...conversionDraft.getState().inputs];
  inputs.splice(toIndex, 0, ...inputs.splice(fromIndex, 1));
  conversionDraft.setState({ inputs, jobId: null });
}

/** Also cancels an active export, which reads the pages. */
export function removePages(app: AppRuntime, pages: ConversionPage[]): Promise<void> {
  const { conversionDraft } = app.stores;
  const { jobId } = conversionDraft.getState();
  conversionDraft.setState({ jobId: null });
  return removeInputs(app, conversionDraft, pages, jobId ? [jobId] : []);
}

/** Removes every page and keeps the options. */
export function clearPages(app: AppRuntime): Promise<void> {
  return removePages(app, app.stores.conversionDraft.getState().inputs);
}
