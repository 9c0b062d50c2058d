import dayjs from "dayjs";

import { conversionSettingsSchema } from "../lib/conversionSettings";
import { createConversionJob } from "../lib/jobs/conversionJob";
import { isActiveState } from "../lib/jobs/jobStates";
import { type InputSource, loadInputFile } from "../lib/jobs/loadInputFile";
import { inspectImage } from "../lib/pdf/convert/inspectImage";
import { MAX_CONVERSION_IMAGE_COUNT } from "../lib/pdf/options";
import type { AppRuntime } from "./appRuntime";
import { getConversionState, setConversionSettings } from "./conversionDraft";
import { addInputs, hasFile, updateInput } from "./draftInputs";

/** Decoders detect the format from the bytes. A picker's extension can be wrong. */
const IMAGE_EXTENSION = "img";

/** Appends a page for each source. The first pages of a PDF also give it a new default name. */
export function addPages({ services, stores }: AppRuntime, sources: InputSource[]) {
  const { inputs, settings } = stores.conversionDraft.getState();
  const defaultFileName = `Images ${dayjs().format("YYYY-MM-DD HHmm")}`;
  setConversionSettings(
    stores,
    inputs.length > 0 ? settings : { ...settings, fileName: defaultFileName },
  );

  return addInputs(services, stores.conversionDraft, sources, {
    maxCount: MAX_CONVERSION_IMAGE_COUNT,
    createInput: (input) => ({ ...input, rotation: 0 }),
    loadFile: (source) =>
      loadInputFile(services, source, { extension: IMAGE_EXTENSION, inspectFile: inspectImage }),
  });
}

/** Starts a job from the draft. Does nothing when the draft is invalid or its job is active. */
export async function startConversion({ services, stores, jobRunner }: AppRuntime): Promise<void> {
  const { conversionDraft } = stores;
  const { inputs, settings } = conversionDraft.getState();
  const parsedSettings = conversionSettingsSchema.safeParse(settings).data;
  if (isActiveState(getConversionState(stores)) || !inputs.every(hasFile)) return;
  const [firstPage] = inputs;
  if (!parsedSettings || !firstPage) return;

  const job = createConversionJob(services, {
    ...parsedSettings,
    sourceName: firstPage.name,
    pages: inputs.map(({ file, rotation }) => ({ path: file.path, rotation })),
    thumbnailPath: firstPage.file.thumbnailPath,
    onUnreadablePage(pageIndex) {
      const page = inputs[pageIndex];
      if (page) updateInput(conversionDraft, page.id, { errorCode: "unreadable_image" });
    },
  });
  conversionDraft.setState({
    jobId: job.id,
    inputs: inputs.map((page) => (page.errorCode ? { ...page, errorCode: null } : page)),
  });
  await jobRunner.runBatch([job]);
}
