import type { Services } from "../../services/types";
import { CACHE_DIRECTORIES } from "../library/paths";
import type { PdfContext } from "../pdf/types";

/** Runs engine work that is not a job, such as an inspection, then deletes its temporary files. */
export async function runPdfTask<Result>(
  { fileSystem, createUuid }: Pick<Services, "fileSystem" | "createUuid">,
  task: (context: PdfContext) => Promise<Result>,
  signal = new AbortController().signal,
): Promise<Result> {
  const directoryPath = `${CACHE_DIRECTORIES.temporary}/${createUuid()}`;
  try {
    return await task({
      signal,
      reportProgress: () => undefined,
      createTemporaryUri: (extension) =>
        fileSystem.getCacheUri(`${directoryPath}/${createUuid()}.${extension}`),
    });
  } finally {
    fileSystem.deleteEntry(fileSystem.getCacheUri(directoryPath));
  }
}
