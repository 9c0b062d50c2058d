import { AppError, getErrorCode, throwIfCancelled } from "../../errors";
import type { PdfContext, PdfServices } from "../types";

const TIME_SLICE_MS = 16;
/** Below this, a failure of the codec is attributed to the disk: Android does not report ENOSPC. */
const LOW_STORAGE_BYTES = 5_000_000;

/** One call of the engine: its services, temporary files, time slicing and cancellation. */
export interface PdfTask extends Pick<PdfServices, "fileSystem" | "imageCodec"> {
  /** Returns the URI of a file that is deleted when the task ends. */
  createTemporaryUri(extension: string): string;
  /** Deletes `uri` when the task ends. */
  trackFile(uri: string): void;
  /** Exempts `uri` from deletion if the task succeeds, and returns it. */
  keepFile(uri: string): string;
  /** Lets events run, if awaited, once the time slice ends. Throws after cancellation. */
  yieldIfDue(): Promise<void> | null;
}

function createYielder(services: PdfServices): () => Promise<void> | null {
  let sliceStartMs = Date.now();
  // Concurrent callers share one yield, and so one time slice.
  let pendingYield: Promise<void> | null = null;

  async function startNextSlice() {
    await services.yieldToEventLoop();
    sliceStartMs = Date.now();
    pendingYield = null;
  }

  return () =>
    Date.now() - sliceStartMs < TIME_SLICE_MS ? null : (pendingYield ??= startNextSlice());
}

/** Throws when `error` is due to cancellation or a full disk, and so is no fault of the input. */
export function rethrowIfFatal(task: PdfTask, error: unknown): void {
  const code = getErrorCode(error);
  if (code === "cancelled") throw error;
  const isStorageFull =
    code === "storage_full" ||
    (code === "unknown" && task.fileSystem.getAvailableBytes() < LOW_STORAGE_BYTES);
  if (isStorageFull) throw new AppError("storage_full", String(error), { cause: error });
}

export async function runTask<Result>(
  services: PdfServices,
  context: PdfContext,
  action: (task: PdfTask) => Promise<Result>,
): Promise<Result> {
  const temporaryUris = new Set<string>();
  const keptUris: string[] = [];
  const yieldIfDue = createYielder(services);
  const task: PdfTask = {
    fileSystem: services.fileSystem,
    imageCodec: services.imageCodec,
    createTemporaryUri(extension) {
      const uri = context.createTemporaryUri(extension);
      temporaryUris.add(uri);
      return uri;
    },
    trackFile: (uri) => temporaryUris.add(uri),
    keepFile(uri) {
      keptUris.push(uri);
      return uri;
    },
    yieldIfDue() {
      throwIfCancelled(context.signal);
      return yieldIfDue();
    },
  };

  try {
    throwIfCancelled(context.signal);
    const result = await action(task);
    throwIfCancelled(context.signal);
    keptUris.forEach((uri) => temporaryUris.delete(uri));
    return result;
  } catch (error) {
    rethrowIfFatal(task, error);
    throw error;
  } finally {
    for (const uri of temporaryUris) {
      services.fileSystem.deleteEntry(uri);
      await yieldIfDue();
    }
  }
}

/** Like `runTask`, and then deletes the copies of the user's images that the codec has cached. */
export function runJobTask<Result>(
  services: PdfServices,
  context: PdfContext,
  action: (task: PdfTask) => Promise<Result>,
): Promise<Result> {
  return runTask(services, context, (task) =>
    action(task).finally(() => task.imageCodec.clearCache()),
  );
}

/** Returns null when `action` fails because of its input. */
export async function tryOrNull<Result>(
  task: PdfTask,
  action: () => Result | Promise<Result>,
): Promise<Result | null> {
  try {
    return await action();
  } catch (error) {
    rethrowIfFatal(task, error);
    return null;
  }
}
