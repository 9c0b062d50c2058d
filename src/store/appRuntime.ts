import { QueryClient } from "@tanstack/react-query";

import { createJobRunner, type JobRunner } from "../lib/jobs/jobRunner";
import { createLibrary, type Library } from "../lib/library/library";
import type { Services } from "../services/types";
import { watchJobsInBackground } from "./backgroundJobs";
import { watchForNewPosts } from "./newPosts";
import { createStores, type Stores } from "./stores";

/** The services and the state built on them. It outlives every screen, and so do its jobs. */
export interface AppRuntime {
  services: Services;
  library: Library;
  stores: Stores;
  jobRunner: JobRunner;
  queryClient: QueryClient;
}

/** The prefix of every query that reads the database. Each commit invalidates it. */
export const LIBRARY_QUERY_KEY = "library";

export function createAppRuntime(services: Services): AppRuntime {
  const library = createLibrary(services);
  const stores = createStores(services.keyValueStore);
  const jobRunner = createJobRunner(services, library.connection, stores.jobs);

  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always" },
    },
  });
  queryClient.setQueryDefaults([LIBRARY_QUERY_KEY], { staleTime: Infinity });
  library.connection.subscribeToCommits(() => void refreshLibraryQueries(queryClient));

  const app = { services, library, stores, jobRunner, queryClient };
  watchJobsInBackground(app);
  watchForNewPosts(app);
  return app;
}

async function refreshLibraryQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone keeps a first fetch that is in flight, and that may predate the commit.
  await queryClient.cancelQueries({ queryKey: [LIBRARY_QUERY_KEY] });
  await queryClient.invalidateQueries({ queryKey: [LIBRARY_QUERY_KEY] });
}
