import { onlineManager } from "@tanstack/react-query";

import { deleteAbandonedJobs, failInterruptedJobs, loadJobStatuses } from "../lib/jobs/jobRecords";
import { deleteUnownedInputFiles } from "../lib/library/inputFiles";
import { CACHE_DIRECTORIES } from "../lib/library/paths";
import { runPendingDeletions } from "../lib/library/pendingDeletions";
import type { AppRuntime } from "./appRuntime";
import { getDraftInputPaths, getDraftJobIds } from "./stores";

/** Opens the database and recovers from a killed process. A failed open deletes nothing. */
export async function launchApp(app: AppRuntime): Promise<void> {
  const { services, library, stores } = app;
  await library.openDatabase();

  // Runs before the first write, which a full disk would refuse. No cleanup failure blocks the
  // launch, because the next launch repeats the cleanup.
  await Promise.allSettled([deleteTemporaryFiles(app)]);
  const interruptedJobs = await failInterruptedJobs(library.connection);
  const draftJobIds = getDraftJobIds(stores);
  await Promise.allSettled([
    runPendingDeletions(library.connection, services),
    deleteAbandonedJobs(library.connection, draftJobIds),
  ]);

  const statuses = await loadJobStatuses(library.connection, draftJobIds);
  stores.jobs.setState(Object.fromEntries(statuses.map((status) => [status.id, status])));
  stores.session.setState({
    interruptedKinds: [...new Set(interruptedJobs.map((job) => job.kind))],
  });

  services.network.subscribe((isOnline) => {
    stores.session.setState({ isOnline });
    onlineManager.setOnline(isOnline);
  });
}

async function deleteTemporaryFiles({ services: { fileSystem, imageCodec }, stores }: AppRuntime) {
  for (const path of Object.values(CACHE_DIRECTORIES)) {
    fileSystem.deleteEntry(fileSystem.getCacheUri(path));
  }
  imageCodec.deleteEncodedImages();
  deleteUnownedInputFiles(fileSystem, getDraftInputPaths(stores));
}
