import pLimit from "p-limit";
import type { StoreApi } from "zustand/vanilla";

import { type ErrorCode, getErrorCode } from "../lib/errors";
import type { InputFile, InputSource } from "../lib/jobs/loadInputFile";
import { deleteInputFiles } from "../lib/library/inputFiles";
import type { FileSystem } from "../services/fileSystem";
import type { KeyValueStore } from "../services/storage";
import type { Services } from "../services/types";
import type { AppRuntime } from "./appRuntime";
import { createPersistedStore } from "./persistedStore";

const MAX_CONCURRENT_LOAD_COUNT = 2;

/** One image or PDF of a draft. It is loading until it has a `file` or an `errorCode`. */
export interface DraftInput<File extends InputFile = InputFile> {
  id: string;
  name: string;
  /** The Library record that owns `file.path`. Null when the draft owns it. */
  recordId: string | null;
  file: File | null;
  errorCode: ErrorCode | null;
}

interface InputStore<Input> {
  getState(): { inputs: Input[] };
  setState(changes: { inputs: Input[] }): void;
}

export function isLoading(input: DraftInput): boolean {
  return input.file === null && input.errorCode === null;
}

export function hasFile<Input extends DraftInput>(input: Input): input is Input & { file: object } {
  return input.file !== null;
}

export function listInputPaths(inputs: Pick<DraftInput, "file">[]): string[] {
  const paths = inputs.flatMap(({ file }) => [file?.path, file?.thumbnailPath]);
  return paths.filter((path) => typeof path === "string");
}

/** Creates a persisted draft, without the inputs that a killed process was still loading. */
export function createInputDraftStore<Draft extends { inputs: DraftInput[] }>(
  keyValueStore: KeyValueStore,
  key: string,
  initialDraft: Draft,
): StoreApi<Draft> {
  const store = createPersistedStore(keyValueStore, key, initialDraft);
  const draft = store.getState();
  if (draft.inputs.some(isLoading)) {
    store.setState({ ...draft, inputs: draft.inputs.filter((input) => !isLoading(input)) });
  }
  return store;
}

export function updateInput<Input extends DraftInput>(
  store: InputStore<Input>,
  id: string,
  changes: NoInfer<Partial<Input>> | Partial<DraftInput>,
): void {
  const { inputs } = store.getState();
  store.setState({
    inputs: inputs.map((input) => (input.id === id ? { ...input, ...changes } : input)),
  });
}

/** Removes the inputs at once. Their files are deleted after the jobs in `jobIds` have ended. */
export async function removeInputs<Input extends DraftInput>(
  { services, jobRunner }: AppRuntime,
  store: InputStore<Input>,
  removedInputs: Input[],
  jobIds: string[],
): Promise<void> {
  const removedIds = new Set(removedInputs.map((input) => input.id));
  const { inputs } = store.getState();
  const paths = listInputPaths(inputs.filter((input) => removedIds.has(input.id)));
  store.setState({ inputs: inputs.filter((input) => !removedIds.has(input.id)) });

  await jobRunner.cancelJobs(jobIds);
  deleteInputFiles(services.fileSystem, paths);
  // Decoding a thumbnail leaves a copy of the image in the codec's cache.
  await services.imageCodec.clearCache();
}

interface InputLoader<Input extends DraftInput> {
  maxCount: number;
  createInput(loadingInput: DraftInput<never>): Input;
  loadFile(source: InputSource): Promise<NonNullable<Input["file"]>>;
}

function deletePickerCopy(fileSystem: FileSystem, source: InputSource): void {
  if ("uri" in source && source.isTemporaryCopy) fileSystem.deleteEntry(source.uri);
}

/**
 * Appends a loading input for each source that fits within `maxCount`, and returns the number of
 * sources that did not fit. `completion` resolves when every added input has loaded or failed.
 */
export function addInputs<Input extends DraftInput>(
  { fileSystem, createUuid }: Pick<Services, "fileSystem" | "createUuid">,
  store: InputStore<Input>,
  sources: InputSource[],
  { maxCount, createInput, loadFile }: NoInfer<InputLoader<Input>>,
) {
  const isInDraft = (id: string) => store.getState().inputs.some((input) => input.id === id);

  async function loadInput(id: string, source: InputSource): Promise<void> {
    try {
      if (!isInDraft(id)) return;
      const file = await loadFile(source);
      if (isInDraft(id)) updateInput(store, id, { file });
      else deleteInputFiles(fileSystem, listInputPaths([{ file }]));
    } catch (error) {
      updateInput(store, id, { errorCode: getErrorCode(error) });
    } finally {
      deletePickerCopy(fileSystem, source);
    }
  }

  const { inputs } = store.getState();
  const capacity = maxCount - inputs.length;
  const excessSources = sources.slice(capacity);
  for (const source of excessSources) deletePickerCopy(fileSystem, source);

  const additions = sources.slice(0, capacity).map((source) => ({ id: createUuid(), source }));
  const addedInputs = additions.map(({ id, source }) => {
    const recordId = "recordId" in source ? source.recordId : null;
    return createInput({ id, name: source.name, recordId, file: null, errorCode: null });
  });
  store.setState({ inputs: [...inputs, ...addedInputs] });

  const limitConcurrency = pLimit(MAX_CONCURRENT_LOAD_COUNT);
  const loads = additions.map(({ id, source }) => limitConcurrency(loadInput, id, source));
  return { excessCount: excessSources.length, completion: Promise.all(loads) };
}
